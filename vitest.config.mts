import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// Each worker may hold about 20 of PostgreSQL's default 100 connections.
const MAX_WORKERS = 4;

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    maxWorkers: Math.min(MAX_WORKERS, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
    projects: [
      { extends: true, test: { name: 'core', include: ['test/{domain,server}/**/*.test.ts'] } },
      // These need programs beyond Node and PostgreSQL, which .ci/run installs.
      { extends: true, test: { name: 'engines', include: ['test/engines/**/*.test.ts'] } },
    ],
  },
});
