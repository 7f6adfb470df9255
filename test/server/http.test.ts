import { describe, expect, test } from 'vitest';
import { endpoints } from '@/domain/contracts/endpoints';
import { setUpServer } from './support/set-up-server';
import { createPassenger } from './support/users';

const METRICS_TOKEN = 'a-long-enough-metrics-token';
const server = setUpServer({ settings: { METRICS_TOKEN } });

async function postRawBody(body?: BodyInit) {
  const response = await fetch(`${server.url}/api/sessions/code`, {
    method: 'POST',
    body,
    duplex: 'half',
  } as RequestInit);
  return { status: response.status, ...(await response.json()) };
}

describe('request bodies', () => {
  test('a missing body counts as an empty object', async () => {
    expect(await postRawBody()).toMatchObject({ status: 422, fields: { phone: 'required' } });
  });

  test.each([
    ['malformed JSON', '{"phone":'],
    ['invalid UTF-8', Buffer.from([0x22, 0xff, 0x22])],
    ['deep nesting', `{"phone":"9161234567","extra":${'['.repeat(20_000)}${']'.repeat(20_000)}}`],
  ])('%s answers 422', async (_name, body) => {
    expect(await postRawBody(body)).toMatchObject({ status: 422, fields: { body: 'invalid' } });
  });

  test('a body over the size limit answers 413', async () => {
    expect(await postRawBody('x'.repeat(100_000))).toMatchObject({ status: 413, code: 'payload_too_large' });
  });

  test('the size limit also holds without a Content-Length', async () => {
    expect(await postRawBody(new Blob(['x'.repeat(100_000)]).stream())).toMatchObject({ status: 413 });
  });
});

describe('access', () => {
  test('a request without a session answers 401 before validation', async () => {
    expect((await server.api.requestError('POST /orders')).status).toBe(401);
  });

  test('the wrong role answers 403 before validation', async () => {
    const passenger = await createPassenger(server);
    expect((await passenger.api.requestError('POST /dispatch/drivers')).status).toBe(403);
  });

  test('an unknown route answers 404 in the error format', async () => {
    const response = await fetch(`${server.url}/api/unknown`);
    expect([response.status, (await response.json()).code]).toEqual([404, 'not_found']);
  });

  test('other origins are not allowed by default', async () => {
    const response = await fetch(`${server.url}/api/health`, {
      headers: { origin: 'https://other.example' },
    });
    expect(response.headers.has('access-control-allow-origin')).toBe(false);
  });
});

describe('OpenAPI', () => {
  const fetchPaths = async () => (await (await fetch(`${server.url}/api/openapi.json`)).json()).paths;

  test('the document lists every route', async () => {
    const documentedKeys = Object.entries<object>(await fetchPaths()).flatMap(([path, operations]) =>
      Object.keys(operations).map(
        (method) => `${method.toUpperCase()} ${path.replace('/api', '').replace(/{(\w+)}/g, ':$1')}`,
      ),
    );
    expect(documentedKeys.sort()).toEqual(Object.keys(endpoints).sort());
  });

  test('a route carries the limits of its contract', async () => {
    const { schema } = (await fetchPaths())['/api/orders'].post.requestBody.content['application/json'];
    expect(schema.properties.carCount).toMatchObject({ type: 'integer', minimum: 1, maximum: 20 });
  });
});

describe('metrics', () => {
  const fetchMetrics = (token: string) =>
    fetch(`${server.url}/metrics`, { headers: { authorization: `Bearer ${token}` } });

  test('requests are counted by route', async () => {
    await server.api.request('GET /config');
    expect(await (await fetchMetrics(METRICS_TOKEN)).text()).toContain(
      'kareta_http_request_duration_seconds_count{route="GET /config",status="200"} 1',
    );
  });

  test('they are hidden without the token', async () => {
    expect((await fetchMetrics('wrong')).status).toBe(404);
  });
});
