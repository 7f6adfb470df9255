import { ERROR_STATUSES, type ErrorBody } from '@/domain/errors';
import type { Api } from './api';
import { ApiError, NO_RESPONSE_STATUS } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

interface HttpApiOptions {
  serverUrl: string;
  getToken(): string | null;
  /** Called with the token that the server refused. */
  onUnauthorized?(token: string): void;
  onReachability?(isReachable: boolean): void;
  /** Called with the response's Date header and the phone's clock before and after the request. */
  onServerTime?(sample: { serverTimeMs: number; sentAtMs: number; receivedAtMs: number }): void;
}

interface UntypedInput {
  params?: object;
  query?: object;
  headers?: object;
  body?: unknown;
  signal?: AbortSignal;
}

function buildPath(template: string, { params = {}, query = {} }: UntypedInput): string {
  const path = Object.entries(params).reduce(
    (result, [name, value]) => result.replace(`:${name}`, encodeURIComponent(value)),
    template,
  );
  const queryEntries = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
  const search = new URLSearchParams(queryEntries.map(([name, value]) => [name, String(value)])).toString();
  return search ? `${path}?${search}` : path;
}

/** Throws a plain Error for a body that our server did not write, such as a proxy's error page. */
async function readApiError(response: Response): Promise<ApiError> {
  const body: ErrorBody = await response.json();
  if (typeof body.code !== 'string') throw new Error(`HTTP ${response.status} response has no error code`);
  // A newer server may send a code that this build cannot translate.
  return new ApiError(
    response.status,
    body.code in ERROR_STATUSES ? body : { ...body, code: 'internal_error' },
  );
}

export function createHttpApi(options: HttpApiOptions): Api {
  async function fetchResponse(key: string, input: UntypedInput, signal: AbortSignal): Promise<Response> {
    const [method, pathTemplate = ''] = key.split(' ');
    const token = options.getToken();
    const hasBody = method !== 'GET' && (method !== 'DELETE' || input.body !== undefined);
    const sentAtMs = Date.now();
    const response = await fetch(`${options.serverUrl}/api${buildPath(pathTemplate, input)}`, {
      method,
      signal,
      headers: {
        ...(hasBody && { 'content-type': 'application/json' }),
        ...(token !== null && { authorization: `Bearer ${token}` }),
        ...input.headers,
      },
      body: hasBody ? JSON.stringify(input.body ?? {}) : undefined,
    });
    if (!response.ok) {
      const error = await readApiError(response);
      if (error.status === 401 && token !== null) options.onUnauthorized?.(token);
      throw error;
    }
    const serverTimeMs = Date.parse(response.headers.get('date') ?? '');
    if (!Number.isNaN(serverTimeMs))
      options.onServerTime?.({ serverTimeMs, sentAtMs, receivedAtMs: Date.now() });
    return response;
  }

  async function sendRequest<Result>(
    key: string,
    input: UntypedInput,
    readBody: (response: Response) => Promise<Result>,
  ) {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timeoutId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    input.signal?.addEventListener('abort', abortRequest);
    try {
      const result = await readBody(await fetchResponse(key, input, controller.signal));
      options.onReachability?.(true);
      return result;
    } catch (error) {
      if (input.signal?.aborted) throw error;
      options.onReachability?.(error instanceof ApiError);
      if (error instanceof ApiError) throw error;
      const code = controller.signal.aborted ? 'timeout' : 'network';
      throw new ApiError(NO_RESPONSE_STATUS, { code, message: `${key} failed (${code}): ${String(error)}` });
    } finally {
      clearTimeout(timeoutId);
      input.signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    request: (key, ...[input]) => sendRequest(key, input ?? {}, (response) => response.json()),
    download: (key, ...[input]) =>
      sendRequest(key, input ?? {}, async (response) => ({
        bytes: new Uint8Array(await response.arrayBuffer()),
        contentType: response.headers.get('content-type') ?? 'application/octet-stream',
      })),
  };
}
