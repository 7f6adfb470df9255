import {
  ERROR_STATUSES,
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
  type FieldErrors,
} from '@/domain/errors';

export type ApiErrorCode = ErrorCode | 'timeout' | 'network';

interface ApiErrorBody {
  code: ApiErrorCode;
  message: string;
  fields?: FieldErrors;
  details?: ErrorDetails;
}

/** The status of a request that got no response. */
export const NO_RESPONSE_STATUS = 0;

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fields: FieldErrors;
  readonly details: ErrorDetails;

  constructor(
    readonly status: number,
    body: ApiErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.details = body.details ?? {};
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True if the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === NO_RESPONSE_STATUS || error.status === 429 || error.status >= 500)
  );
}

export function getFieldErrors(error: unknown): FieldErrors {
  return error instanceof ApiError ? error.fields : {};
}

/** A malformed id or token in a link fails validation, which to the user means the same as not found. */
export function isMissingResourceError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'validation_failed');
}

/** Converts the refusal in a socket acknowledgement, which has no HTTP status of its own. */
export function toApiError(body: ErrorBody): ApiError {
  return new ApiError(ERROR_STATUSES[body.code], body);
}
