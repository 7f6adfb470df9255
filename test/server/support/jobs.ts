import { runOnce } from 'graphile-worker';
import type { ServerContext } from '@/server/context';
import { createWorkerOptions } from '@/server/jobs/worker';

// The queue compares run_at with the database clock, so jobs that are due by the test clock are moved to it.
const RESCHEDULE_DUE_JOBS_SQL = `
  SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at => least(run_at, now() - ($1 - run_at)))
  FROM graphile_worker.jobs
  WHERE run_at <= $1 AND locked_at IS NULL AND (attempts = 0 OR $2) AND task_identifier = ANY($3)`;

/**
 * Runs the jobs that are due by `context.now()`, and the due jobs that they enqueue, with the real worker.
 * A failed job is retried by a later call, never by the same one. Returns the jobs in error.
 */
export async function runDueJobs(context: ServerContext): Promise<{ name: string; error: string }[]> {
  const options = {
    ...createWorkerOptions(context),
    connectionString: context.config.databaseUrl,
    concurrency: 1,
  };
  const jobNames = Object.keys(options.taskList ?? {});
  const rescheduleDueJobs = async (includesRetries: boolean) =>
    (await context.client.query(RESCHEDULE_DUE_JOBS_SQL, [context.now(), includesRetries, jobNames]))
      .rowCount;

  await rescheduleDueJobs(true);
  do await runOnce({ ...options });
  while (await rescheduleDueJobs(false));

  const { rows } = await context.client.query(
    'SELECT task_identifier AS name, last_error AS error FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
  );
  return rows;
}
