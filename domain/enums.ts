export const ROLES = ['passenger', 'dispatcher', 'driver'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['ru', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const PASSENGER_CLASSES = ['comfort_plus', 'minivan', 'business', 'vip'] as const;
export const SERVICE_CLASSES = [...PASSENGER_CLASSES, 'delivery'] as const;
export type ServiceClass = (typeof SERVICE_CLASSES)[number];

export const ORDER_STATES = [
  'new',
  'needs_dispatch',
  'confirmed',
  'in_progress',
  'completed',
  'cancelled',
] as const;
export type OrderState = (typeof ORDER_STATES)[number];
export const FINISHED_ORDER_STATES: readonly OrderState[] = ['completed', 'cancelled'];

export const DRIVER_TRIP_STATES = ['en_route', 'arrived', 'on_trip', 'done'] as const;
export type DriverTripState = (typeof DRIVER_TRIP_STATES)[number];

export const TRIP_STATES = ['searching', 'assigned', ...DRIVER_TRIP_STATES, 'cancelled'] as const;
export type TripState = (typeof TRIP_STATES)[number];
export const FINISHED_TRIP_STATES: readonly TripState[] = ['done', 'cancelled'];

export const WISH_CODES = [
  'child_seat',
  'nanny',
  'pet',
  'luggage',
  'elderly_help',
  'sign_meet',
  'preferred_driver',
  'silent',
] as const;
export type WishCode = (typeof WISH_CODES)[number];

export const SEAT_CATEGORIES = ['0+', '1', '2', '3'] as const;
export type SeatCategory = (typeof SEAT_CATEGORIES)[number];

export const PET_KINDS = ['dog', 'cat', 'other'] as const;
export const PET_SIZES = ['small', 'medium', 'large'] as const;

export const PAYMENT_KINDS = ['cash', 'card', 'corporate'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

export const PURPOSES = ['personal', 'business'] as const;
export type Purpose = (typeof PURPOSES)[number];

export const PLACE_KINDS = [
  'house',
  'street',
  'town',
  'airport',
  'terminal',
  'station',
  'metro',
  'landmark',
  'pin',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const ROUTE_SOURCES = ['estimate', 'valhalla'] as const;
export type RouteSource = (typeof ROUTE_SOURCES)[number];

export const REVIEW_REASONS = ['elderly_help', 'out_of_area', 'many_cars', 'preferred_driver'] as const;
export type ReviewReason = (typeof REVIEW_REASONS)[number];

export const DISPATCH_CANCEL_REASONS = [
  'passenger_request',
  'no_show',
  'no_car',
  'declined',
  'other',
] as const;
export const CANCEL_REASONS = [...DISPATCH_CANCEL_REASONS, 'account_deleted'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export const FARE_CORRECTION_REASONS = ['toll', 'parking', 'discount', 'other'] as const;

export const ROUTE_REQUEST_STATES = ['new', 'active', 'declined', 'ended'] as const;
export type RouteRequestState = (typeof ROUTE_REQUEST_STATES)[number];

export const RENTAL_REQUEST_STATES = ['new', 'contacted', 'closed'] as const;
export type RentalRequestState = (typeof RENTAL_REQUEST_STATES)[number];
