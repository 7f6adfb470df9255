// Usage: node scripts/check-bundles.mjs <directory>...
// Fails if the source maps under a directory show that development or test code was bundled.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const TOOLING_SOURCE = /^(dev|test|bench|scripts)\//;

function listBundledSources(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources)
    .map((source) => source.replace(`${process.cwd()}/`, '').replace(/^(\.\.\/|\/)+/, ''));
}

for (const directory of process.argv.slice(2)) {
  const sources = listBundledSources(directory);
  // Every bundle contains domain code, so its absence means that the maps were not understood.
  if (!sources.some((source) => source.startsWith('domain/')))
    throw new Error(`No project sources found in ${directory}`);
  const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
  if (toolingSources.length > 0) throw new Error(`${directory} contains ${toolingSources.join(', ')}`);
  console.log(`${directory}: ${sources.length} modules, none from dev/ or test/`);
}
