import type { ServerContext } from '@/server/context';
import type { Executor } from '@/server/db/connection';

const DEFAULT_MAX_ATTEMPTS = 10;

/** Durable background work. A job runs at least once, so `run` must be idempotent. */
export interface Job<Payload = unknown> {
  /** Letters, digits, `_` and `-`. */
  name: string;
  maxAttempts?: number;
  /** Runs after every other due job, so that a backlog at a slow gateway delays nothing else. */
  isLowPriority?: boolean;
  /** Five crontab fields, in UTC. One server runs each occurrence. */
  cron?: string;
  run(context: ServerContext, payload: Payload): Promise<unknown>;
}

interface EnqueueOptions {
  runAt?: Date | string;
  /** A pending job with the same key is replaced. */
  jobKey?: string;
}

/** Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob<Payload>(
  { client }: Pick<Executor, 'client'>,
  job: Job<Payload>,
  payload: Payload,
  { runAt, jobKey }: EnqueueOptions = {},
): Promise<void> {
  await client.query({
    name: 'enqueue-job',
    text: 'SELECT 1 FROM graphile_worker.add_job($1, $2::json, run_at => $3, max_attempts => $4, job_key => $5, priority => $6)',
    values: [
      job.name,
      JSON.stringify(payload ?? {}),
      runAt,
      job.maxAttempts ?? DEFAULT_MAX_ATTEMPTS,
      jobKey,
      job.isLowPriority ? 1 : 0,
    ],
  });
}
