import type pg from 'pg';

/** The column by which the expected rows of each table are looked up. */
const KEY_COLUMNS = {
  orders: 'note',
  order_events: 'order_id',
  messages: 'trip_id',
  route_requests: 'profile_id',
  route_rides: 'route_request_id',
};
type TableName = keyof typeof KEY_COLUMNS;

export interface Violation {
  name: string;
  detail: string;
}

export type Ledger = ReturnType<typeof createLedger>;

/** Records what the clients were told, to compare with the database at the end. */
export function createLedger() {
  const acknowledgedRows: { table: TableName; row: object }[] = [];
  const violations: Violation[] = [];
  const outcomeCounts: Record<string, number> = {};
  let contestedOperationCount = 0;

  function addViolation(name: string, detail: string): void {
    if (!violations.some((other) => other.name === name && other.detail === detail))
      violations.push({ name, detail });
  }

  return {
    addViolation,
    countOutcome: (outcome: string) => void (outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1),
    /** Exactly one row of `table` must contain the values in `row`. */
    expectRow: (table: TableName, row: object) => void acknowledgedRows.push({ table, row }),

    /** Awaits operations that were started together on the same order, driver, nanny, company or route. */
    async raceOperations<Operations extends Promise<unknown>[]>(...operations: Operations) {
      const results = await Promise.all(operations);
      if (operations.length > 1) contestedOperationCount += operations.length;
      return results;
    },

    async checkAcknowledgedRows(pool: pg.Pool): Promise<void> {
      for (const [table, key] of Object.entries(KEY_COLUMNS)) {
        const expectedRows = acknowledgedRows.filter((entry) => entry.table === table).map(({ row }) => row);
        const { rows } = await pool.query(
          `SELECT expected, count(stored.${key})
           FROM (SELECT DISTINCT jsonb_array_elements($1) AS expected) ledger
           LEFT JOIN ${table} stored ON stored.${key}::text = expected ->> '${key}' AND to_jsonb(stored) @> expected
           GROUP BY expected HAVING count(stored.${key}) <> 1`,
          [JSON.stringify(expectedRows)],
        );
        for (const row of rows) addViolation(`lost or duplicated row in ${table}`, JSON.stringify(row));
      }
    },

    getReport: () => ({ violations, outcomeCounts, contestedOperationCount }),
  };
}
