import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { json } from 'node:stream/consumers';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createRoadRouter } from '@/server/gateways/road-router';
import { startHttpStub } from '@/test/server/support/http-stub';
import { buildOrderBody, createOrder } from '@/test/server/support/orders';
import { createOsmMap, setUpTemporaryDirectory } from '@/test/server/support/osm-map';
import { writeOsmExtract } from '@/test/server/support/osm-pbf';
import { startTestServer } from '@/test/server/support/test-server';
import { createPassenger } from '@/test/server/support/users';

// The map is a one-way square with sides of 1 km, driven clockwise.
const SOUTH_WEST = { lat: 55.75, lng: 37.6 };
const NORTH_WEST = { lat: 55.759, lng: 37.6 };
const NORTH_EAST = { lat: 55.759, lng: 37.616 };
const SOUTH_EAST = { lat: 55.75, lng: 37.616 };

const directory = setUpTemporaryDirectory();
let actor;

beforeAll(async () => {
  if (!process.env.VALHALLA_PREFIX)
    throw new Error('Set VALHALLA_PREFIX to the npm prefix that holds @valhallajs/valhallajs');
  const prefix = resolve(process.env.VALHALLA_PREFIX);
  const runValhalla = (...commandArguments) =>
    execFileSync(join(prefix, 'node_modules/.bin/valhalla'), commandArguments, {
      cwd: directory,
      stdio: 'pipe',
    });

  const map = createOsmMap();
  const cornerIds = [SOUTH_WEST, NORTH_WEST, NORTH_EAST, SOUTH_EAST].map((corner) => map.addNode(corner));
  cornerIds.forEach((id, index) =>
    map.addWay([cornerIds.at(index - 1), id], { highway: 'secondary', oneway: 'yes' }),
  );
  await writeOsmExtract(join(directory, 'map.osm.pbf'), map.listElements());

  const configPath = join(directory, 'config.json');
  await writeFile(configPath, runValhalla('build_config', '--mjolnir-tile-dir', join(directory, 'tiles')));
  runValhalla('build_tiles', '-c', configPath, 'map.osm.pbf');
  const { Actor } = createRequire(join(prefix, 'index.js'))('@valhallajs/valhallajs');
  actor = await Actor.fromConfigFile(configPath);
});

/** The package holds the engine without its HTTP server. Errors take the shape that the server documents. */
function serveEngine() {
  return startHttpStub(async (request, response) => {
    try {
      response.end(JSON.stringify(await actor.route(await json(request))));
    } catch ({ code, message, httpCode }) {
      response
        .writeHead(httpCode)
        .end(JSON.stringify({ error_code: code, error: message, status_code: httpCode }));
    }
  });
}

async function findRoute(from, to, logger = console) {
  return createRoadRouter({ valhallaUrl: await serveEngine(), logger, timeoutMs: 30_000 }).findRoute(
    from,
    to,
  );
}

test('a route follows the road', async () => {
  expect(await findRoute(SOUTH_WEST, NORTH_EAST)).toMatchObject({
    km: 2,
    routeSource: 'valhalla',
    routePath: [SOUTH_WEST, NORTH_WEST, NORTH_EAST].map(({ lat, lng }) => ({
      lat: expect.closeTo(lat, 4),
      lng: expect.closeTo(lng, 4),
    })),
  });
});

test('a route against a one-way street goes around the block', async () => {
  expect(await findRoute(NORTH_WEST, SOUTH_WEST)).toMatchObject({ km: 3, routeSource: 'valhalla' });
});

test('a point 10 km off the map is estimated, not snapped to the edge of the map', async () => {
  const logger = { warn: vi.fn() };
  expect(await findRoute(SOUTH_WEST, { lat: 55.85, lng: 37.6 }, logger)).toMatchObject({
    routeSource: 'estimate',
  });
  expect(logger.warn.mock.calls[0][0].err.message).toContain('"error_code":171');
});

test('an order records the Valhalla route and the quoted price', async () => {
  const server = await startTestServer({ settings: { VALHALLA_URL: await serveEngine() } });
  onTestFinished(server.stop);
  const passenger = await createPassenger(server);
  const places = {
    originPlace: { label: 'Северный угол', address: 'Москва, Северный угол', ...NORTH_WEST },
    destPlace: { label: 'Южный угол', address: 'Москва, Южный угол', ...SOUTH_WEST },
  };
  const quote = await passenger.api.request('POST /quotes', { body: buildOrderBody(passenger, places) });
  expect(await createOrder(passenger, places)).toMatchObject({
    km: 3,
    routeSource: 'valhalla',
    estimate: quote.estimate,
  });
});
