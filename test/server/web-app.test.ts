import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { setUpServer } from './support/set-up-server';

const INDEX_HTML = '<!doctype html><title>Kareta</title>';
const SCRIPT = 'console.log("app")';
const SCRIPT_NAME = `entry-${'a1'.repeat(16)}.js`;

const webDirectory = mkdtempSync(path.join(tmpdir(), 'kareta-web-'));
writeFileSync(path.join(webDirectory, 'index.html'), INDEX_HTML);
writeFileSync(path.join(webDirectory, SCRIPT_NAME), SCRIPT);
writeFileSync(path.join(webDirectory, `${SCRIPT_NAME}.gz`), gzipSync(SCRIPT));
afterAll(() => rmSync(webDirectory, { recursive: true }));

const server = setUpServer({ webDirectory });

test.each(['/', '/dispatch/fleet'])(
  '%s serves the app shell, which is always revalidated',
  async (pagePath) => {
    const response = await fetch(server.url + pagePath);
    expect([response.status, await response.text()]).toEqual([200, INDEX_HTML]);
    expect(response.headers.get('cache-control')).toBe('no-cache');
  },
);

test('a script with a content hash is compressed and cached for a year', async () => {
  const response = await fetch(`${server.url}/${SCRIPT_NAME}`);
  expect(await response.text()).toBe(SCRIPT);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test('a missing script answers an uncached 404 instead of the app shell', async () => {
  const response = await fetch(`${server.url}/old-${SCRIPT_NAME}`);
  expect([response.status, response.headers.get('cache-control')]).toEqual([404, 'no-store']);
});

test('pages carry security headers', async () => {
  expect(Object.fromEntries((await fetch(server.url)).headers)).toMatchObject({
    'content-security-policy': expect.stringContaining("script-src 'self';"),
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
  });
});

test('an encoded parent directory is not resolved', async () => {
  const response = await fetch(`${server.url}/..%2f${path.basename(webDirectory)}%2findex.html`);
  expect(response.status).toBe(404);
});
