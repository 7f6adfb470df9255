import type { HttpBindings } from '@hono/node-server';
import type { Context, Hono } from 'hono';
import type { Endpoint } from '@/domain/contracts/endpoint';
import { parseInput } from '@/domain/contracts/field-errors';
import type { ServerContext } from '@/server/context';
import { handlerTable } from '@/server/handler-table';
import { createAccessCheck, type Caller } from './access';
import { readJsonBody } from './json-body';
import type { Metrics } from './metrics';
import { createErrorResponse, createJsonResponse, createResponse } from './responses';
import { routes } from './route-list';
import { toDomainError } from './to-domain-error';

export interface HttpEnvironment {
  Bindings: HttpBindings;
}

type UntypedHandler = (context: ServerContext, request: object) => unknown;

async function parseRequest(
  { params, query, headers, body }: Endpoint,
  { req, env }: Context<HttpEnvironment>,
) {
  return {
    params: params && parseInput(params, req.param()),
    query: query && parseInput(query, req.query()),
    body: body && parseInput(body, await readJsonBody(env.incoming)),
    headers: headers && parseInput(headers, env.incoming.headers),
  };
}

function createSuccessResponse({ contentType, status = 200 }: Endpoint, result: unknown): Response {
  return contentType
    ? createResponse(result as BodyInit, status, contentType)
    : createJsonResponse(result, status);
}

/** Registers every endpoint as a single Hono handler: middleware layers are measurable on the hot path. */
export function registerApiRoutes(
  app: Hono<HttpEnvironment>,
  context: ServerContext,
  metrics: Metrics,
): void {
  const checkAccess = createAccessCheck(context);

  for (const { key, method, path, endpoint } of routes) {
    const handler = handlerTable[key] as UntypedHandler;
    // Logs name the route and never the URL, which can hold a tracking token or a searched address.
    const logger = context.logger.child({ route: key });

    app.on(method, path, async (http) => {
      const startTime = performance.now();
      let caller: Caller | undefined;
      let response: Response;
      try {
        caller = await checkAccess(http.env.incoming, endpoint.access);
        const request = Object.assign(await parseRequest(endpoint, http), caller);
        response = createSuccessResponse(endpoint, await handler(context, request));
      } catch (error) {
        response = createErrorResponse(toDomainError(error, logger));
      }
      const durationMs = performance.now() - startTime;
      metrics.recordRequest(key, response.status, durationMs);
      logger.info(
        { status: response.status, durationMs: Math.round(durationMs), userId: caller?.user?.id },
        'Request',
      );
      return response;
    });
  }
}
