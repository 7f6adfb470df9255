import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import pg from 'pg';
import type { ServerContext } from '@/server/context';
import { createPool } from '@/server/db/connection';
import { jobList } from '@/server/job-list';

const CONCURRENCY = 4;
const RESTART_DELAY_MS = 2000;

export function createWorkerOptions(context: ServerContext): RunnerOptions {
  const logger = context.logger.child({ component: 'jobs' });
  return {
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

/** Resolves when `runner` will run no more jobs, including two cases that leave `runner.promise` pending. */
function waitForRunnerEnd({ promise, events }: Runner): Promise<unknown> {
  return new Promise((resolve) => {
    promise.then(resolve, resolve);
    // The shutdown never completes if the results of several jobs could not be saved.
    events.once('pool:gracefulShutdown', ({ message }) => resolve(message));
    // If the first poll fails, the runner caches the error and repeats it on every later poll.
    const handlePollError = ({ error }: { error: unknown }) => resolve(error);
    events.once('worker:getJob:error', handlePollError);
    events.once('worker:getJob:empty', () => events.off('worker:getJob:error', handlePollError));
  });
}

/** Runs queued and cron jobs until the returned function is called. */
export async function startJobWorker(context: ServerContext): Promise<() => Promise<void>> {
  const parsedCronItems = parseCronItems(
    jobList.flatMap(({ name, cron, maxAttempts = 3 }) =>
      cron ? [{ task: name, match: cron, options: { maxAttempts, backfillPeriod: 0 } }] : [],
    ),
  );
  // A runner that stops removes the error listeners of its own pool, so a dying connection would crash the process.
  const pgPool = createPool(
    { connectionString: context.config.databaseUrl, max: CONCURRENCY, types: pg.types },
    (error) => context.logger.warn({ err: error }, 'Job queue connection lost'),
  );
  let runner: Runner | null = null;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleRestart(error: unknown): void {
    if (isStopped) return;
    // `stop` rejects if the runner has stopped already.
    runner?.stop().catch(() => undefined);
    runner = null;
    context.logger.warn({ err: error }, 'Job worker stopped and will restart');
    restartTimer = setTimeout(() => (pendingStart = startRunner().catch(scheduleRestart)), RESTART_DELAY_MS);
  }

  async function startRunner(): Promise<void> {
    runner = await run({ ...createWorkerOptions(context), pgPool, parsedCronItems });
    void waitForRunnerEnd(runner).then(scheduleRestart);
  }

  let pendingStart = startRunner();
  await pendingStart;

  return async () => {
    isStopped = true;
    clearTimeout(restartTimer);
    await pendingStart;
    await runner?.stop();
    await pgPool.end();
  };
}
