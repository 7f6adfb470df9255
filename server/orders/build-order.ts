import { randomBytes, randomUUID } from 'node:crypto';
import type { RoadRoute } from '@/domain/contracts/order';
import type { OrderRequest } from '@/domain/contracts/order-request';
import type { Tariff } from '@/domain/contracts/tariffs';
import { calculateEstimate, calculateOrderTotal } from '@/domain/fare';
import { deriveOrderState, getReviewReasons } from '@/domain/order-state';
import type { OrderRecord, Person, TripRecord } from './order-record';
import { resolvePlace, toBookedTariff } from './quote';

/** An order before the insert gives it a number and copies its payment method. */
export type NewOrder = Omit<
  OrderRecord,
  'number' | 'paymentKind' | 'cardLast4' | 'companyId' | 'company' | 'purpose'
>;

interface OrderInput {
  request: OrderRequest;
  passenger: Person;
  createdBy: string | null;
  route: RoadRoute;
  tariff: Tariff;
  now: Date;
  /** Set for a ride of an active regular route, which needs no further approval. */
  regularRoute?: { id: string; driverId: string | null; approvedPrice: number | null };
}

const TRACKING_SECRET_BYTES = 16;

function buildTrip(orderId: string, carNumber: number, createdAt: string): TripRecord {
  return {
    id: randomUUID(),
    orderId,
    carNumber,
    state: 'searching',
    driverId: null,
    driver: null,
    car: null,
    plate: null,
    nannyId: null,
    nanny: null,
    plannedStart: null,
    plannedEnd: null,
    confirmedWishIds: [],
    overriddenWishIds: [],
    unfilledReason: null,
    handover: null,
    cancellation: null,
    fare: null,
    receipt: null,
    feedback: null,
    assignedAt: null,
    seenAt: null,
    enRouteAt: null,
    arrivedAt: null,
    waitingStartedAt: null,
    onTripAt: null,
    finishedAt: null,
    updatedAt: createdAt,
  };
}

export function buildOrder({
  request,
  passenger,
  createdBy,
  route,
  tariff,
  now,
  regularRoute,
}: OrderInput): NewOrder {
  const id = randomUUID();
  const createdAt = now.toISOString();
  const { carCount } = request;
  const originPlace = resolvePlace(request.originPlace);
  const destPlace = resolvePlace(request.destPlace);
  const isInServiceArea = originPlace.inServiceArea && destPlace.inServiceArea;
  const wishes = (request.wishes ?? []).map((wish) => ({ ...wish, id: randomUUID(), orderId: id }));
  const trips = Array.from({ length: carCount }, (_, index) => buildTrip(id, index + 1, createdAt));
  const reviewReasons = regularRoute ? [] : getReviewReasons({ carCount, isInServiceArea, wishes });
  const approvedPrice = regularRoute?.approvedPrice ?? null;
  const estimate = approvedPrice ?? calculateEstimate(tariff, route, wishes);

  return {
    id,
    profileId: passenger.id,
    passenger,
    createdBy,
    state: deriveOrderState(trips, reviewReasons.length > 0),
    reviewReasons,
    class: request.class,
    originPlace,
    destPlace,
    scheduledAt: request.scheduledAt ? new Date(request.scheduledAt).toISOString() : null,
    carCount,
    paymentMethodId: request.paymentMethodId,
    costCenter: request.costCenter || null,
    note: request.note ?? '',
    wishes,
    delivery: request.class === 'delivery' ? (request.delivery ?? null) : null,
    rider: request.rider ?? null,
    transferNumber: request.transferNumber || null,
    km: route.km,
    minutes: route.minutes,
    routeSource: route.routeSource,
    routePath: route.routePath,
    tariff: toBookedTariff(tariff, originPlace),
    estimate,
    isPriceApproved: approvedPrice !== null,
    total: calculateOrderTotal(estimate, trips),
    trackingSecret: randomBytes(TRACKING_SECRET_BYTES).toString('base64url'),
    routeRequestId: regularRoute?.id ?? null,
    permanentDriverId: regularRoute?.driverId ?? null,
    createdAt,
    trips,
  };
}
