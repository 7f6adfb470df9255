import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import type { OsmElement } from '@/server/places/import/osm-reader';

// Field numbers are those of fileformat.proto and osmformat.proto.

const ELEMENTS_PER_BLOCK = 8000;
const MEMBER_TYPES = ['node', 'way', 'relation'];

function encodeVarints(values: number[]): Buffer {
  const bytes: number[] = [];
  for (let value of values) {
    for (; value > 127; value = Math.floor(value / 128)) bytes.push((value % 128) + 128);
    bytes.push(value);
  }
  return Buffer.from(bytes);
}

/** Encodes a number as a varint, an array as packed varints, and text or bytes as they are. */
function encodeField(fieldNumber: number, value: number | number[] | string | Buffer): Buffer {
  if (typeof value === 'number') return encodeVarints([fieldNumber * 8, value]);
  const bytes = Array.isArray(value) ? encodeVarints(value) : Buffer.from(value);
  return Buffer.concat([encodeVarints([fieldNumber * 8 + 2, bytes.length]), bytes]);
}

function encodeMessage(fields: Record<number, Parameters<typeof encodeField>[1]>): Buffer {
  return Buffer.concat(
    Object.entries(fields).map(([fieldNumber, value]) => encodeField(Number(fieldNumber), value)),
  );
}

function toZigzagDeltas(values: number[]): number[] {
  return values
    .map((value, index) => value - (values[index - 1] ?? 0))
    .map((delta) => (delta < 0 ? -2 * delta - 1 : 2 * delta));
}

function encodeFileBlock(type: 'OSMHeader' | 'OSMData', content: Buffer): Buffer {
  const blob = encodeMessage({ 2: content.length, 3: deflateSync(content) });
  const header = encodeMessage({ 1: type, 3: blob.length });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

/** `elements` are all of one type. */
function encodeDataBlock(elements: OsmElement[]): Buffer {
  const stringIds = new Map([['', 0]]);
  const getStringId = (text = '') => stringIds.get(text) ?? stringIds.set(text, stringIds.size).size - 1;

  const nodes = elements.filter((element) => element.type === 'node');
  const group = elements.flatMap((element) => {
    if (element.type === 'node') return [];
    const { id, tags = {} } = element;
    const fields = { 1: id, 2: Object.keys(tags).map(getStringId), 3: Object.values(tags).map(getStringId) };
    if (element.type === 'way')
      return encodeField(3, encodeMessage({ ...fields, 8: toZigzagDeltas(element.refs) }));
    const members = {
      8: element.members.map(({ role }) => getStringId(role)),
      9: toZigzagDeltas(element.members.map(({ ref }) => ref)),
      10: element.members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
    };
    return encodeField(4, encodeMessage({ ...fields, ...members }));
  });
  if (nodes.length > 0) {
    const denseNodes = {
      1: toZigzagDeltas(nodes.map(({ id }) => id)),
      8: toZigzagDeltas(nodes.map(({ lat }) => Math.round(lat * 1e7))),
      9: toZigzagDeltas(nodes.map(({ lon }) => Math.round(lon * 1e7))),
      10: nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(getStringId), 0]),
    };
    group.push(encodeField(2, encodeMessage(denseNodes)));
  }
  const stringTable = Buffer.concat([...stringIds.keys()].map((text) => encodeField(1, text)));
  return encodeFileBlock('OSMData', encodeMessage({ 1: stringTable, 2: Buffer.concat(group) }));
}

/** Yields the header block, then the data blocks. `elements` are nodes, then ways, then relations. */
export function* encodeOsmBlocks(elements: Iterable<OsmElement>): Generator<Buffer> {
  yield encodeFileBlock(
    'OSMHeader',
    Buffer.concat(['OsmSchema-V0.6', 'DenseNodes'].map((feature) => encodeField(4, feature))),
  );
  let block: OsmElement[] = [];
  for (const element of elements) {
    if (block.length === ELEMENTS_PER_BLOCK || (block[0] && block[0].type !== element.type)) {
      yield encodeDataBlock(block);
      block = [];
    }
    block.push(element);
  }
  if (block.length > 0) yield encodeDataBlock(block);
}

export function writeOsmExtract(filePath: string, elements: Iterable<OsmElement>): Promise<void> {
  return writeFile(filePath, encodeOsmBlocks(elements));
}
