import { beforeAll, describe, expect, test } from 'vitest';
import { runSimulation } from '@/test/simulation/run-simulation';

const TIMEOUT_MS = 300_000;

describe('a busy day with every fault', () => {
  let report;
  beforeAll(async () => {
    report = await runSimulation({ seed: 1, minOperationCount: 600, faultRoundCount: 1 });
  }, TIMEOUT_MS);

  test('breaks no invariant', () => {
    expect(report.violations).toEqual([]);
  });

  test.each(['orders', 'receipts', 'messages', 'reminders', 'regularRides'])(
    'produces %s to check',
    (name) => {
      expect(report.rowCounts[name]).toBeGreaterThan(0);
    },
  );

  test.each(['network', 'driver_busy', 'nanny_busy', 'driver_has_active_trip', 'corporate_limit_exceeded'])(
    'makes some requests fail with %s',
    (code) => {
      expect(report.outcomeCounts[code]).toBeGreaterThan(0);
    },
  );
});

describe('the same day with guards removed from the schema', () => {
  const GUARD_REMOVALS = {
    'lost or duplicated row in messages':
      'ALTER TABLE messages DROP CONSTRAINT messages_sender_id_trip_id_client_id_key',
    'lost or duplicated row in orders':
      'ALTER TABLE orders DROP CONSTRAINT orders_idempotency_key, ADD CONSTRAINT orders_idempotency_key UNIQUE (id)',
    'two active trips': 'DROP INDEX trips_one_active_per_driver',
  };
  let report;
  beforeAll(async () => {
    const setupSql = Object.values(GUARD_REMOVALS).join(';');
    report = await runSimulation({ seed: 1, minOperationCount: 1, faultRoundCount: 0, setupSql });
  }, TIMEOUT_MS);

  test.each(Object.keys(GUARD_REMOVALS))('reports: %s', (name) => {
    expect(report.violations.map((violation) => violation.name)).toContain(name);
  });
});
