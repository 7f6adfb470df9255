import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { MOSCOW_CENTER } from '@/domain/geometry';
import { readOsmPlaces } from '@/server/places/import/read-osm-places';
import { replacePlaces } from '@/server/places/import/replace-places';
import { searchPlaces } from '@/server/places/search-places';
import { setUpTemporaryDirectory } from './support/osm-map';
import { encodeOsmBlocks } from './support/osm-pbf';
import { startScript } from './support/processes';
import { buildSampleRegion } from './support/sample-region';
import { setUpServer } from './support/set-up-server';

const server = setUpServer();
const filePath = join(setUpTemporaryDirectory(), 'region.osm.pbf');
const blocks = [...encodeOsmBlocks(buildSampleRegion())];
const extract = Buffer.concat(blocks);
const PREVIOUS_HOUSE = {
  kind: 'house',
  street: 'улица Покровка',
  number: '1',
  locality: 'Москва',
  ...MOSCOW_CENTER,
};

beforeEach(async () => {
  await replacePlaces(server.context.pool, [[PREVIOUS_HOUSE]]);
});

const hasHouse = async (query) =>
  (await searchPlaces(server.context, query, MOSCOW_CENTER))[0]?.kind === 'house';

async function runImportCommand(content) {
  await writeFile(filePath, content);
  const command = startScript('server/commands/import-places.ts', { DATABASE_URL: server.database.url }, [
    filePath,
  ]);
  return { exitCode: await command.exitCode, output: command.getOutput() };
}

test('the command shows progress and replaces the addresses of a running server', async () => {
  expect(await hasHouse('покровка 1')).toBe(true);
  const { exitCode, output } = await runImportCommand(extract);

  expect(output).toMatch(/Reading ways: 100%.*Imported 29 houses/s);
  expect(exitCode).toBe(0);
  await expect.poll(() => hasHouse('тверская 7')).toBe(true);
  expect(await hasHouse('покровка 1')).toBe(false);
});

test('the command reports a wrong file and exits with status 1', async () => {
  expect(await runImportCommand('<?xml version="1.0"?><osm/>')).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/not an OpenStreetMap PBF extract\nThe existing addresses are unchanged/),
  });
});

test.each([
  ['is empty', '', /not an OpenStreetMap PBF/],
  ['has no elements', blocks[0], /no addresses/],
  ['is cut inside its header', extract.subarray(0, 20), /truncated/],
  ['is cut inside its last block', extract.subarray(0, -10), /truncated/],
  ['is cut after its nodes', Buffer.concat(blocks.slice(0, 2)), /truncated/],
  [
    'has a damaged block header',
    Buffer.from(extract).fill(255, blocks[0].length + 4, blocks[0].length + 12),
    /corrupt/,
  ],
  ['has damaged data', Buffer.from(extract).fill(0, 300, 340), /corrupt/],
])('a file that %s leaves the previous addresses', async (_defect, content, message) => {
  await writeFile(filePath, content);
  await expect(
    replacePlaces(
      server.context.pool,
      readOsmPlaces(filePath, () => undefined),
    ),
  ).rejects.toThrow(message);
  expect(await hasHouse('покровка 1')).toBe(true);
});

test('search answers from the previous addresses during an import', async () => {
  let wasFoundDuringImport = false;
  async function* readRecords() {
    yield [{ ...PREVIOUS_HOUSE, number: '2' }];
    wasFoundDuringImport = await hasHouse('покровка 1');
  }
  await replacePlaces(server.context.pool, readRecords());
  expect(wasFoundDuringImport).toBe(true);
});

test('two concurrent imports leave the data of one', async () => {
  await Promise.all(
    ['2', '3'].map((number) => replacePlaces(server.context.pool, [[{ ...PREVIOUS_HOUSE, number }]])),
  );
  expect(await server.context.db.selectFrom('houses').select('number').execute()).toHaveLength(1);
});
