import { expect, test } from 'vitest';
import { endpoints } from '@/domain/contracts/endpoints';
import { messageRequestSchema } from '@/domain/contracts/messages';
import { locationReportSchema } from '@/domain/contracts/positions';
import { buildIdempotencyHeaders, createFixture } from './route-table/fixture';
import { applyMutation, generateMutations } from './route-table/mutations';
import { ROUTE_TABLE } from './route-table/route-table';
import { sendRequest } from './route-table/send-request';
import { setUpServer } from './support/set-up-server';

const SEED = Number(process.env.SEED ?? 1);
const MAX_REFUSED_COUNT = 15;
const MAX_ACCEPTED_COUNTS = { read: 120, write: 30, singleUse: 6 };

/** After one success, a repeat of these stops before the write, so each request needs new data. */
const SINGLE_USE_ROUTE =
  /(cancel|approve|assign|close|decline|handover|fare-corrections|state|message:send)$|^POST \/(sessions|dispatch\/(drivers|nannies|dispatchers|callers))$/;

const CONTRACTS = {
  ...endpoints,
  'EVENT message:send': { body: messageRequestSchema },
  'EVENT driver:location': { body: locationReportSchema },
};

const server = setUpServer({ settings: { CODE_LIMIT_PER_PHONE: '1000' } });

/** Most mutations stop at validation, so those that pass it and reach the handler are sampled separately. */
function selectMutations(route, request, seed) {
  const writeKind = SINGLE_USE_ROUTE.test(route) ? 'singleUse' : 'write';
  const maxAcceptedCount = MAX_ACCEPTED_COUNTS[route.startsWith('GET') ? 'read' : writeKind];
  const [accepted, refused] = [[], []];
  for (const mutation of generateMutations(request, seed)) {
    const [part] = mutation.path;
    const isAccepted = CONTRACTS[route][part].safeParse(applyMutation(request, mutation)[part]).success;
    (isAccepted ? accepted : refused).push(mutation);
    if (accepted.length >= maxAcceptedCount && refused.length >= MAX_REFUSED_COUNT) break;
  }
  return [...refused.slice(0, MAX_REFUSED_COUNT), ...accepted.slice(0, maxAcceptedCount)];
}

const routesWithInput = ROUTE_TABLE.filter(({ route }) =>
  ['params', 'query', 'body'].some((part) => CONTRACTS[route]?.[part]),
);

test.each(routesWithInput)('$route answers bad input without a 5xx', async (row) => {
  const { route, access, buildRequest } = row;
  const role = ['passenger', 'driver', 'dispatcher'].find((name) => access[name] === 'ok');
  let fixture = await createFixture(server);
  let request = await buildRequest(fixture);

  const results = [];
  for (const mutation of selectMutations(route, request, SEED * 1000 + ROUTE_TABLE.indexOf(row))) {
    request.headers &&= buildIdempotencyHeaders();
    const { status } = await sendRequest(server, fixture[role], route, applyMutation(request, mutation));
    results.push({ ...mutation, status });
    if (status < 300 && SINGLE_USE_ROUTE.test(route)) {
      fixture = await createFixture(server);
      request = await buildRequest(fixture);
    }
  }

  expect(results).not.toEqual([]);
  // 401, 403 and 429 would mean that the input was never examined.
  expect(results.filter(({ status }) => ![200, 201, 404, 409, 413, 422].includes(status))).toEqual([]);
});

test('the jobs that the accepted input enqueued run without an error', async () => {
  expect(await server.runDueJobs()).toEqual([]);
});
