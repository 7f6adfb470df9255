import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { BrowserContext } from '@playwright/test';

const EXPORT_DIRECTORY = 'dist/web';
const BUNDLE_URL_PATTERN = /(?<=<script src=")[^"]+/;

/** The address of a running `expo start`. With it, tests need no export. */
const bundlerUrl = process.env.E2E_BUNDLER_URL;

async function fetchFromBundler(path: string): Promise<string> {
  const response = await fetch(bundlerUrl + path, { headers: { accept: 'text/html,*/*' } });
  const text = await response.text();
  if (!response.ok)
    throw new Error(`The bundler answered ${path} with status ${response.status}: ${text.slice(0, 1500)}`);
  return text;
}

/** Runs `callback` with a directory that holds the web app: the export, or a snapshot of the bundler's output. */
export async function withWebDirectory(callback: (directory: string) => Promise<void>): Promise<void> {
  if (!bundlerUrl) {
    if (!existsSync(EXPORT_DIRECTORY))
      throw new Error(`${EXPORT_DIRECTORY} is missing: run "npm run build" or set E2E_BUNDLER_URL`);
    return callback(EXPORT_DIRECTORY);
  }
  const html = await fetchFromBundler('/');
  const bundle = await fetchFromBundler(html.match(BUNDLE_URL_PATTERN)![0]);
  const directory = await mkdtemp(join(tmpdir(), 'kareta-web-'));
  await writeFile(join(directory, 'bundle.js'), bundle);
  await writeFile(join(directory, 'index.html'), html.replace(BUNDLE_URL_PATTERN, '/bundle.js?platform=web'));
  await callback(directory).finally(() => rm(directory, { recursive: true }));
}

/** Forwards asset requests to the bundler and leaves the hot reload sockets unanswered. */
export async function routeBundlerRequests(context: BrowserContext): Promise<void> {
  if (!bundlerUrl) return;
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  await context.route(/:\d+\/(assets\b|favicon)/, async (route) => {
    const { pathname, search } = new URL(route.request().url());
    const response = await fetch(bundlerUrl + pathname + search);
    await route.fulfill({ status: response.status, body: Buffer.from(await response.arrayBuffer()) });
  });
}
