import type { ExpressionSpecification, LayerSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import { mapColors } from '@/constants/map-colors';
import { fontFamilies } from '@/constants/typography';

export const SKETCH_SOURCE_ID = 'sketch';

type SymbolLayout = SymbolLayerSpecification['layout'];

function selectKind(kind: string, layerType: string, minzoom = 0, maxzoom = 24) {
  const filter: ExpressionSpecification = ['==', ['get', 'kind'], kind];
  return { id: `${kind}-${layerType}`, source: SKETCH_SOURCE_ID, filter, minzoom, maxzoom };
}

/** Interpolates between the values for the region (zoom 7), the city (11) and a street (15). */
function scaleByZoom(region: number, city: number, street: number): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.5], ['zoom'], 7, region, 11, city, 15, street];
}

function createFill(kind: string, color: string): LayerSpecification {
  return { ...selectKind(kind, 'fill'), type: 'fill', paint: { 'fill-color': color } };
}

function createLine(
  kind: string,
  color: string,
  width: ExpressionSpecification,
  minZoom = 0,
): LayerSpecification {
  return {
    ...selectKind(kind, 'line', minZoom),
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

function createLabel(
  kind: string,
  color: string,
  [minZoom, maxZoom]: number[],
  layout: SymbolLayout,
): LayerSpecification {
  return {
    ...selectKind(kind, 'label', minZoom, maxZoom),
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fontFamilies.regular],
      'text-size': 11,
      'text-max-width': 8,
      'text-padding': 6,
      ...layout,
    },
    paint: { 'text-color': color, 'text-halo-color': mapColors.labelHalo, 'text-halo-width': 1.2 },
  };
}

function placeUnderIcon(imageId: string): SymbolLayout {
  return { 'icon-image': imageId, 'text-anchor': 'top', 'text-offset': [0, 0.85] };
}

const ALONG_LINE: SymbolLayout = {
  'symbol-placement': 'line',
  'symbol-spacing': 320,
  'text-size': 10.5,
  'text-padding': 1,
};
/** At zoom 13, with a margin for the blurred edge. */
const SETTLEMENT_PIXELS_PER_KM = 260;
/** Moves a label below a pin that stands on it. */
const BESIDE_PIN: SymbolLayout = { 'text-variable-anchor': ['center', 'top'], 'text-radial-offset': 1.9 };
const STRONG_FONT = [fontFamilies.strong];

/** In paint order. Of two labels that collide, the later one is shown. */
export const SKETCH_LAYERS: LayerSpecification[] = [
  { id: 'background', type: 'background', paint: { 'background-color': mapColors.outside } },
  createFill('region', mapColors.land),
  {
    ...selectKind('settlement', 'circle', 6, 13),
    type: 'circle',
    paint: {
      'circle-color': mapColors.center,
      'circle-blur': 0.6,
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        0,
        13,
        ['*', ['get', 'radiusKm'], SETTLEMENT_PIXELS_PER_KM],
      ],
    },
  },
  createFill('urban', mapColors.city),
  createFill('center', mapColors.center),
  // The grid shows that the map moves where the sketch has no detail.
  { id: 'grid', type: 'background', minzoom: 13, paint: { 'background-pattern': 'sketch:grid' } },
  createFill('park', mapColors.park),
  createFill('airfield', mapColors.airfield),
  createFill('lake', mapColors.water),
  createLine('stream', mapColors.water, scaleByZoom(0.6, 2, 22), 8),
  createLine('river', mapColors.water, scaleByZoom(1.6, 7, 80)),
  createLine('region', mapColors.border, scaleByZoom(1, 1.5, 2)),
  {
    ...selectKind('railway', 'line', 10),
    type: 'line',
    paint: {
      'line-color': mapColors.railway,
      'line-width': scaleByZoom(0.5, 1, 3),
      'line-dasharray': [4, 3],
    },
  },
  createLine('street', mapColors.street, scaleByZoom(0, 0.8, 7), 10),
  createLine('avenue', mapColors.avenue, scaleByZoom(0, 1.3, 11), 8.5),
  createLine('highway', mapColors.avenue, scaleByZoom(0.7, 2, 13)),
  createLine('ring', mapColors.ring, scaleByZoom(1, 2.6, 15)),
  createLabel('village', mapColors.districtLabel, [9], { 'text-padding': 16 }),
  createLabel('street', mapColors.districtLabel, [12.6], ALONG_LINE),
  createLabel('stream', mapColors.waterLabel, [12.6], ALONG_LINE),
  createLabel('river', mapColors.waterLabel, [11], ALONG_LINE),
  createLabel('park', mapColors.parkLabel, [11], {}),
  createLabel('district', mapColors.districtLabel, [9.8, 13.6], {
    'text-size': 9.5,
    'text-transform': 'uppercase',
    'text-letter-spacing': 0.14,
    'text-max-width': 12,
    'text-padding': 12,
  }),
  createLabel('avenue', mapColors.streetLabel, [11.6], ALONG_LINE),
  createLabel('highway', mapColors.streetLabel, [10.6], ALONG_LINE),
  createLabel('ring', mapColors.streetLabel, [9.5], ALONG_LINE),
  createLabel('metro', mapColors.streetLabel, [12], { ...placeUnderIcon('sketch:metro'), 'text-size': 10 }),
  createLabel('station', mapColors.transportLabel, [11.4], placeUnderIcon('sketch:station')),
  createLabel('landmark', mapColors.landmarkLabel, [10.4], placeUnderIcon('sketch:landmark')),
  createLabel('town', mapColors.streetLabel, [6.5], {
    ...BESIDE_PIN,
    'text-size': scaleByZoom(10.5, 13, 16),
  }),
  createLabel('airport', mapColors.transportLabel, [7.5], {
    'icon-image': 'sketch:airport',
    'icon-optional': true,
    ...BESIDE_PIN,
    'text-variable-anchor': ['top', 'left', 'right'],
  }),
  createLabel('city', mapColors.townLabel, [0, 9.8], {
    ...BESIDE_PIN,
    'text-font': STRONG_FONT,
    'text-size': scaleByZoom(13, 18, 18),
  }),
];
