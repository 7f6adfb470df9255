import { getLongitudeScale, type Coordinates } from '@/domain/geometry';
import { getBoundsCenter } from '@/components/map/map-geometry';
import type { MapCanvasProps } from '@/components/map/map-props';
import { getSketchDetailZoom } from '@/components/map/sketch/sketch-style';

/** Pixels per degree of longitude at MapLibre's zoom 0. */
const BASE_SCALE = 512 / 360;

/** An equirectangular projection that fits `bounds` into the padded area, centered on `center` if given. */
export function createProjection(
  size: { width: number; height: number },
  { bounds, padding }: Pick<MapCanvasProps, 'bounds' | 'padding'>,
  center: Coordinates | null,
) {
  const boundsCenter = getBoundsCenter(bounds);
  const origin = center ?? boundsCenter;
  const aspectRatio = getLongitudeScale(boundsCenter.lat);
  const width = Math.max(1, size.width - padding.left - padding.right);
  const height = Math.max(1, size.height - padding.top - padding.bottom);
  const scaleX = Math.min(
    width / (bounds.east - bounds.west),
    (height * aspectRatio) / (bounds.north - bounds.south),
    BASE_SCALE * 2 ** getSketchDetailZoom(boundsCenter),
  );
  const scaleY = scaleX / aspectRatio;
  const originX = padding.left + width / 2;
  const originY = padding.top + height / 2;

  return {
    zoom: Math.log2(scaleX / BASE_SCALE),
    project: ({ lat, lng }: Coordinates) =>
      [originX + (lng - origin.lng) * scaleX, originY - (lat - origin.lat) * scaleY].map((pixels) =>
        pixels.toFixed(1),
      ),
    unproject: (x: number, y: number): Coordinates => ({
      lat: origin.lat - (y - originY) / scaleY,
      lng: origin.lng + (x - originX) / scaleX,
    }),
  };
}
