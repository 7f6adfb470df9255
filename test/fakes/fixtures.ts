import { randomUUID } from 'node:crypto';
import type { DriverTrip } from '@/domain/contracts/driver';
import type { Driver } from '@/domain/contracts/fleet';
import type { Order, Trip } from '@/domain/contracts/order';
import type { PaymentMethod } from '@/domain/contracts/payment-methods';
import type { Profile } from '@/domain/contracts/profile';
import type { BookedTariff } from '@/domain/contracts/tariffs';
import type { Wish, WishRequest } from '@/domain/contracts/wish';
import { PLACES } from '@/test/server/support/places';

/** The time at which each Jest test starts. */
export const FIXTURE_TIME = '2027-01-15T07:00:00.000Z';

export const IDS = {
  passenger: '00000000-0000-4000-8000-000000000001',
  driver: '00000000-0000-4000-8000-000000000002',
  dispatcher: '00000000-0000-4000-8000-000000000003',
  order: '00000000-0000-4000-8000-000000000004',
  trip: '00000000-0000-4000-8000-000000000005',
  cash: '00000000-0000-4000-8000-000000000006',
};

const CONTACTS = {
  passenger: { name: 'Анна Смирнова', phone: '+79161234567' },
  driver: { name: 'Сергей Волков', phone: '+79031112233' },
  dispatcher: { name: 'Ольга Соколова', phone: '+79054445566' },
};

const CAR = { car: 'Mercedes-Benz E-Class', plate: 'А123ВС777' };

export const TARIFF: BookedTariff = {
  base: 550,
  perKm: 35,
  perMin: 25,
  minFare: 1100,
  freeWaitingMinutes: 10,
  wishSurcharges: {
    child_seat: 300,
    nanny: 2000,
    pet: 300,
    luggage: 100,
    elderly_help: 300,
    sign_meet: 500,
    preferred_driver: 200,
    silent: 0,
  },
};

export const CASH_METHOD: PaymentMethod = {
  id: IDS.cash,
  profileId: IDS.passenger,
  kind: 'cash',
  cardLast4: null,
  companyId: null,
  companyName: null,
  isDefault: true,
};

export const EMPTY_PAGE = { items: [], next: null };

export const DELETION_PREVIEW = {
  activeOrderId: null,
  openOrderCount: 0,
  openRouteCount: 0,
  openRentalCount: 0,
};

export function buildProfile({ role = 'passenger', ...overrides }: Partial<Profile> = {}): Profile {
  return {
    id: IDS[role],
    role,
    ...CONTACTS[role],
    language: 'en',
    companyId: null,
    pushToken: null,
    createdAt: '2026-01-10T09:00:00.000Z',
    ...overrides,
  };
}

export function buildWish(request: WishRequest): Wish {
  return { ...request, id: randomUUID(), orderId: IDS.order };
}

/** Assigned by default. A `searching` trip has no driver. */
export function buildTrip({ state = 'assigned', ...overrides }: Partial<Trip> = {}): Trip {
  const assignment =
    state === 'searching'
      ? { driverId: null, driver: null, car: null, plate: null, assignedAt: null }
      : {
          driverId: IDS.driver,
          driver: { ...CONTACTS.driver, rating: 4.9 },
          ...CAR,
          assignedAt: FIXTURE_TIME,
        };
  return {
    id: IDS.trip,
    orderId: IDS.order,
    carNumber: 1,
    state,
    ...assignment,
    fare: null,
    nanny: null,
    driverLat: null,
    driverLng: null,
    heading: null,
    positionAt: null,
    etaMin: null,
    confirmedWishIds: [],
    handover: null,
    cancellation: null,
    receipt: null,
    feedback: null,
    seenAt: null,
    enRouteAt: null,
    arrivedAt: null,
    waitingStartedAt: null,
    onTripAt: null,
    finishedAt: null,
    updatedAt: FIXTURE_TIME,
    ...overrides,
  };
}

/** A confirmed Business order for cash, with one assigned trip. */
export function buildOrder(overrides: Partial<Order> = {}): Order {
  return {
    id: IDS.order,
    number: 1042,
    state: 'confirmed',
    class: 'business',
    originPlace: { ...PLACES.tverskaya, inServiceArea: true },
    destPlace: { ...PLACES.sheremetyevo, inServiceArea: true },
    scheduledAt: null,
    carCount: 1,
    purpose: 'personal',
    estimate: 2865,
    total: 2865,
    wishes: [],
    createdAt: FIXTURE_TIME,
    km: 34,
    minutes: 45,
    routeSource: 'estimate',
    routePath: null,
    profileId: IDS.passenger,
    createdBy: IDS.passenger,
    paymentMethodId: IDS.cash,
    payment: { kind: 'cash', cardLast4: null, companyName: null, isUnavailable: false },
    costCenter: null,
    note: '',
    currency: 'RUB',
    tariff: TARIFF,
    isPriceApproved: false,
    reviewReasons: [],
    delivery: null,
    rider: null,
    transferNumber: null,
    routeRequestId: null,
    requestedDriverId: null,
    trackingUrl: null,
    trips: [buildTrip()],
    ...overrides,
  };
}

export function buildDriverTrip(
  overrides: Partial<Trip> = {},
  orderOverrides: Partial<DriverTrip['order']> = {},
): DriverTrip {
  return {
    ...buildTrip(overrides),
    order: { ...buildOrder(), paymentKind: 'cash', booker: CONTACTS.passenger, ...orderOverrides },
  };
}

export function buildDriver(overrides: Partial<Driver> = {}): Driver {
  return {
    id: IDS.driver,
    ...CONTACTS.driver,
    ...CAR,
    class: 'business',
    childSeats: {},
    acceptsPets: false,
    hasElderlyTraining: false,
    isBlocked: false,
    isOnShift: true,
    rating: 4.9,
    ratingCount: 12,
    ...overrides,
  };
}
