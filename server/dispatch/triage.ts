import type { DispatchOrder, QueueItem } from '@/domain/contracts/dispatch-order';
import {
  DISPATCH_ALERTS,
  findUnresolvedWishes,
  getCustomReasons,
  getTripAlerts,
} from '@/domain/dispatch-alerts';
import { getRemainingTripMinutes } from '@/domain/eta';
import { isTripActive } from '@/domain/trip-state';
import type { ServerContext } from '@/server/context';
import { loadActiveOrdersOfDrivers } from '@/server/orders/load-orders';
import {
  getRequestedDriverId,
  isPaymentUnavailable,
  type OrderRecord,
  type TripRecord,
} from '@/server/orders/order-record';
import { toOrderView, toTripView } from '@/server/orders/order-view';

type BusyMinutesByDriverId = ReadonlyMap<string | null, number>;

export function getOrderCustomReasons(order: OrderRecord) {
  return getCustomReasons({
    state: order.state,
    class: order.class,
    reviewReasons: order.reviewReasons,
    wishes: order.wishes,
    trips: order.trips,
    isPaymentUnavailable: isPaymentUnavailable(order),
    requestedDriverId: getRequestedDriverId(order),
  });
}

/** Estimates how long each driver with an active trip among `orders` needs to finish it. */
export function estimateBusyMinutes(
  context: ServerContext,
  orders: readonly OrderRecord[],
): BusyMinutesByDriverId {
  const busyMinutes = new Map<string, number>();
  for (const order of orders) {
    for (const { driverId, state } of order.trips) {
      if (driverId && isTripActive(state))
        busyMinutes.set(
          driverId,
          getRemainingTripMinutes(order, state, context.positions.getLatest(driverId)),
        );
    }
  }
  return busyMinutes;
}

function getAlerts(
  context: ServerContext,
  order: OrderRecord,
  trip: TripRecord,
  busyMinutes: BusyMinutesByDriverId,
) {
  const driverStatus = {
    positionAt: (trip.driverId && context.positions.getLatest(trip.driverId)?.positionAt) ?? null,
    busyMinutes: busyMinutes.get(trip.driverId) ?? null,
  };
  return getTripAlerts(order, trip, driverStatus, context.now());
}

function triageOrder(context: ServerContext, order: OrderRecord, busyMinutes: BusyMinutesByDriverId) {
  const tripAlerts = order.trips.flatMap((trip) => getAlerts(context, order, trip, busyMinutes));
  return {
    passenger: order.passenger && {
      id: order.passenger.id,
      name: order.passenger.name,
      phone: order.passenger.phone,
    },
    customReasons: getOrderCustomReasons(order),
    alerts: DISPATCH_ALERTS.filter((alert) => tripAlerts.includes(alert)),
  };
}

export function toQueueItem(
  context: ServerContext,
  order: OrderRecord,
  busyMinutes: BusyMinutesByDriverId,
): QueueItem {
  return {
    id: order.id,
    number: order.number,
    state: order.state,
    reviewReasons: order.reviewReasons,
    class: order.class,
    originPlace: order.originPlace,
    destPlace: order.destPlace,
    scheduledAt: order.scheduledAt,
    carCount: order.carCount,
    purpose: order.purpose,
    estimate: order.estimate,
    total: order.total,
    createdAt: order.createdAt,
    wishCodes: [...new Set(order.wishes.map((wish) => wish.code))],
    isRegularRide: order.routeRequestId !== null,
    trips: order.trips.map(({ id, state, driverId, driver, plate }) => ({
      id,
      state,
      driverId,
      driverName: driver?.name ?? null,
      plate,
    })),
    ...triageOrder(context, order, busyMinutes),
  };
}

function loadOrderEvents({ db }: ServerContext, orderId: string) {
  return db
    .selectFrom('orderEvents')
    .leftJoin('profiles', 'profiles.id', 'orderEvents.actorId')
    .select([
      'orderEvents.id',
      'type',
      'tripId',
      'actorRole',
      'profiles.name as actorName',
      'details',
      'orderEvents.createdAt',
    ])
    .where('orderId', '=', orderId)
    .orderBy('orderEvents.id')
    .execute();
}

export async function loadDispatchOrderView(
  context: ServerContext,
  order: OrderRecord,
): Promise<DispatchOrder> {
  const assignedDriverIds = order.trips.flatMap((trip) =>
    trip.state === 'assigned' && trip.driverId ? [trip.driverId] : [],
  );
  const [events, activeOrders] = await Promise.all([
    loadOrderEvents(context, order.id),
    assignedDriverIds.length > 0 ? loadActiveOrdersOfDrivers(context, assignedDriverIds) : [],
  ]);
  const busyMinutes = estimateBusyMinutes(context, activeOrders);

  return {
    ...toOrderView(context, order),
    ...triageOrder(context, order, busyMinutes),
    events,
    trips: order.trips.map((trip) => ({
      ...toTripView(context, order, trip),
      // Dispatch keeps the driver's phone after the trip, for lost property.
      driver: trip.driver && { name: trip.driver.name, phone: trip.driver.phone, rating: trip.driver.rating },
      alerts: getAlerts(context, order, trip, busyMinutes),
      unmetWishIds: findUnresolvedWishes(trip, order.wishes).map((wish) => wish.id),
      unfilledReason: trip.state === 'searching' ? trip.unfilledReason : null,
    })),
  };
}
