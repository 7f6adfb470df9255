import { subMinutes } from 'date-fns/subMinutes';
import type { DriverTrip } from '@/domain/contracts/driver';
import { POST_TRIP_ACCESS_MINUTES } from '@/domain/trip-state';
import type { ServerContext } from '@/server/context';
import { loadDriverOrders } from '@/server/orders/load-orders';
import type { OrderRecord, TripRecord } from '@/server/orders/order-record';
import { toTripView } from '@/server/orders/order-view';
import { canDriverAccessTrip } from '@/server/orders/update-order';

/** Omits the passenger's feedback, the company, the card and the order's other cars. */
export function toDriverTripView(context: ServerContext, order: OrderRecord, trip: TripRecord): DriverTrip {
  const { driver, feedback, ...tripView } = toTripView(context, order, trip);
  return {
    ...tripView,
    order: {
      number: order.number,
      class: order.class,
      originPlace: order.originPlace,
      destPlace: order.destPlace,
      scheduledAt: order.scheduledAt,
      createdAt: order.createdAt,
      carCount: order.carCount,
      km: order.km,
      minutes: order.minutes,
      routePath: order.routePath,
      estimate: order.estimate,
      tariff: order.tariff,
      wishes: order.wishes,
      note: order.note,
      delivery: order.delivery,
      rider: order.rider,
      transferNumber: order.transferNumber,
      paymentKind: order.paymentKind,
      booker: order.passenger && { name: order.passenger.name, phone: order.passenger.phone },
    },
  };
}

export async function listDriverTrips(context: ServerContext, driverId: string): Promise<DriverTrip[]> {
  const now = context.now();
  const orders = await loadDriverOrders(context, driverId, subMinutes(now, POST_TRIP_ACCESS_MINUTES));
  return orders.flatMap((order) =>
    order.trips
      .filter((trip) => canDriverAccessTrip(trip, driverId, now))
      .map((trip) => toDriverTripView(context, order, trip)),
  );
}
