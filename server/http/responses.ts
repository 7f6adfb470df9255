import { ERROR_STATUSES, type DomainError } from '@/domain/errors';
import { SerializedJson } from './serialized-json';

export function createResponse(body: BodyInit, status: number, contentType: string): Response {
  return new Response(body, {
    status,
    headers: {
      'content-type': contentType,
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    },
  });
}

export function createJsonResponse(value: unknown, status: number): Response {
  const text = value instanceof SerializedJson ? value.text : JSON.stringify(value);
  return createResponse(text, status, 'application/json');
}

export function createErrorResponse(error: DomainError): Response {
  const response = createJsonResponse(error.toBody(), ERROR_STATUSES[error.code]);
  const retryAfterSeconds = error.details?.retryAfterSeconds;
  if (retryAfterSeconds) response.headers.set('retry-after', String(retryAfterSeconds));
  if (error.code === 'unauthorized') response.headers.set('www-authenticate', 'Bearer');
  return response;
}
