// Usage: node scripts/build.mjs [server] [web]. Without arguments, it builds both.
import { execFileSync } from 'node:child_process';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';

const SERVER_DIRECTORY = 'dist/server';
const WEB_DIRECTORY = 'dist/web';
const COMPRESSIBLE_FILE = /\.(js|css|html|json|svg|ttf|ico)$/;

async function buildServer() {
  await rm(SERVER_DIRECTORY, { recursive: true, force: true });
  await build({
    entryPoints: {
      main: 'server/main.ts',
      'add-dispatcher': 'server/commands/add-dispatcher.ts',
      'import-places': 'server/commands/import-places.ts',
    },
    outdir: SERVER_DIRECTORY,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'esm',
    charset: 'utf8',
    sourcemap: true,
    logLevel: 'info',
  });
}

async function precompressFile(filePath) {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
}

async function buildWebApp() {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expoCli, 'export', '--platform', 'web', '--output-dir', WEB_DIRECTORY], {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, NODE_ENV: 'production' },
  });
  const fileNames = await readdir(WEB_DIRECTORY, { recursive: true });
  const compressibleNames = fileNames.filter((name) => COMPRESSIBLE_FILE.test(name));
  await Promise.all(compressibleNames.map((name) => precompressFile(path.join(WEB_DIRECTORY, name))));
}

const targets = process.argv.length > 2 ? process.argv.slice(2) : ['server', 'web'];
if (targets.includes('server')) await buildServer();
if (targets.includes('web')) await buildWebApp();
