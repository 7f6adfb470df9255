import pg from 'pg';
import { createQueryBuilder, type Executor } from './connection';

export interface Transaction extends Executor {
  /** Registers a side effect that must not happen if the transaction rolls back. */
  afterCommit(callback: () => void): void;
}

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPTS = 3;

async function runAttempt<Result>(
  pool: pg.Pool,
  runStatements: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const commitCallbacks: (() => void)[] = [];
  const db = createQueryBuilder({
    connect: async () => ({ query: client.query.bind(client), release: () => undefined }),
    end: async () => undefined,
  });

  let result: Result;
  try {
    await client.query('BEGIN');
    result = await runStatements({ db, client, afterCommit: (callback) => commitCallbacks.push(callback) });
    await client.query('COMMIT');
  } catch (error) {
    await client.query('ROLLBACK').then(
      () => client.release(),
      // A connection that cannot roll back is destroyed instead of being reused.
      () => client.release(true),
    );
    throw error;
  }
  client.release();
  for (const callback of commitCallbacks) callback();
  return result;
}

/**
 * Runs `runStatements` in a READ COMMITTED transaction and retries it after a deadlock.
 * `runStatements` must query through `tx` only: waiting for a second pooled connection can exhaust the pool.
 */
export async function runTransaction<Result>(
  context: { pool: pg.Pool },
  runStatements: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await runAttempt(context.pool, runStatements);
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
