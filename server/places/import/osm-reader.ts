import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { inflateSync } from 'node:zlib';
import { OSMTransform, parse } from 'osm-pbf-parser-node';

export type OsmTags = Partial<Record<string, string>>;
type ElementType = 'node' | 'way' | 'relation';

export type OsmElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: ElementType; ref: number; role: string }[] }
);

export type ProgressListener = (step: string, fraction: number) => void;

/** Makes one pass over the file and yields the elements of `types`, block by block. */
export type OsmReader = (step: string, types: ElementType[]) => AsyncGenerator<OsmElement[]>;

const SIGNATURE = 'OSMHeader';
const SIGNATURE_SEARCH_LENGTH = 32;

/** Yields the compressed data blocks of a PBF file, each with the fraction of the file read so far. */
async function* readCompressedBlocks(filePath: string): AsyncGenerator<[Buffer, number]> {
  const file = await open(filePath);
  try {
    const { size } = await file.stat();
    // Without this check the parser buffers a whole file of another format in search of its first header.
    const { buffer } = await file.read(Buffer.alloc(SIGNATURE_SEARCH_LENGTH), { position: 0 });
    if (!buffer.includes(SIGNATURE)) throw new Error('The file is not an OpenStreetMap PBF extract');

    const source = file.createReadStream({ autoClose: false });
    // The parser throws from `write`. `pipeline` turns that into a stream error only for an iterator source.
    const blocks = pipeline(source.iterator(), new OSMTransform({ writeRaw: true }), () => undefined);
    try {
      for await (const block of blocks) {
        if (Buffer.isBuffer(block)) yield [block, source.bytesRead / size];
      }
    } catch (error) {
      throw createCorruptFileError(error);
    }
  } finally {
    await file.close();
  }
}

export function createCorruptFileError(cause: unknown): Error {
  return new Error(
    `The file is truncated or corrupt (${cause instanceof Error ? cause.message : String(cause)})`,
    { cause },
  );
}

function decodeBlock(block: Buffer): OsmElement[] {
  try {
    return parse(inflateSync(block), {}) as OsmElement[];
  } catch (error) {
    throw createCorruptFileError(error);
  }
}

export function createOsmReader(filePath: string, onProgress: ProgressListener): OsmReader {
  // Filled by the first pass, so that later passes decode only the blocks that they need.
  const typesByBlock: Set<ElementType>[] = [];

  return async function* readElements(step, types) {
    let blockIndex = -1;
    for await (const [block, fraction] of readCompressedBlocks(filePath)) {
      onProgress(step, fraction);
      const knownTypes = typesByBlock[++blockIndex];
      if (knownTypes && !types.some((type) => knownTypes.has(type))) continue;
      const elements = decodeBlock(block);
      typesByBlock[blockIndex] ??= new Set(elements.map((element) => element.type));
      yield elements.filter((element) => types.includes(element.type));
    }
  };
}
