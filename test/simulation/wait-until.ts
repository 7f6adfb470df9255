import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

/** Resolves to false if `isMet` is still false at the timeout. */
export async function pollCondition(isMet: () => boolean | Promise<boolean>): Promise<boolean> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    if (performance.now() > deadline) return false;
    await sleep(POLL_INTERVAL_MS);
  }
  return true;
}

export async function waitUntil(description: string, isMet: () => boolean | Promise<boolean>): Promise<void> {
  if (!(await pollCondition(isMet)))
    throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
}
