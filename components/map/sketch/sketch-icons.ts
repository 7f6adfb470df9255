import { mapColors } from '@/constants/map-colors';
import { createCircle, type MarkerShape } from '@/components/map/marker-shapes';

export const SKETCH_ICON_SIZE = 16;

export const SKETCH_ICONS: Record<string, MarkerShape> = {
  grid: [createCircle(0.7, mapColors.grid)],
  landmark: [{ path: 'M0-4.5L4.5 0L0 4.5L-4.5 0Z', fill: mapColors.landmarkLabel }],
  metro: [
    createCircle(7, mapColors.labelHalo),
    { path: 'M-5 3.5L-2.3-4L0 0L2.3-4L5 3.5H3L2 0L0 3.5L-2 0L-3 3.5Z', fill: mapColors.metro },
  ],
  station: [
    {
      path: 'M-3-6H3Q5-6 5-4V2Q5 4 3 4L4.5 6.5H-4.5L-3 4Q-5 4-5 2V-4Q-5-6-3-6Z',
      fill: mapColors.transportLabel,
    },
    {
      path: 'M-3.5-4H3.5V-0.5H-3.5ZM-3.5 1H-2V2.5H-3.5ZM2 1H3.5V2.5H2ZM-1.6 4H1.6L2.4 5.4H-2.4Z',
      fill: mapColors.labelHalo,
    },
  ],
  airport: [
    {
      path: 'M0-7.5Q1.2-7.5 1.2-5.5V-2L7 1.6V3L1.2 1.4V4.8L2.8 6.2V7.3L0 6.5L-2.8 7.3V6.2L-1.2 4.8V1.4L-7 3V1.6L-1.2-2V-5.5Q-1.2-7.5 0-7.5Z',
      fill: mapColors.transportLabel,
    },
  ],
};
