import { subMinutes } from 'date-fns/subMinutes';
import { POST_TRIP_ACCESS_MINUTES } from '@/domain/trip-state';
import type { ServerContext } from '@/server/context';
import type { SessionUser } from '@/server/sessions/session-store';
import { loadThread } from './thread-access';

// The mark is capped at the thread's last message, so it cannot cover messages that are sent later.
const MARK_READ = `
  WITH read_messages AS (
    UPDATE messages SET read_at = $4
    WHERE trip_id = $2 AND sequence <= $3 AND sender_id <> $1 AND read_at IS NULL
  )
  INSERT INTO message_read_marks AS mark (profile_id, trip_id, sequence)
  SELECT $1, $2, max(sequence) FROM messages WHERE trip_id = $2 AND sequence <= $3 HAVING count(*) > 0
  ON CONFLICT (profile_id, trip_id) DO UPDATE SET sequence = greatest(mark.sequence, excluded.sequence)
  RETURNING sequence`;

const OPEN_CHATS_OF_DRIVER = `
  SELECT id FROM trips WHERE driver_id = $1 AND (finished_at IS NULL OR finished_at > $2)`;

// An order that finished within the last hour is among the passenger's latest past orders.
const OPEN_CHATS_OF_PASSENGER = `
  SELECT id FROM trips
  WHERE (finished_at IS NULL OR finished_at > $2) AND order_id = ANY(ARRAY(
    SELECT id FROM orders WHERE profile_id = $1 AND state NOT IN ('completed', 'cancelled')
    UNION ALL (SELECT id FROM orders WHERE profile_id = $1 AND state IN ('completed', 'cancelled')
      ORDER BY pickup_at DESC, number DESC LIMIT 50)))`;

export async function markMessagesRead(
  context: ServerContext,
  user: SessionUser,
  tripId: string,
  sequence: number,
) {
  const { audience } = await loadThread(context, user, tripId);
  const readAt = context.now().toISOString();
  const { rows } = await context.client.query<{ sequence: number }>(MARK_READ, [
    user.id,
    tripId,
    sequence,
    readAt,
  ]);
  if (!rows[0]) return;
  context.realtime.publishEvent(audience, 'message:read', {
    tripId,
    readerId: user.id,
    sequence: rows[0].sequence,
    readAt,
  });
}

/** Returns the count by trip id. Trips with no unread messages are left out. */
export async function countUnreadMessages(
  context: ServerContext,
  user: SessionUser,
): Promise<Record<string, number>> {
  const openChats = user.role === 'driver' ? OPEN_CHATS_OF_DRIVER : OPEN_CHATS_OF_PASSENGER;
  const { rows } = await context.client.query<{ tripId: string; count: number }>({
    name: `count-unread-messages-${user.role}`,
    text: `SELECT m.trip_id AS "tripId", count(*) FROM messages m
           LEFT JOIN message_read_marks mark ON mark.profile_id = $1 AND mark.trip_id = m.trip_id
           WHERE m.trip_id = ANY(ARRAY(${openChats})) AND m.sender_id <> $1 AND m.sequence > coalesce(mark.sequence, 0)
           GROUP BY m.trip_id`,
    values: [user.id, subMinutes(context.now(), POST_TRIP_ACCESS_MINUTES)],
  });
  return Object.fromEntries(rows.map(({ tripId, count }) => [tripId, count]));
}
