import type { Order, Trip } from '@/domain/contracts/order';
import { isOrderOpen } from '@/domain/order-state';
import { isPostTripAccessExpired } from '@/domain/trip-state';
import type { ServerContext } from '@/server/context';
import { getTripPositionFields } from '@/server/positions/trip-position';
import {
  getRequestedDriverId,
  getTrackingUrl,
  isPaymentUnavailable,
  type OrderRecord,
  type TripRecord,
} from './order-record';

export function toTripView(context: ServerContext, order: OrderRecord, trip: TripRecord): Trip {
  return {
    id: trip.id,
    orderId: trip.orderId,
    carNumber: trip.carNumber,
    state: trip.state,
    driverId: trip.driverId,
    driver: trip.driver && {
      name: trip.driver.name,
      phone: isPostTripAccessExpired(trip.finishedAt, context.now()) ? null : trip.driver.phone,
      rating: trip.driver.rating,
    },
    car: trip.car,
    plate: trip.plate,
    nanny: trip.nanny,
    ...getTripPositionFields(context.positions, order, trip),
    confirmedWishIds: trip.confirmedWishIds,
    handover: trip.handover,
    cancellation: trip.cancellation,
    fare: trip.fare,
    receipt: trip.receipt,
    feedback: trip.feedback,
    assignedAt: trip.assignedAt,
    seenAt: trip.seenAt,
    enRouteAt: trip.enRouteAt,
    arrivedAt: trip.arrivedAt,
    waitingStartedAt: trip.waitingStartedAt,
    onTripAt: trip.onTripAt,
    finishedAt: trip.finishedAt,
    updatedAt: trip.updatedAt,
  };
}

/** The order as its booker sees it. */
export function toOrderView(context: ServerContext, order: OrderRecord): Order {
  return {
    id: order.id,
    number: order.number,
    profileId: order.profileId,
    createdBy: order.createdBy,
    state: order.state,
    reviewReasons: order.reviewReasons,
    class: order.class,
    originPlace: order.originPlace,
    destPlace: order.destPlace,
    scheduledAt: order.scheduledAt,
    carCount: order.carCount,
    paymentMethodId: order.paymentMethodId,
    payment: {
      kind: order.paymentKind,
      cardLast4: order.cardLast4,
      companyName: order.company?.name ?? null,
      isUnavailable: isPaymentUnavailable(order),
    },
    purpose: order.purpose,
    costCenter: order.costCenter,
    note: order.note,
    wishes: order.wishes,
    delivery: order.delivery,
    rider: order.rider,
    transferNumber: order.transferNumber,
    km: order.km,
    minutes: order.minutes,
    routeSource: order.routeSource,
    routePath: order.routePath,
    tariff: order.tariff,
    estimate: order.estimate,
    isPriceApproved: order.isPriceApproved,
    total: order.total,
    currency: 'RUB',
    routeRequestId: order.routeRequestId,
    requestedDriverId: getRequestedDriverId(order),
    trackingUrl: isOrderOpen(order.state) ? getTrackingUrl(context.config.publicUrl, order) : null,
    createdAt: order.createdAt,
    trips: order.trips.map((trip) => toTripView(context, order, trip)),
  };
}
