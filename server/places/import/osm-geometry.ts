import type { Coordinates } from '@/domain/geometry';
import { NodeLocations } from './node-locations';
import { createCorruptFileError, type OsmElement, type OsmReader, type OsmTags } from './osm-reader';
import {
  getName,
  getNamedPlaceKind,
  isDistrict,
  isSearchable,
  isSettlement,
  isStreetRelation,
} from './osm-tags';

/** This many evenly spaced nodes of a way are enough to find its center. */
const CENTER_NODE_COUNT = 6;

const isArea = (tags: OsmTags) =>
  Boolean(getName(tags)) && (isSettlement(tags) || isDistrict(tags) || tags.aeroway === 'aerodrome');

function sampleNodeIds(refs: number[]): number[] {
  const ids = refs[0] === refs.at(-1) ? refs.slice(1) : refs;
  const step = Math.ceil(ids.length / CENTER_NODE_COUNT);
  return ids.filter((_, index) => index % step === 0);
}

function getMean(values: number[]): number {
  return Number((values.reduce((sum, value) => sum + value) / values.length).toFixed(6));
}

/** The shapes of the searchable elements of an extract. Everything else is dropped while reading. */
export class OsmGeometry {
  /** Settlements, districts and airfields, which other elements take their locality from. */
  readonly areas: OsmElement[] = [];
  private readonly locations = new NodeLocations();
  private readonly refsByMemberWay = new Map<number, number[]>();
  private readonly streetsByMember = new Map<string, string>();

  /** Reads in reverse dependency order: relations choose ways, and ways choose nodes. */
  static async load(readElements: OsmReader): Promise<OsmGeometry> {
    const geometry = new OsmGeometry();
    let hasWays = false;
    let hasWayNodes = false;
    for (const type of ['relation', 'way', 'node'] as const) {
      if (type === 'node') geometry.locations.seal();
      for await (const elements of readElements(`Reading ${type}s`, [type])) {
        for (const element of elements) {
          geometry.addElement(element);
          hasWays ||= type === 'way';
          hasWayNodes ||= type === 'node' && !element.tags;
        }
      }
    }
    // PBF has no end marker, so a file cut at a block boundary is well-formed.
    if (hasWayNodes && !hasWays) throw createCorruptFileError('it has nodes but no ways');
    return geometry;
  }

  /** The street of a house that is a member of a street relation. */
  getRelatedStreet({ type, id }: OsmElement): string | undefined {
    return this.streetsByMember.get(type + id);
  }

  /** Undefined if the extract holds none of the element's nodes. */
  getCenter(element: OsmElement): Coordinates | undefined {
    const points =
      element.type === 'node'
        ? [{ lat: element.lat, lng: element.lon }]
        : this.locateNodes(this.listWayRefs(element).flatMap(sampleNodeIds));
    if (points.length === 0) return undefined;
    if (getNamedPlaceKind(element.tags ?? {}) === 'street') return points[Math.floor(points.length / 2)];
    return { lat: getMean(points.map(({ lat }) => lat)), lng: getMean(points.map(({ lng }) => lng)) };
  }

  /** Undefined unless the element's ways are all in the extract and join into closed rings. */
  getOutline(element: OsmElement): Coordinates[][] | undefined {
    const ways = this.listWayRefs(element);
    const openEnds = new Set<number | undefined>();
    for (const id of ways.flatMap((refs) => [refs[0], refs.at(-1)])) {
      if (!openEnds.delete(id)) openEnds.add(id);
    }
    const lines = ways.map((refs) => this.locateNodes(refs));
    const isComplete = lines.every((line, index) => line.length > 1 && line.length === ways[index]?.length);
    return lines.length > 0 && isComplete && openEnds.size === 0 ? lines : undefined;
  }

  private locateNodes(nodeIds: number[]): Coordinates[] {
    return nodeIds.map((id) => this.locations.get(id)).filter((point) => point !== undefined);
  }

  private listWayRefs(element: OsmElement): number[][] {
    if (element.type !== 'relation') return element.type === 'way' ? [element.refs] : [];
    return element.members
      .filter(({ type }) => type === 'way')
      .map(({ ref }) => this.refsByMemberWay.get(ref) ?? []);
  }

  private addElement(element: OsmElement): void {
    const { id, tags } = element;
    const needsOutline = tags !== undefined && isArea(tags);
    const needsCenter = tags !== undefined && isSearchable(tags);
    if (needsOutline) this.areas.push(element);

    if (element.type === 'node') {
      this.locations.set(id, element.lat, element.lon);
    } else if (element.type === 'way') {
      const isMember = this.refsByMemberWay.has(id);
      if (isMember) this.refsByMemberWay.set(id, element.refs);
      if (isMember || needsOutline) element.refs.forEach((ref) => this.locations.reserve(ref));
      else if (needsCenter) sampleNodeIds(element.refs).forEach((ref) => this.locations.reserve(ref));
    } else {
      const street = tags && isStreetRelation(tags) && getName(tags);
      for (const { type, ref, role } of element.members) {
        if (street && (role === 'house' || role === 'address')) this.streetsByMember.set(type + ref, street);
        if (type === 'way' && (needsOutline || needsCenter)) this.refsByMemberWay.set(ref, []);
      }
    }
  }
}
