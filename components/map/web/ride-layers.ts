import type { Feature, GeoJsonProperties } from 'geojson';
import type { GeoJSONSource, LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';
import { mapColors } from '@/constants/map-colors';
import type { Coordinates } from '@/domain/geometry';
import type { MapPin, MapRoute } from '@/components/map/map-props';

const SOURCE_IDS = ['ride-route', 'ride-pins', 'ride-cars'] as const;
export const CAR_LAYER_ID = 'ride-cars';

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

const RIDE_LAYERS: LayerSpecification[] = [
  {
    id: 'ride-route-casing',
    type: 'line',
    source: 'ride-route',
    layout: ROUND_LINE,
    paint: { 'line-color': mapColors.routeCasing, 'line-width': 9, 'line-opacity': 0.7 },
  },
  {
    id: 'ride-route',
    type: 'line',
    source: 'ride-route',
    filter: ['!', ['get', 'isSchematic']],
    layout: ROUND_LINE,
    paint: { 'line-color': mapColors.route, 'line-width': 4.5 },
  },
  {
    id: 'ride-route-schematic',
    type: 'line',
    source: 'ride-route',
    filter: ['get', 'isSchematic'],
    layout: ROUND_LINE,
    paint: { 'line-color': mapColors.route, 'line-width': 3.5, 'line-dasharray': [1.5, 2] },
  },
  {
    id: 'ride-pins',
    type: 'symbol',
    source: 'ride-pins',
    layout: {
      'icon-image': ['concat', 'pin:', ['get', 'kind']],
      'icon-allow-overlap': true,
      'icon-padding': -10,
      'symbol-z-order': 'source',
    },
  },
  {
    id: 'ride-selected-car',
    type: 'circle',
    source: 'ride-cars',
    filter: ['get', 'isSelected'],
    paint: {
      'circle-radius': 23,
      'circle-color': mapColors.selection,
      'circle-opacity': 0.16,
      'circle-stroke-color': mapColors.selection,
      'circle-stroke-width': 2,
    },
  },
  {
    id: CAR_LAYER_ID,
    type: 'symbol',
    source: 'ride-cars',
    layout: {
      'icon-image': ['concat', 'car:', ['get', 'tone']],
      'icon-size': ['interpolate', ['linear'], ['zoom'], 9, ['get', 'minScale'], 13, 1],
      'icon-rotate': ['get', 'heading'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  },
  {
    id: 'ride-car-tags',
    type: 'symbol',
    source: 'ride-cars',
    filter: ['all', ['to-boolean', ['get', 'label']], ['>=', ['zoom'], ['get', 'minLabelZoom']]],
    layout: {
      'icon-image': ['concat', 'tag:', ['get', 'label']],
      'icon-offset': [0, -34],
      'symbol-sort-key': ['case', ['get', 'isSelected'], 0, 1],
    },
  },
];

export function addRideLayers(map: MapLibreMap): void {
  for (const sourceId of SOURCE_IDS) {
    map.addSource(sourceId, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
  }
  for (const layer of RIDE_LAYERS) map.addLayer(layer);
}

export function createPointFeature({ lat, lng }: Coordinates, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lng, lat] } };
}

export function setFeatures(
  map: MapLibreMap,
  sourceId: (typeof SOURCE_IDS)[number],
  features: Feature[],
): void {
  map.getSource<GeoJSONSource>(sourceId)?.setData({ type: 'FeatureCollection', features });
}

export function drawPins(map: MapLibreMap, pins: readonly MapPin[]): void {
  const features = pins.map((pin) => createPointFeature(pin, { kind: pin.kind }));
  setFeatures(map, 'ride-pins', features);
}

export function drawRoute(map: MapLibreMap, route: MapRoute | null): void {
  if (!route) return setFeatures(map, 'ride-route', []);
  const coordinates = route.path.map(({ lat, lng }) => [lng, lat]);
  setFeatures(map, 'ride-route', [
    {
      type: 'Feature',
      properties: { isSchematic: route.isSchematic },
      geometry: { type: 'LineString', coordinates },
    },
  ]);
}
