import type { EndpointKey } from '@/domain/contracts/endpoints';
import { DomainError, ERROR_STATUSES, type ErrorCode, type FieldErrors } from '@/domain/errors';
import type { ApiResponse } from '@/lib/api';

interface RecordedRequest {
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Record<string, string>;
  body: Record<string, unknown>;
}

/** A response body, or a function that returns one or throws a `DomainError`. */
type Route<Key extends EndpointKey> =
  ApiResponse<Key> | ((request: RecordedRequest) => ApiResponse<Key> | Promise<ApiResponse<Key>>);
export type FakeRoutes = { [Key in EndpointKey]?: Route<Key> };
export type FakeApi = ReturnType<typeof createFakeApi>;

function matchRoute(keys: string[], requestLine: string) {
  if (keys.includes(requestLine)) return { key: requestLine, params: {} };
  for (const key of keys) {
    const match = new RegExp(`^${key.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
    if (match) return { key, params: { ...match.groups } };
  }
  return { key: requestLine, params: {} };
}

function waitUnlessAborted(delayMs: number, signal?: AbortSignal | null): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

/** An in-memory server behind `fetch`, so that the app's real HTTP client runs. Unknown routes answer 404. */
export function createFakeApi(initialRoutes: FakeRoutes = {}) {
  const routes: Record<string, unknown> = { ...initialRoutes };
  const delaysMs = new Map<string, number>();
  const errors = new Map<string, Error>();
  const requests: (RecordedRequest & { key: string })[] = [];

  async function runRoute(key: string, request: RecordedRequest) {
    const route = routes[key];
    if (errors.has(key)) throw errors.get(key);
    if (route === undefined) throw new DomainError('not_found', `The fake API has no route for ${key}`);
    return typeof route === 'function' ? route(request) : route;
  }

  const api = {
    /** While false, no request gets a response. */
    isReachable: true,

    /** Adds or replaces routes, and removes their delays and errors. */
    setRoutes(newRoutes: FakeRoutes) {
      Object.assign(routes, newRoutes);
      for (const key of Object.keys(newRoutes)) api.restore(key as EndpointKey);
    },
    /** Adds the routes that are not set yet. */
    setDefaultRoutes: (defaults: FakeRoutes) => void Object.assign(routes, { ...defaults, ...routes }),
    delay: (key: EndpointKey, delayMs: number) => void delaysMs.set(key, delayMs),
    fail: (key: EndpointKey) => void errors.set(key, new TypeError('Network request failed')),
    refuse: (key: EndpointKey, code: ErrorCode, fields?: FieldErrors) =>
      void errors.set(key, new DomainError(code, `${key} refused`, fields)),
    restore(key: EndpointKey) {
      delaysMs.delete(key);
      errors.delete(key);
    },
    listRequests: (key: EndpointKey) => requests.filter((request) => request.key === key),

    async fetch(url: RequestInfo | URL, init: RequestInit = {}): Promise<Response> {
      if (!api.isReachable) throw new TypeError('Network request failed');
      const { pathname, searchParams } = new URL(String(url));
      const knownKeys = [...Object.keys(routes), ...errors.keys(), ...delaysMs.keys()];
      const { key, params } = matchRoute(knownKeys, `${init.method} ${pathname.replace(/^\/api/, '')}`);
      const request = {
        params,
        query: Object.fromEntries(searchParams),
        headers: init.headers as Record<string, string>,
        body: JSON.parse(String(init.body ?? '{}')),
      };
      requests.push({ key, ...request });
      if (delaysMs.has(key)) await waitUnlessAborted(delaysMs.get(key)!, init.signal);
      try {
        return new Response(JSON.stringify(await runRoute(key, request)));
      } catch (error) {
        if (!(error instanceof DomainError)) throw error;
        return new Response(JSON.stringify(error.toBody()), { status: ERROR_STATUSES[error.code] });
      }
    },
  };
  return api;
}
