import type { Feature, FeatureCollection, Geometry, Position } from 'geojson';
import regionBorder from '@/domain/data/region-border.json';
import regionTowns from '@/domain/data/region-towns.json';
import type { Language } from '@/domain/enums';
import { foldCase } from '@/domain/fold-case';
import { getDistanceKm, MOSCOW_CENTER } from '@/domain/geometry';
import labels from './data/labels.json';
import nature from './data/nature.json';
import roads from './data/roads.json';
import streets from './data/streets.json';
import { smoothLine } from './smooth-line';

/**
 * The files in `data/` are schematic and model-drawn, not surveyed. They serve orientation only:
 * no price, route or service area depends on them.
 */
interface SketchEntry {
  kind: string;
  ru?: string;
  en?: string;
  /** Space-separated `lat,lng` pairs. */
  points: string;
}

const AREA_KINDS = ['park', 'lake', 'airfield'];
const AREA_ROUNDNESS = 0.5;
/** The ring roads whose interior is filled, by English name. */
const RING_FILL_KINDS: Partial<Record<string, string>> = { MKAD: 'urban', 'Garden Ring': 'center' };
/** The gazetteer lists city districts as towns. Within this radius `labels.json` names them instead. */
const CITY_RADIUS_KM = 21;
const INNER_CITY_RADIUS_KM = 15.5;
const RESIDENTS_PER_SQUARE_KM = 6000;

function parsePoints(points: string): Position[] {
  return points.split(' ').map((pair) => pair.split(',').map(Number).reverse());
}

function createFeature(kind: string, geometry: Geometry, name?: string): Feature {
  return { type: 'Feature', properties: { kind, name }, geometry };
}

function createGeometry({ kind, points }: SketchEntry): Geometry {
  const [first = [], ...others] = parsePoints(points);
  if (others.length === 0) return { type: 'Point', coordinates: first };
  return AREA_KINDS.includes(kind)
    ? { type: 'Polygon', coordinates: [smoothLine([first, ...others, first], AREA_ROUNDNESS)] }
    : { type: 'LineString', coordinates: smoothLine([first, ...others]) };
}

function createRingFills(): Feature[] {
  return roads.flatMap(({ en, points }) => {
    const kind = RING_FILL_KINDS[en];
    return kind
      ? createFeature(kind, { type: 'Polygon', coordinates: [smoothLine(parsePoints(points))] })
      : [];
  });
}

function createVillages(language: Language): Feature[] {
  const labeledNames = new Set(labels.map((label) => foldCase(label.ru)));
  return regionTowns
    .filter((town) => getDistanceKm(town, MOSCOW_CENTER) > CITY_RADIUS_KM)
    .filter((town) => !labeledNames.has(foldCase(town.name)))
    .map(({ name, latinName, lat, lng }) =>
      createFeature(
        'village',
        { type: 'Point', coordinates: [lng, lat] },
        language === 'ru' ? name : latinName,
      ),
    );
}

/** Each town's built-up area, as a circle sized by its population. */
function createSettlements(): Feature[] {
  return regionTowns
    .filter((town) => getDistanceKm(town, MOSCOW_CENTER) > INNER_CITY_RADIUS_KM)
    .map(({ lat, lng, population }) => ({
      type: 'Feature',
      properties: { kind: 'settlement', radiusKm: Math.sqrt(population / RESIDENTS_PER_SQUARE_KM / Math.PI) },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    }));
}

export function createSketchFeatures(language: Language): FeatureCollection {
  const entries: SketchEntry[] = [...nature, ...roads, ...streets, ...labels];
  return {
    type: 'FeatureCollection',
    features: [
      createFeature('region', { type: 'Polygon', coordinates: [regionBorder] }),
      ...createRingFills(),
      ...createSettlements(),
      ...entries.map((entry) => createFeature(entry.kind, createGeometry(entry), entry[language])),
      ...createVillages(language),
    ],
  };
}
