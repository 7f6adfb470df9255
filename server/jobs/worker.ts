import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import type { ServerContext } from '@/server/context';
import { jobList } from '@/server/job-list';

const CONCURRENCY = 4;
const RESTART_DELAY_MS = 2000;

export function createWorkerOptions(context: ServerContext): RunnerOptions {
  const logger = context.logger.child({ component: 'jobs' });
  return {
    connectionString: context.config.databaseUrl,
    maxPoolSize: CONCURRENCY,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    // The metadata argument is dropped because it holds the job's payload.
    logger: new WorkerLogger(() => (level, message) => {
      logger[['error', 'warning'].includes(level) ? 'warn' : 'debug'](message);
    }),
    taskList: Object.fromEntries(
      jobList.map((job) => [job.name, async (payload: unknown) => void (await job.run(context, payload))]),
    ),
    // Unbatched, a connection lost while a job's result is being saved is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

/** Runs queued and cron jobs until the returned function is called. */
export async function startJobWorker(context: ServerContext): Promise<() => Promise<void>> {
  const parsedCronItems = parseCronItems(
    jobList.flatMap(({ name, cron, maxAttempts = 3 }) =>
      cron ? [{ task: name, match: cron, options: { maxAttempts, backfillPeriod: 0 } }] : [],
    ),
  );
  let runner: Runner | null = null;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  /** The runner shuts itself down after a long database outage. */
  function scheduleRestart(error: unknown): void {
    runner = null;
    if (isStopped) return;
    context.logger.warn({ err: error }, 'Job worker stopped and will restart');
    restartTimer = setTimeout(() => (pendingStart = startRunner().catch(scheduleRestart)), RESTART_DELAY_MS);
  }

  async function startRunner(): Promise<void> {
    runner = await run({ ...createWorkerOptions(context), parsedCronItems });
    void runner.promise.then(scheduleRestart, scheduleRestart);
  }

  let pendingStart = startRunner();
  await pendingStart;

  return async () => {
    isStopped = true;
    clearTimeout(restartTimer);
    await pendingStart;
    await runner?.stop();
  };
}
