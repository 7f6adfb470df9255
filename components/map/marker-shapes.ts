import { carColors, mapColors } from '@/constants/map-colors';
import type { CarTone, MapPin } from './map-props';

/** Every marker is a square of this size, anchored at its center. */
export const MARKER_SIZE = 48;

/** SVG paths in paint order, with the origin at the marker's center. */
export type MarkerShape = readonly { path: string; fill: string }[];

export function createCircle(radius: number, fill: string) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return { path: `M${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`, fill };
}

function createSquare(halfSide: number, cornerRadius: number, fill: string) {
  const edge = 2 * (halfSide - cornerRadius);
  const getCornerArc = (x: number, y: number) =>
    `a${cornerRadius} ${cornerRadius} 0 0 1 ${x * cornerRadius} ${y * cornerRadius}`;
  const outline = `h${edge}${getCornerArc(1, 1)}v${edge}${getCornerArc(-1, 1)}h${-edge}${getCornerArc(-1, -1)}v${-edge}${getCornerArc(1, -1)}`;
  return { path: `M${cornerRadius - halfSide} ${-halfSide}${outline}Z`, fill };
}

export const PIN_SHAPES: Record<MapPin['kind'], MarkerShape> = {
  user: [
    createCircle(22, mapColors.userHalo),
    createCircle(9, mapColors.userOutline),
    createCircle(6.5, mapColors.user),
  ],
  pickup: [
    createCircle(12, mapColors.markerOutline),
    createCircle(9.5, mapColors.pickup),
    createCircle(3.5, mapColors.markerOutline),
  ],
  destination: [
    createSquare(11.5, 7, mapColors.markerOutline),
    createSquare(9, 5, mapColors.destination),
    createSquare(3.2, 1, mapColors.markerOutline),
  ],
};

/** A sedan seen from above, facing north. */
export function getCarShape(tone: CarTone): MarkerShape {
  return [
    {
      path: 'M0-21C8-21 11-17 11-10V15C11 20 7 22 0 22S-11 20-11 15V-10C-11-17-8-21 0-21Z',
      fill: mapColors.markerShadow,
    },
    {
      path: 'M0-19C6.5-19 9-16 9-10V14C9 18 6 19.5 0 19.5S-9 18-9 14V-10C-9-16-6.5-19 0-19Z',
      fill: mapColors.markerOutline,
    },
    {
      path: 'M0-18C6-18 8-15.5 8-10V14C8 17.3 5.5 18.5 0 18.5S-8 17.3-8 14V-10C-8-15.5-6-18 0-18Z',
      fill: carColors[tone],
    },
    { path: 'M7-7L10.5-5.6V-4L7-4.6ZM-7-7L-10.5-5.6V-4L-7-4.6Z', fill: carColors[tone] },
    {
      path: 'M-6.4-7.5Q0-11 6.4-7.5L5.2-2.2Q0-3.8-5.2-2.2ZM-5 9Q0 10.2 5 9L5.8 13Q0 15-5.8 13Z',
      fill: mapColors.carGlass,
    },
    { path: 'M6.9-4.5V10L5.9 7.8V-1ZM-6.9-4.5V10L-5.9 7.8V-1Z', fill: mapColors.carGlass },
  ];
}
