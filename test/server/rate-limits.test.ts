import { describe, expect, test } from 'vitest';
import { getClientAddress } from '@/server/http/client-address';
import { setUpServer } from './support/set-up-server';
import { connectSocket } from './support/sockets';
import { createPassenger, generatePhone } from './support/users';

describe('behind one proxy', () => {
  const server = setUpServer({
    settings: {
      TRUSTED_PROXY_COUNT: '1',
      RATE_LIMIT_PER_USER: '3',
      RATE_LIMIT_PER_ADDRESS: '4',
      CODE_LIMIT_PER_ADDRESS: '2',
    },
  });
  const fetchFrom = (address: string, path: string, init?: RequestInit) =>
    fetch(`${server.url}/api${path}`, { ...init, headers: { 'x-forwarded-for': address } });

  test('a user over the limit does not affect another user', async () => {
    const [busyPassenger, otherPassenger] = [await createPassenger(server), await createPassenger(server)];
    for (let count = 0; count < 3; count++) await busyPassenger.api.request('GET /me');
    expect((await busyPassenger.api.requestError('GET /me')).status).toBe(429);
    expect((await otherPassenger.api.request('GET /me')).id).toBe(otherPassenger.id);
  });

  test('a socket handshake over the limit is refused', async () => {
    const passenger = await createPassenger(server);
    for (let count = 0; count < 3; count++) (await connectSocket(server, passenger)).socket.close();
    await expect(connectSocket(server, passenger)).rejects.toThrow('rate_limited');
  });

  test('an address over the limit is told when to retry', async () => {
    for (let count = 0; count < 4; count++) await fetchFrom('192.0.2.1', '/config');
    const response = await fetchFrom('192.0.2.1', '/config');
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('codes are limited per address across phones', async () => {
    const statuses = [];
    for (const address of ['192.0.2.2', '192.0.2.2', '192.0.2.2', '192.0.2.3']) {
      const body = JSON.stringify({ phone: generatePhone() });
      statuses.push((await fetchFrom(address, '/sessions/code', { method: 'POST', body })).status);
    }
    expect(statuses).toEqual([200, 200, 429, 200]);
  });
});

test.each([
  ['ignores the header when no proxy is trusted', '192.0.2.1', 0, '127.0.0.1'],
  ['ignores entries that the client prepended', '198.51.100.9, 192.0.2.1', 1, '192.0.2.1'],
  ['skips the entry of an inner proxy', '192.0.2.1, 198.51.100.9', 2, '192.0.2.1'],
  ['ignores an entry that is not an address', 'unknown', 1, '127.0.0.1'],
  ['groups IPv6 addresses by /64', '2001:db8::7', 1, '2001:0db8:0000:0000'],
])('the client address %s', (_name, header, trustedProxyCount, expectedAddress) => {
  const request = { headers: { 'x-forwarded-for': header }, socket: { remoteAddress: '::ffff:127.0.0.1' } };
  expect(getClientAddress(request as never, trustedProxyCount)).toBe(expectedAddress);
});
