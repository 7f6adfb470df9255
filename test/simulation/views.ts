import type { Client } from './client';
import type { ViewDefinition } from './live-view';

const PAGE_SIZE = 100;
const TRIP_LINE_SQL = `concat_ws(' ', t.id, t.state, t.driver_id) AS line`;

function formatTrip(trip: { id: string; state: string; driverId: string | null }): string {
  return [trip.id, trip.state, trip.driverId].filter(Boolean).join(' ');
}

async function fetchMessageIds(client: Client, id: string): Promise<string[]> {
  const page = await client.request('GET /trips/:id/messages', {
    params: { id },
    query: { limit: PAGE_SIZE },
  });
  return page?.items.map((message) => message.id) ?? [];
}

/** The passenger's trips and their chats. */
export const PASSENGER_VIEW: ViewDefinition = {
  async fetchLines(client) {
    const page = await client.request('GET /orders', { query: { limit: PAGE_SIZE } });
    const trips = page?.items.flatMap((order) => order.trips) ?? [];
    const messageIds = await Promise.all(trips.map((trip) => fetchMessageIds(client, trip.id)));
    return [...trips.map(formatTrip), ...messageIds.flat()];
  },
  expectedLinesSql: `
    WITH t AS (SELECT trips.* FROM trips JOIN orders o ON o.id = order_id WHERE o.profile_id = $1)
    SELECT ${TRIP_LINE_SQL} FROM t UNION ALL SELECT m.id::text FROM messages m JOIN t ON t.id = m.trip_id`,
  throttleMs: 150,
};

export const DRIVER_VIEW: ViewDefinition = {
  fetchLines: async (client) => (await client.request('GET /driver/trips', {}))?.map(formatTrip) ?? [],
  expectedLinesSql: `SELECT ${TRIP_LINE_SQL} FROM trips t WHERE driver_id = $1`,
  throttleMs: 1000,
};

/** The trips of every open order. */
export const DISPATCHER_VIEW: ViewDefinition = {
  async fetchLines(client) {
    const lines: string[] = [];
    let cursor: string | undefined;
    do {
      const page = await client.request('GET /dispatch/orders', { query: { limit: PAGE_SIZE, cursor } });
      lines.push(...(page?.items.flatMap((order) => order.trips.map(formatTrip)) ?? []));
      cursor = page?.next ?? undefined;
    } while (cursor);
    return lines;
  },
  expectedLinesSql: `
    SELECT ${TRIP_LINE_SQL} FROM trips t JOIN orders o ON o.id = t.order_id
    WHERE o.state NOT IN ('completed', 'cancelled') AND (SELECT role FROM profiles WHERE id = $1) = 'dispatcher'`,
  throttleMs: 500,
};
