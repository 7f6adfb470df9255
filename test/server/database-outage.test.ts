import { afterEach, expect, test } from 'vitest';
import { terminateConnections, withAdminClient } from '@/dev/server/local-postgres';
import { enqueueJob } from '@/server/jobs/job';
import { deleteFailedJobsJob, unlockAbandonedJobsJob } from '@/server/jobs/maintenance';
import { setUpServer } from './support/set-up-server';
import { createPassenger } from './support/users';

const server = setUpServer({ runsBackgroundWork: true });

const getHealthStatus = async () => (await fetch(`${server.url}/api/health`)).status;
const countJobs = async (jobKey: string) =>
  (await server.context.pool.query('SELECT 1 FROM graphile_worker.jobs WHERE key = $1', [jobKey])).rowCount;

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
