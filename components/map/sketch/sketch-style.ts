import type { StyleSpecification } from 'maplibre-gl';
import type { Language } from '@/domain/enums';
import { getDistanceKm, MOSCOW_CENTER, type Coordinates } from '@/domain/geometry';
import { createSketchFeatures } from './sketch-features';
import { SKETCH_LAYERS, SKETCH_SOURCE_ID } from './sketch-layers';

export const SKETCH_ATTRIBUTION = 'Natural Earth · GeoNames';

/** The sketch has less detail farther from the center, so the camera stays higher there. */
const DETAIL_ZONES = [
  { radiusKm: 3, zoom: 12.8 },
  { radiusKm: 7, zoom: 12 },
  { radiusKm: 18, zoom: 11 },
  { radiusKm: 50, zoom: 10 },
  { radiusKm: 150, zoom: 9 },
];
const REMOTE_ZOOM = 7;

/** The highest zoom at which the sketch still fills a screen around `point`. */
export function getSketchDetailZoom(point: Coordinates): number {
  const distanceKm = getDistanceKm(point, MOSCOW_CENTER);
  return DETAIL_ZONES.find((zone) => distanceKm <= zone.radiusKm)?.zoom ?? REMOTE_ZOOM;
}

/** The style has no `glyphs` URL, so MapLibre draws labels with the app's own font and needs no network. */
export function createSketchStyle(language: Language): StyleSpecification {
  return {
    version: 8,
    sources: {
      [SKETCH_SOURCE_ID]: {
        type: 'geojson',
        data: createSketchFeatures(language),
        maxzoom: 14,
        attribution: SKETCH_ATTRIBUTION,
      },
    },
    layers: SKETCH_LAYERS,
  };
}
