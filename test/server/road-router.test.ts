import { json } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { estimateRoute } from '@/domain/route-estimate';
import { createRoadRouter } from '@/server/gateways/road-router';
import { simplifyShape } from '@/server/gateways/route-shape';
import { startHttpStub } from './support/http-stub';
import { PLACES } from './support/places';

const { tverskaya, arbat } = PLACES;
// The sample from the specification of the encoded polyline format, here read with six digits.
const SHAPE = '_p~iF~ps|U_ulLnnqC_mqNvxq`@';
const ROUTE_RESPONSE = JSON.stringify({
  trip: { summary: { length: 3.26, time: 541 }, legs: [{ shape: SHAPE }] },
});
const ESTIMATED_ROUTE = { ...estimateRoute(tverskaya, arbat), routeSource: 'estimate', routePath: null };

async function startRouter(respond, timeoutMs = 30_000) {
  const requests = [];
  const origin = await startHttpStub(async (request, response) => {
    requests.push({ method: request.method, url: request.url, body: await json(request).catch(() => null) });
    respond(response, requests.length);
  });
  const logger = { warn: vi.fn() };
  return {
    router: createRoadRouter({ valhallaUrl: `${origin}/valhalla/`, logger, timeoutMs }),
    requests,
    logger,
  };
}

test('uses the built-in estimate without VALHALLA_URL', async () => {
  expect(await createRoadRouter({ logger: console }).findRoute(tverskaya, arbat)).toEqual(ESTIMATED_ROUTE);
});

test('requests a taxi route in kilometers under the configured path', async () => {
  const { router, requests } = await startRouter((response) => response.end(ROUTE_RESPONSE));
  await router.findRoute(tverskaya, arbat);
  const locations = [tverskaya, arbat].map(({ lat, lng }) => ({ lat, lon: lng }));
  expect(requests).toMatchObject([
    { method: 'POST', url: '/valhalla/route', body: { costing: 'taxi', units: 'kilometers', locations } },
  ]);
});

test('rounds the summary and decodes the shape', async () => {
  const { router } = await startRouter((response) => response.end(ROUTE_RESPONSE));
  expect(await router.findRoute(tverskaya, arbat)).toEqual({
    km: 3.3,
    minutes: 10,
    routeSource: 'valhalla',
    routePath: [
      { lat: 3.85, lng: -12.02 },
      { lat: 4.07, lng: -12.095 },
      { lat: 4.3252, lng: -12.6453 },
    ],
  });
});

test.each([
  ['a point off the map', (response) => response.writeHead(400).end('{"error_code":171}')],
  ['a server error', (response) => response.writeHead(502).end('Bad Gateway')],
  ['a response of another shape', (response) => response.end('{"trip":{}}')],
  ['a dropped connection', (response) => response.destroy()],
  ['no response', () => undefined, 50],
  ['a stalled body', (response) => response.write('{'), 50],
])('falls back to the estimate and logs %s', async (_failure, respond, timeoutMs = undefined) => {
  const { router, logger } = await startRouter(respond, timeoutMs);
  expect(await router.findRoute(tverskaya, arbat)).toEqual(ESTIMATED_ROUTE);
  expect(logger.warn).toHaveBeenCalledOnce();
});

test.each([
  ['fails', 1],
  ['recovers', 2],
])('repeats the quoted route when Valhalla %s before the order', async (_change, successfulRequestNumber) => {
  const { router } = await startRouter((response, requestNumber) =>
    response.writeHead(requestNumber === successfulRequestNumber ? 200 : 500).end(ROUTE_RESPONSE),
  );
  const quotedRoute = await router.findRoute(tverskaya, arbat);
  expect(await router.findRoute(tverskaya, arbat)).toEqual(quotedRoute);
});

test('concurrent calls share one request for each direction', async () => {
  const { router, requests } = await startRouter((response) => response.end(ROUTE_RESPONSE));
  await Promise.all([
    router.findRoute(tverskaya, arbat),
    router.findRoute(tverskaya, arbat),
    router.findRoute(arbat, tverskaya),
  ]);
  expect(requests).toHaveLength(2);
});

test('a long shape is simplified to at most 300 points with the same ends', () => {
  const points = Array.from({ length: 20_000 }, (_, index) => ({
    lat: 55 + index / 4000,
    lng: 37 + Math.sin(index / 200) / 10,
  }));
  const simplified = simplifyShape(points);
  expect(simplified.length).toBeGreaterThan(100);
  expect(simplified.length).toBeLessThanOrEqual(300);
  expect([simplified[0], simplified.at(-1)]).toEqual([points[0], points.at(-1)]);
});
