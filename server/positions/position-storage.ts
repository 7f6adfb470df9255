import type { ServerContext } from '@/server/context';
import { POSITION_TOPIC } from '@/server/realtime/topics';
import type { TrackedDriver } from './position-store';

const WRITE_INTERVAL_MS = 1000;

// Sorting gives every server the same lock order.
const UPSERT_POSITIONS = `
  INSERT INTO driver_positions AS stored (driver_id, trip_id, lat, lng, heading, position_at, recorded_at_ms)
  SELECT * FROM json_to_recordset($1) AS batch ("driverId" uuid, "tripId" uuid, lat float8, lng float8,
    heading float8, "positionAt" timestamptz, "recordedAtMs" bigint)
  ORDER BY "driverId"
  ON CONFLICT (driver_id) DO UPDATE
  SET trip_id = excluded.trip_id, lat = excluded.lat, lng = excluded.lng, heading = excluded.heading,
    position_at = excluded.position_at, recorded_at_ms = excluded.recorded_at_ms
  WHERE excluded.position_at >= stored.position_at`;

async function restorePositions({ db, positions }: ServerContext): Promise<void> {
  for (const { recordedAtMs, ...position } of await db.selectFrom('driverPositions').selectAll().execute()) {
    const fix = {
      lat: position.lat,
      lng: position.lng,
      recordedAtMs,
      receivedAtMs: Date.parse(position.positionAt),
    };
    positions.save({ position, track: { fix, supportCount: 1 } });
  }
}

/**
 * Loads the stored positions, then writes those that this server receives in one statement a second.
 * Returns a function that writes the remainder and stops.
 */
export async function startPositionStorage(context: ServerContext): Promise<() => Promise<void>> {
  let unwritten = new Map<string, TrackedDriver>();
  let activeWrite: Promise<void> | undefined;

  async function writeBatch(): Promise<void> {
    if (unwritten.size === 0) return;
    const batch = unwritten;
    unwritten = new Map();
    const rows = Array.from(batch.values(), ({ position, track }) => ({
      recordedAtMs: track.fix.recordedAtMs,
      ...position,
    }));
    try {
      await context.client.query({
        name: 'upsert-positions',
        text: UPSERT_POSITIONS,
        values: [JSON.stringify(rows)],
      });
    } catch (error) {
      context.logger.warn(
        { err: error, positionCount: batch.size },
        'Position batch not written; will retry',
      );
      unwritten = new Map([...batch, ...unwritten]);
    }
  }

  await restorePositions(context);
  context.bus.subscribe(POSITION_TOPIC, (driver, isLocal) => {
    if (isLocal) unwritten.set(driver.position.driverId, driver);
  });
  const timer = setInterval(() => {
    activeWrite ??= writeBatch().finally(() => (activeWrite = undefined));
  }, WRITE_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await activeWrite;
    await writeBatch();
  };
}
