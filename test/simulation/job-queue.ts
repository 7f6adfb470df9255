import type pg from 'pg';
import { unlockAbandonedJobsJob } from '@/server/jobs/maintenance';
import { regularRidesJob } from '@/server/regular-routes/jobs';
import { waitUntil } from './wait-until';

// These two statements skip waits of minutes: the retry backoff, and the expiry of a crashed server's locks.
const SKIP_BACKOFF_SQL = `
  UPDATE graphile_worker._private_jobs SET run_at = now() WHERE attempts > 0 AND locked_at IS NULL AND run_at > now()`;
const EXPIRE_LOCKS_SQL = `
  UPDATE graphile_worker._private_jobs SET locked_at = now() - interval '10 minutes'
  WHERE locked_at BETWEEN now() - interval '9 minutes' AND now() - interval '4 seconds'`;

const DUE_JOBS_SQL = `
  SELECT FROM graphile_worker.jobs WHERE (run_at <= $1 OR attempts > 0) AND attempts < max_attempts`;

export async function triggerCronJob(pool: pg.Pool, job: { name: string }): Promise<void> {
  await pool.query('SELECT graphile_worker.add_job($1)', [job.name]);
}

async function waitForDueJobs(pool: pg.Pool): Promise<void> {
  const dueBy = new Date();
  await waitUntil('the due jobs have run', async () => {
    await pool.query(SKIP_BACKOFF_SQL);
    if ((await pool.query(EXPIRE_LOCKS_SQL)).rowCount) await triggerCronJob(pool, unlockAbandonedJobsJob);
    return (await pool.query(DUE_JOBS_SQL, [dueBy])).rowCount === 0;
  });
}

/** Waits until the servers have run every job that is due now, and the SMS jobs that those enqueue. */
export async function drainJobQueue(pool: pg.Pool): Promise<void> {
  await triggerCronJob(pool, regularRidesJob);
  await waitForDueJobs(pool);
  await waitForDueJobs(pool);
}
