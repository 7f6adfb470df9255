import type { Generated } from 'kysely';
import type { Place } from '@/domain/contracts/place';
import type { Contact } from '@/domain/contracts/primitives';
import type { RideFailureReason, RouteRequest } from '@/domain/contracts/regular-routes';
import type { WishSurcharges } from '@/domain/contracts/tariffs';
import type { WishRequest } from '@/domain/contracts/wish';
import type { RouteRequestState, RouteSource } from '@/domain/enums';
import type { Coordinates } from '@/domain/geometry';
import type { Json, NullableJson, Timestamp } from './columns';

export interface RegularRouteTables {
  routeRequests: {
    id: Generated<string>;
    number: Generated<number>;
    profileId: string;
    idempotencyKey: string | null;
    state: Generated<RouteRequestState>;
    origin: Json<Place>;
    dest: Json<Place>;
    weekdays: number[];
    time: string;
    permanentDriver: boolean;
    driverId: string | null;
    nannyId: string | null;
    class: RouteRequest['class'];
    wishes: Json<WishRequest[]>;
    rider: NullableJson<Contact>;
    paymentMethodId: string | null;
    costCenter: string | null;
    note: string;
    km: number;
    minutes: number;
    routeSource: RouteSource;
    routePath: NullableJson<Coordinates[]>;
    approvedPrice: number | null;
    approvedSurcharges: WishSurcharges | null;
    pauseStartDate: string | null;
    pauseEndDate: string | null;
    declineReason: string | null;
    decidedBy: string | null;
    createdAt: Timestamp;
  };
  routeRides: {
    routeRequestId: string;
    date: string;
    status: 'ordered' | 'skipped' | 'failed';
    orderId: string | null;
    failureReason: RideFailureReason | null;
  };
}
