// Keys that both a hook and a socket listener use. The server's `query:invalidate` event names their prefixes.
import type { Purpose } from '@/domain/enums';

export const PROFILE_KEY = ['me'];
export const FLEET_DRIVERS_KEY = ['dispatch', 'drivers'];

export const orderKeys = {
  all: ['orders'],
  lists: ['orders', 'list'],
  list: (scope: string, purpose?: Purpose) => ['orders', 'list', scope, purpose ?? 'all'],
  detail: (id: string) => ['orders', 'detail', id],
  recentPlaces: ['orders', 'recent-places'],
};

export const routeKeys = {
  all: ['routes'],
  own: ['routes', 'own'],
  detail: (id: string) => ['routes', 'detail', id],
  console: ['dispatch', 'routes'],
};

export const messageKeys = {
  unread: ['messages', 'unread'],
  chats: ['messages', 'chat'],
  chat: (tripId: string) => ['messages', 'chat', tripId],
  thread: (tripId: string) => ['messages', 'thread', tripId],
};

export const noticeKeys = { all: ['notices'], list: ['notices', 'list'], unread: ['notices', 'unread'] };

export const driverKeys = { me: ['driver', 'me'], trips: ['driver', 'trips'] };

export const dispatchOrderKeys = {
  all: ['dispatch', 'orders'],
  counts: ['dispatch', 'orders', 'counts'],
  hasAny: ['dispatch', 'orders', 'counts', 'any'],
  queues: ['dispatch', 'orders', 'queue'],
  queue: (filters: object) => ['dispatch', 'orders', 'queue', filters],
  detail: (orderId: string | undefined) => ['dispatch', 'orders', 'detail', orderId],
  candidates: ['dispatch', 'orders', 'candidates'],
  drivers: (tripId: string, q: string) => ['dispatch', 'orders', 'candidates', tripId, 'drivers', q],
  nannies: (tripId: string) => ['dispatch', 'orders', 'candidates', tripId, 'nannies'],
};

export const callerKeys = {
  all: ['dispatch', 'callers'],
  byPhone: (phone: string | undefined) => ['dispatch', 'callers', phone],
};
