import { createRandom, type Random } from '@/bench/support/random';
import {
  runCompanyRush,
  runDoubleBooking,
  runDriverBlocking,
  runRegularRoute,
  runReminders,
} from './booking-scenarios';
import { createEnvironment } from './environment';
import { FAULTS } from './faults';
import { checkAllInvariants } from './invariants';
import { drainJobQueue } from './job-queue';
import { createPopulation, type Simulation } from './population';
import { runRide } from './ride-scenario';
import { waitUntil } from './wait-until';

interface SimulationOptions {
  /** Fixes every choice that the simulated people make. Which request wins a race still varies. */
  seed: number;
  /** Node's arguments for starting one server. By default it runs from source. */
  serverArguments?: string[];
  /** The run continues past this many contested operations until the last fault has ended. */
  minOperationCount: number;
  /** How many times each fault occurs. */
  faultRoundCount: number;
  /** Runs before the servers start. */
  setupSql?: string;
}

type Scenario = (simulation: Simulation, random: Random) => Promise<void>;

const CONCURRENT_SCENARIO_COUNT = 10;
const MAX_SCENARIO_COUNT = 10_000;
const RECOVERY_OPERATION_COUNT = 100;
const WORKLOAD_TIMEOUT_MS = 8 * 60_000;

/** Shows that the invariants had something to check. */
const ROW_COUNTS_SQL = `SELECT
  (SELECT count(*)::integer FROM orders) AS orders,
  (SELECT count(*)::integer FROM trips WHERE state = 'done') AS receipts,
  (SELECT count(*)::integer FROM messages) AS messages,
  (SELECT count(*)::integer FROM notices WHERE kind = 'reminder') AS reminders,
  (SELECT count(route_request_id)::integer FROM orders) AS "regularRides"`;

const BOOKING_SCENARIOS: Scenario[] = [
  (simulation) => runDoubleBooking(simulation, 'driver'),
  (simulation) => runDoubleBooking(simulation, 'nanny'),
  runCompanyRush,
  runReminders,
  runRegularRoute,
  runDriverBlocking,
];
const SCENARIO_CYCLE = BOOKING_SCENARIOS.flatMap((scenario) => [scenario, runRide, runRide]);

async function runWorkload(
  simulation: Simulation,
  { seed, minOperationCount, faultRoundCount }: SimulationOptions,
) {
  const faults = Array.from({ length: faultRoundCount }, () => Object.values(FAULTS)).flat();
  const deadline = performance.now() + WORKLOAD_TIMEOUT_MS;
  let scenarioCount = 0;
  let isFinished = false;

  function waitForOperations(count: number): Promise<void> {
    return waitUntil(`${count} operations have run`, () => {
      simulation.signal.throwIfAborted();
      return simulation.ledger.getReport().contestedOperationCount >= count;
    });
  }

  async function injectFaults(): Promise<void> {
    for (const [index, injectFault] of faults.entries()) {
      await waitForOperations(Math.round((minOperationCount * (index + 1)) / (faults.length + 1)));
      await injectFault(simulation);
      // The next fault must hit clients that have recovered from this one.
      await waitForOperations(
        simulation.ledger.getReport().contestedOperationCount + RECOVERY_OPERATION_COUNT,
      );
    }
    await waitForOperations(minOperationCount);
    isFinished = true;
  }

  async function runScenarios(): Promise<void> {
    while (!isFinished && !simulation.signal.aborted) {
      const index = scenarioCount++;
      if (index >= MAX_SCENARIO_COUNT || performance.now() > deadline)
        throw new Error(`The workload is unfinished after ${index} scenarios`);
      await SCENARIO_CYCLE[index % SCENARIO_CYCLE.length]?.(
        simulation,
        createRandom(seed * MAX_SCENARIO_COUNT + index),
      );
    }
  }

  await Promise.all([injectFaults(), ...Array.from({ length: CONCURRENT_SCENARIO_COUNT }, runScenarios)]);
}

/** Runs a busy day on two server processes and a new database, and reports every broken invariant. */
export async function runSimulation(options: SimulationOptions) {
  const environment = await createEnvironment(options.serverArguments);
  const { cluster, ledger, pool } = environment;
  try {
    if (options.setupSql) await pool.query(options.setupSql);
    await Promise.all([cluster.startServer(), cluster.startServer()]);
    const simulation = { ...environment, ...(await createPopulation(environment)) };
    await runWorkload(simulation, options);

    const endedAt = new Date();
    await drainJobQueue(pool);
    await Promise.all(
      [...simulation.dispatchers, ...simulation.drivers].map((view) => view.verifyAndClose()),
    );
    await checkAllInvariants(environment, endedAt);
    const {
      rows: [rowCounts],
    } = await pool.query<Record<string, number>>(ROW_COUNTS_SQL);
    return { ...ledger.getReport(), rowCounts };
  } finally {
    await environment.stop();
  }
}
