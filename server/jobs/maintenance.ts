import type { Job } from './job';

/** graphile-worker keeps the jobs of a crashed server locked for four hours, which is too late for a reminder. */
export const unlockAbandonedJobsJob: Job = {
  name: 'unlock-abandoned-jobs',
  cron: '* * * * *',
  run: ({ client }) =>
    client.query(`
      SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
      FROM graphile_worker.jobs WHERE locked_at < now() - interval '2 minutes'`),
};

export const deleteFailedJobsJob: Job = {
  name: 'delete-failed-jobs',
  cron: '43 0 * * *',
  run: ({ client }) =>
    client.query(`
      SELECT 1 FROM graphile_worker.complete_jobs(ARRAY(
        SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND run_at < now() - interval '7 days'
      ))`),
};
