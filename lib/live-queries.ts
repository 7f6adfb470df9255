import type { QueryClient } from '@tanstack/react-query';
import { storeMessage, storeReadMark } from './message-cache';
import { patchFleetPositions, patchTripPosition } from './position-cache';
import { createQueryInvalidator } from './query-invalidator';
import {
  callerKeys,
  dispatchOrderKeys,
  driverKeys,
  FLEET_DRIVERS_KEY,
  messageKeys,
  noticeKeys,
  orderKeys,
  PROFILE_KEY,
  routeKeys,
} from './query-keys';
import type { Realtime } from './realtime';

const DETAIL_INTERVAL_MS = 250;
/** Dispatchers hear of every order in the city, so their lists are refetched less often. */
const QUEUE_INTERVAL_MS = 1000;
const FLEET_INTERVAL_MS = 4000;

/** Keeps cached queries in step with socket events. Returns the stop function. */
export function startLiveQueries(realtime: Realtime, queryClient: QueryClient): () => void {
  const details = createQueryInvalidator(queryClient, DETAIL_INTERVAL_MS);
  const queue = createQueryInvalidator(queryClient, QUEUE_INTERVAL_MS);
  const fleet = createQueryInvalidator(queryClient, FLEET_INTERVAL_MS);

  const stopFunctions = [
    details.stop,
    queue.stop,
    fleet.stop,
    // The server does not replay the events of a disconnected period.
    realtime.subscribe('connect', () => details.invalidate([])),
    // If the server ended the session, this request gets a 401, which returns the app to sign-in.
    realtime.subscribe('disconnect', () => details.invalidate(PROFILE_KEY)),
    realtime.subscribe('query:invalidate', ({ queryKey }) => queue.invalidate(queryKey)),
    realtime.subscribe('order:update', ({ orderId }) => {
      details.invalidate(
        orderKeys.detail(orderId),
        orderKeys.lists,
        routeKeys.all,
        driverKeys.trips,
        dispatchOrderKeys.detail(orderId),
      );
      queue.invalidate(dispatchOrderKeys.queues, dispatchOrderKeys.counts, callerKeys.all, messageKeys.chats);
      fleet.invalidate(FLEET_DRIVERS_KEY, dispatchOrderKeys.candidates);
    }),
    realtime.subscribe('trip:update', (update) => patchTripPosition(queryClient, update)),
    realtime.subscribe('fleet:positions', (positions) => patchFleetPositions(queryClient, positions)),
    realtime.subscribe('notice:new', () => details.invalidate(noticeKeys.all)),
    realtime.subscribe('message:new', (message) => {
      storeMessage(queryClient, message);
      details.invalidate(messageKeys.unread);
    }),
    realtime.subscribe('message:read', (mark) => {
      storeReadMark(queryClient, mark);
      details.invalidate(messageKeys.unread);
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
