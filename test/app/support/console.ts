import type { DispatchOrder, DispatchTrip, DriverCandidate } from '@/domain/contracts/dispatch-order';
import type { Language } from '@/domain/enums';
import type { FakeRoutes } from '@/test/fakes/api';
import { buildDriver, buildOrder, buildProfile, buildTrip } from '@/test/fakes/fixtures';
import { renderApp } from './render-app';

export function buildDispatchTrip(overrides: Partial<DispatchTrip> = {}): DispatchTrip {
  return { alerts: [], unmetWishIds: [], unfilledReason: null, ...buildTrip(overrides) };
}

export function buildDispatchOrder(overrides: Partial<DispatchOrder> = {}): DispatchOrder {
  const { trips = [buildDispatchTrip({ state: 'searching' })] } = overrides;
  return {
    ...buildOrder(),
    passenger: buildProfile(),
    customReasons: [],
    alerts: [],
    events: [],
    trips,
    carCount: trips.length,
    ...overrides,
  };
}

export function buildCandidate(overrides: Partial<DriverCandidate> = {}): DriverCandidate {
  return {
    ...buildDriver(),
    isPreferred: false,
    isClassMatch: true,
    unmetWishIds: [],
    hasActiveTrip: false,
    distanceKm: 2,
    etaMin: 6,
    conflict: null,
    conflictingRouteNumber: null,
    nextBooking: null,
    ...overrides,
  };
}

export function buildQueuePage(orders: DispatchOrder[]) {
  return {
    items: orders.map((order) => ({
      ...order,
      wishCodes: order.wishes.map((wish) => wish.code),
      isRegularRide: false,
      trips: order.trips.map((trip) => ({ ...trip, driverName: trip.driver?.name ?? null })),
    })),
    next: null,
    counts: {
      open: orders.length,
      needs_dispatch: 0,
      confirmed: 0,
      in_progress: 0,
      unassigned: 0,
      custom: 0,
    },
  };
}

export const EMPTY_FLEET_ROUTES: FakeRoutes = {
  'GET /dispatch/orders': buildQueuePage([]),
  'GET /dispatch/drivers': [],
  'GET /dispatch/nannies': [],
  'GET /dispatch/dispatchers': [{ ...buildProfile({ role: 'dispatcher' }), isBlocked: false }],
  'GET /dispatch/auto-assign': { enabled: true, delaySeconds: 60 },
};

export function renderConsole(path: string, routes: FakeRoutes = {}, language: Language = 'en') {
  return renderApp(path, { role: 'dispatcher', language, routes: { ...EMPTY_FLEET_ROUTES, ...routes } });
}

export function renderDispatchOrder(
  order: DispatchOrder,
  routes: FakeRoutes = {},
  language: Language = 'en',
) {
  return renderConsole(
    `/dispatch?order=${order.id}`,
    { 'GET /dispatch/orders': buildQueuePage([order]), 'GET /dispatch/orders/:id': order, ...routes },
    language,
  );
}
