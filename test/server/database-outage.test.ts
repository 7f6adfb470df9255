import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { terminateConnections, withAdminClient } from '@/dev/server/local-postgres';
import { enqueueJob } from '@/server/jobs/job';
import { deleteFailedJobsJob, unlockAbandonedJobsJob } from '@/server/jobs/maintenance';
import { startJobWorker } from '@/server/jobs/worker';
import { createLogger } from '@/server/logger';
import { setUpServer } from './support/set-up-server';
import { startTestServer } from './support/test-server';
import { createPassenger } from './support/users';

const server = setUpServer({ runsBackgroundWork: true });

const getHealthStatus = async () => (await fetch(`${server.url}/api/health`)).status;
const countJobs = async (jobKey: string, { pool } = server.context) =>
  (await pool.query('SELECT 1 FROM graphile_worker.jobs WHERE key = $1', [jobKey])).rowCount;

function startOutage() {
  return withAdminClient(async (client) => {
    await client.query(`ALTER DATABASE ${server.database.name} ALLOW_CONNECTIONS false`);
    await terminateConnections(client, server.database.name);
  });
}

async function endOutage() {
  await withAdminClient((client) =>
    client.query(`ALTER DATABASE ${server.database.name} ALLOW_CONNECTIONS true`),
  );
  await expect.poll(getHealthStatus).toBe(200);
}

afterEach(endOutage);

test('requests answer 503 while the database is down', async () => {
  const passenger = await createPassenger(server);
  await startOutage();
  await expect.poll(getHealthStatus).toBe(503);
  expect(await passenger.api.requestError('GET /orders')).toMatchObject({
    status: 503,
    code: 'service_unavailable',
  });
});

test('jobs run again after an outage', async () => {
  await startOutage();
  await expect.poll(getHealthStatus).toBe(503);
  await endOutage();
  await enqueueJob(server.context, deleteFailedJobsJob, {}, { jobKey: 'after-outage' });
  await expect.poll(() => countJobs('after-outage')).toBe(0);
});

test('a job that a crashed server left locked is run by another server', async () => {
  await enqueueJob(
    server.context,
    deleteFailedJobsJob,
    {},
    { jobKey: 'abandoned', runAt: server.clock.getInstantAfter({ days: 1 }) },
  );
  await server.context.pool.query(`
    UPDATE graphile_worker._private_jobs
    SET run_at = now(), locked_at = now() - interval '3 minutes', locked_by = 'crashed-server' WHERE key = 'abandoned'`);
  await unlockAbandonedJobsJob.run(server.context, {});
  await expect.poll(() => countJobs('abandoned')).toBe(0);
});

test('a connection error after the job runner has stopped is not an uncaught exception', async () => {
  const connect = vi.spyOn(pg.Pool.prototype, 'connect');
  const stopWorker = await startJobWorker(server.context);
  await stopWorker();
  const pools = [...new Set(connect.mock.contexts)];
  connect.mockRestore();
  expect(pools.map((pool) => pool.emit('error', new Error('Connection terminated')))).toContain(true);
});

test('jobs run again after the results of several jobs could not be saved', async () => {
  // Different durations put each result in its own failing statement.
  const run = vi
    .spyOn(deleteFailedJobsJob, 'run')
    .mockImplementation((_context, { durationMs = 0 }) => sleep(durationMs));
  onTestFinished(() => run.mockRestore());
  await server.context.pool.query(`
    CREATE TABLE undeletable_jobs (id bigint REFERENCES graphile_worker._private_jobs);
    INSERT INTO undeletable_jobs
    SELECT (graphile_worker.add_job('${deleteFailedJobsJob.name}', json_build_object('durationMs', duration))).id
    FROM generate_series(300, 750, 150) duration`);
  await expect.poll(() => run.mock.settledResults.at(-1)?.type).toBe('fulfilled');

  await enqueueJob(server.context, deleteFailedJobsJob, {}, { jobKey: 'after-unsaved-results' });
  await expect.poll(() => countJobs('after-unsaved-results')).toBe(0);
});

test("jobs run after the worker's first poll has failed", async () => {
  const { context, stop } = await startTestServer();
  onTestFinished(stop);
  const renameTaskTable = (from, to) =>
    context.pool.query(`ALTER TABLE graphile_worker.${from} RENAME TO ${to}`);
  const logLines = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  await renameTaskTable('_private_tasks', 'unavailable');
  onTestFinished(await startJobWorker({ ...context, logger }));
  await expect.poll(() => logLines.join()).toContain('_private_tasks');
  await renameTaskTable('unavailable', '_private_tasks');

  await enqueueJob(context, deleteFailedJobsJob, {}, { jobKey: 'after-failed-poll' });
  await expect.poll(() => countJobs('after-failed-poll', context)).toBe(0);
});
