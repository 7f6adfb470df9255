import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import type { Coordinates } from '@/domain/geometry';
import type { OsmElement, OsmTags } from '@/server/places/import/osm-reader';

/** Builds the elements of a small extract. Each method returns the id of the new element. */
export function createOsmMap() {
  const nodes: OsmElement[] = [];
  const ways: OsmElement[] = [];
  const relations: OsmElement[] = [];
  const addNode = ({ lat, lng }: Coordinates, tags?: OsmTags) =>
    nodes.push({ type: 'node', id: nodes.length + 1, lat, lon: lng, tags });
  const addWay = (refs: number[], tags?: OsmTags) =>
    ways.push({ type: 'way', id: ways.length + 1, refs, tags });

  /** Returns the node ids of a closed ring. */
  function addRing({ lat, lng }: Coordinates, halfSideDegrees = 0.0001): number[] {
    const cornerIds = [
      { lat: lat - halfSideDegrees, lng: lng - halfSideDegrees },
      { lat: lat - halfSideDegrees, lng: lng + halfSideDegrees },
      { lat: lat + halfSideDegrees, lng: lng + halfSideDegrees },
      { lat: lat + halfSideDegrees, lng: lng - halfSideDegrees },
    ].map((corner) => addNode(corner));
    return [...cornerIds, ...cornerIds.slice(0, 1)];
  }

  return {
    addNode,
    addWay,
    addRing,
    addRelation(wayIds: number[], role: string, tags: OsmTags) {
      const members = wayIds.map((ref) => ({ type: 'way' as const, ref, role }));
      return relations.push({ type: 'relation', id: relations.length + 1, members, tags });
    },
    listElements: () => [...nodes, ...ways, ...relations],
  };
}

/** A directory that is removed after the enclosing file's tests. */
export function setUpTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'kareta-osm-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
