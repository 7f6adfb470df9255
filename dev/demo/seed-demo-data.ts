import { subDays } from 'date-fns/subDays';
import type { Config } from '@/server/config';
import { startServer } from '@/server/server';
import { PAST_RIDES } from './rides';
import { seedAccounts } from './seed-accounts';
import { seedOpenRequests, seedPastRide } from './seed-orders';
import { seedPlaces } from './seed-places';

const HISTORY_DAYS = 40;
// Otherwise the first start would send the SMS of every past ride and show their notices as unread.
const SETTLE_HISTORY_SQL = `
  SELECT 1 FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs));
  UPDATE notices SET read_at = created_at`;

/** Goes through the API of a temporary server with its clock set back, so the data obeys every rule. */
export async function seedDemoData(config: Config): Promise<void> {
  const clock = { time: subDays(new Date(), HISTORY_DAYS) };
  const server = await startServer({
    config: { ...config, host: '127.0.0.1', port: 0 },
    sms: { send: async () => undefined },
    now: () => clock.time,
    runsBackgroundWork: false,
  });
  try {
    await seedPlaces(server.context.pool);
    const accounts = await seedAccounts(server);
    for (const ride of PAST_RIDES) await seedPastRide(server, clock, accounts, ride);
    await server.context.client.query(SETTLE_HISTORY_SQL);
    clock.time = new Date();
    await seedOpenRequests(accounts);
  } finally {
    await server.stop();
  }
}
