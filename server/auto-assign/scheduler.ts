import type { ServerContext } from '@/server/context';
import { runAutoAssignRound } from './run-round';

export const ROUND_INTERVAL_MS = 5000;

/** Returns a function that stops the scheduler once the current round has finished. */
export function startAutoAssign(context: ServerContext, intervalMs = ROUND_INTERVAL_MS): () => Promise<void> {
  let currentRound: Promise<void> | undefined;
  const timer = setInterval(() => {
    currentRound ??= runAutoAssignRound(context)
      .catch((error: unknown) => context.logger.error({ err: error }, 'Auto-assign round failed'))
      .finally(() => (currentRound = undefined));
  }, intervalMs);

  return async () => {
    clearInterval(timer);
    await currentRound;
  };
}
