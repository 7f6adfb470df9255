import type { ErrorCode, ErrorDetails, FieldErrors } from '@/domain/errors';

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
