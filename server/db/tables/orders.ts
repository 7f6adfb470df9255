import type { Generated, GeneratedAlways } from 'kysely';
import type { DispatchTrip } from '@/domain/contracts/dispatch-order';
import type { Cancellation, Handover } from '@/domain/contracts/order';
import type { OrderEventDetails, OrderEventType } from '@/domain/contracts/order-event';
import type { DeliveryDetails } from '@/domain/contracts/order-request';
import type { Place } from '@/domain/contracts/place';
import type { PriceLine } from '@/domain/contracts/price';
import type { Contact } from '@/domain/contracts/primitives';
import type { BookedTariff } from '@/domain/contracts/tariffs';
import type { Wish } from '@/domain/contracts/wish';
import type {
  OrderState,
  PaymentKind,
  Purpose,
  ReviewReason,
  Role,
  RouteSource,
  ServiceClass,
  TripState,
} from '@/domain/enums';
import type { Coordinates } from '@/domain/geometry';
import type { Json, NullableJson, NullableTimestamp, Timestamp } from './columns';

export interface OrderTables {
  orders: {
    id: string;
    number: Generated<number>;
    profileId: string | null;
    createdBy: string | null;
    idempotencyKey: string | null;
    requestHash: string | null;
    state: OrderState;
    reviewReasons: ReviewReason[];
    class: ServiceClass;
    originPlace: Json<Place>;
    destPlace: Json<Place>;
    scheduledAt: NullableTimestamp;
    pickupAt: GeneratedAlways<string>;
    carCount: number;
    paymentMethodId: string | null;
    paymentKind: PaymentKind;
    cardLast4: string | null;
    companyId: string | null;
    purpose: Purpose;
    costCenter: string | null;
    note: string;
    wishes: Json<Wish[]>;
    delivery: NullableJson<DeliveryDetails>;
    rider: NullableJson<Contact>;
    transferNumber: string | null;
    km: number;
    minutes: number;
    routeSource: RouteSource;
    routePath: NullableJson<Coordinates[]>;
    tariff: Json<BookedTariff>;
    estimate: number;
    isPriceApproved: boolean;
    total: number;
    trackingSecret: string | null;
    routeRequestId: string | null;
    createdAt: Timestamp;
  };
  trips: {
    id: string;
    orderId: string;
    carNumber: number;
    state: Generated<TripState>;
    driverId: string | null;
    car: string | null;
    plate: string | null;
    nannyId: string | null;
    plannedStart: NullableTimestamp;
    plannedEnd: NullableTimestamp;
    confirmedWishIds: Generated<string[]>;
    overriddenWishIds: Generated<string[]>;
    unfilledReason: DispatchTrip['unfilledReason'];
    handover: NullableJson<Handover>;
    cancellation: NullableJson<Cancellation>;
    fare: number | null;
    receipt: NullableJson<PriceLine[]>;
    assignedAt: NullableTimestamp;
    seenAt: NullableTimestamp;
    enRouteAt: NullableTimestamp;
    arrivedAt: NullableTimestamp;
    waitingStartedAt: NullableTimestamp;
    onTripAt: NullableTimestamp;
    finishedAt: NullableTimestamp;
    updatedAt: Timestamp;
  };
  orderEvents: {
    id: Generated<number>;
    orderId: string;
    tripId: string | null;
    type: OrderEventType;
    actorId: string | null;
    actorRole: Role | null;
    details: Json<OrderEventDetails>;
    createdAt: Timestamp;
  };
}
