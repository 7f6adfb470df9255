import { setTimeout as sleep } from 'node:timers/promises';
import { SIMULATED_DRIVERS, TEST_LOGINS, type DemoDriver } from '@/dev/demo/people';
import { openDevSession } from '@/dev/server/dev-sessions';
import { hasErrorCode } from '@/lib/api-error';
import type { RunningServer } from '@/server/server';
import { connectSimulatedDriver } from './simulated-driver';

const TICK_INTERVAL_MS = 2000;
const AUTO_ASSIGN_DELAY_SECONDS = 15;

async function runShift(server: RunningServer, demoDriver: DemoDriver, signal: AbortSignal): Promise<void> {
  function logFailure(error: unknown): void {
    // A dispatcher may block a simulated driver.
    if (hasErrorCode(error, 'unauthorized')) return;
    server.context.logger.warn({ err: error, driver: demoDriver.name }, 'Simulated driver failed');
  }

  try {
    const session = await openDevSession(server, demoDriver.phone);
    const driver = await connectSimulatedDriver(session, demoDriver.startPosition, server.context.now);
    while (!signal.aborted) {
      await driver.runTick().catch(logFailure);
      await sleep(TICK_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
    }
    await driver.endShift();
  } catch (error) {
    logFailure(error);
  }
}

function startShift(server: RunningServer, demoDriver: DemoDriver): () => Promise<void> {
  const controller = new AbortController();
  const shift = runShift(server, demoDriver, controller.signal);
  return () => {
    controller.abort();
    return shift;
  };
}

/** With the simulation on, a ride needs nobody but the passenger. With it off, the test logins do everything. */
async function configureDispatch(server: RunningServer, isSimulated: boolean): Promise<void> {
  const dispatcher = await openDevSession(server, TEST_LOGINS.dispatcher.phone);
  await dispatcher.api.request('PUT /dispatch/auto-assign', {
    body: { enabled: isSimulated, delaySeconds: AUTO_ASSIGN_DELAY_SECONDS },
  });
  const testDriver = await openDevSession(server, TEST_LOGINS.driver.phone);
  await testDriver.api.request('PUT /driver/shift', { body: { isOnShift: !isSimulated } });
}

export function createSimulatedFleet() {
  let shiftStops: (() => Promise<void>)[] = [];
  let lastChange = Promise.resolve();
  const isRunning = () => shiftStops.length > 0;

  async function applyChange(server: RunningServer, shouldRun: boolean): Promise<void> {
    if (shouldRun === isRunning()) return;
    await Promise.all(shiftStops.map((stopShift) => stopShift()));
    shiftStops = shouldRun ? SIMULATED_DRIVERS.map((driver) => startShift(server, driver)) : [];
    await configureDispatch(server, shouldRun).catch((error: unknown) =>
      server.context.logger.warn({ err: error }, 'Dispatch was not configured for the simulation'),
    );
  }

  return {
    isRunning,
    setRunning: (server: RunningServer, shouldRun: boolean) =>
      (lastChange = lastChange.then(() => applyChange(server, shouldRun))),
  };
}
