import type { Logger } from 'pino';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** On SIGINT or SIGTERM, calls `stop` and exits when it finishes or times out. */
export function stopOnSignal(logger: Logger, stop: () => Promise<void>): void {
  let isStopping = false;

  function exitWithError(error: unknown): never {
    logger.error({ err: error }, 'Shutdown failed');
    process.exit(1);
  }

  function handleSignal(signal: NodeJS.Signals): void {
    // Ctrl+C arrives twice: from the terminal, and forwarded by npm.
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, 'Shutting down');
    setTimeout(exitWithError, SHUTDOWN_TIMEOUT_MS, new Error(`Timed out after ${SHUTDOWN_TIMEOUT_MS} ms`));
    stop().then(() => process.exit(0), exitWithError);
  }

  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
}
