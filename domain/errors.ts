/** HTTP status by error code. The app translates each code. */
export const ERROR_STATUSES = {
  unauthorized: 401,
  forbidden: 403,
  account_blocked: 403,
  not_found: 404,
  invalid_state: 409,
  price_changed: 409,
  order_not_approved: 409,
  wishes_locked: 409,
  assignment_changed: 409,
  driver_busy: 409,
  driver_blocked: 409,
  driver_has_active_trip: 409,
  driver_route_conflict: 409,
  nanny_busy: 409,
  nanny_blocked: 409,
  handover_pending: 409,
  trip_cancelled: 409,
  chat_closed: 409,
  feedback_locked: 409,
  ride_in_progress: 409,
  cannot_block_self: 409,
  payload_too_large: 413,
  validation_failed: 422,
  idempotency_key_reused: 422,
  corporate_unavailable: 422,
  corporate_limit_exceeded: 422,
  limit_reached: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  sms_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'too_long',
  'too_small',
  'too_large',
  'invalid_characters',
  'invalid_number',
  'invalid_date',
  'invalid_time',
  'invalid_phone',
  'phone_digit_count',
  'phone_taken',
  'invalid_plate',
  'code_incorrect',
  'code_expired',
  'consent_required',
  'invalid_company_code',
  'company_code_unknown',
  'invalid_card_digits',
  'corporate_unavailable',
  'corporate_limit_exceeded',
  'date_in_past',
  'scheduled_too_soon',
  'scheduled_too_far',
  'preorder_required',
  'same_as_origin',
  'seat_category_required',
  'too_many_child_seats',
  'nanny_requires_child_seat',
  'duplicate_wish',
  'wish_not_for_delivery',
  'unknown_driver',
  'price_below_surcharges',
] as const;
export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

/** Maps a dotted request path, such as `delivery.recipientPhone`, to its error code. */
export type FieldErrors = Record<string, FieldErrorCode>;

/** Values that the translated message names, such as the conflicting `orderNumber`. */
export type ErrorDetails = Record<string, string | number>;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: FieldErrors;
  details?: ErrorDetails;
}

export class DomainError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: FieldErrors,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields, details: this.details };
  }
}

export function createValidationError(fields: FieldErrors): DomainError {
  const summary = Object.entries(fields).map(([path, code]) => `${path}: ${code}`);
  return new DomainError('validation_failed', `Invalid request (${summary.join(', ')})`, fields);
}

export function createNotFoundError(resourceName: string): DomainError {
  return new DomainError('not_found', `${resourceName} not found`);
}
