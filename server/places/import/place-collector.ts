import { createHash } from 'node:crypto';
import { getDistanceKm, type Coordinates } from '@/domain/geometry';
import type { NamedPlace } from '@/server/places/named-place';
import { splitNameWords } from '@/server/places/search/text';
import type { NamedPlaceRecord } from './place-record';

interface MergedPlace {
  place: NamedPlace & { id: number };
  centroid: Coordinates;
  pointCount: number;
}

const HASH_BYTE_COUNT = 6;

/** Equal for `ул. Ленина` and `Ленина улица` in one town, and the same in every import. */
function getPlaceId({ kind, name, locality, settlementKey, lat, lng }: NamedPlaceRecord): number {
  const position = kind === 'street' || kind === 'town' ? settlementKey : [lat.toFixed(3), lng.toFixed(3)];
  const identity = JSON.stringify([kind, splitNameWords(name).sort(), locality, position]);
  return createHash('sha1').update(identity).digest().readUIntBE(0, HASH_BYTE_COUNT);
}

/** Merges the records of one place, such as the segments and houses of a street. */
export function createPlaceCollector() {
  const placesById = new Map<number, MergedPlace>();

  /** Returns the id of the merged place. */
  function addPlace(record: NamedPlaceRecord): number {
    const id = getPlaceId(record);
    const { lat, lng } = record;
    const merged = placesById.get(id);
    if (!merged) {
      placesById.set(id, { place: { ...record, id }, centroid: { lat, lng }, pointCount: 1 });
      return id;
    }

    const { place, centroid } = merged;
    merged.pointCount++;
    centroid.lat += (lat - centroid.lat) / merged.pointCount;
    centroid.lng += (lng - centroid.lng) / merged.pointCount;
    // The centroid of a curved street is not on the street, so a real point near it is kept.
    if (place.kind === 'street' && getDistanceKm(record, centroid) < getDistanceKm(place, centroid)) {
      Object.assign(place, { lat, lng });
    }
    // The longer spelling is the unabbreviated one.
    if (record.name.length > place.name.length) place.name = record.name;
    place.aliases ??= record.aliases;
    return id;
  }

  return { addPlace, listPlaces: () => Array.from(placesById.values(), ({ place }) => place) };
}

export type PlaceCollector = ReturnType<typeof createPlaceCollector>;
