import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createNotFoundError } from '@/domain/errors';
import type { ServerContext } from '@/server/context';
import { registerApiRoutes, type HttpEnvironment } from './api-routes';
import { createMetrics } from './metrics';
import { createOpenApiDocument } from './openapi';
import { createErrorResponse, createResponse } from './responses';
import { toDomainError } from './to-domain-error';
import { createWebApp } from './web-app';

export function createHttpApp(context: ServerContext, webDirectory?: string): Hono<HttpEnvironment> {
  const { config, logger } = context;
  const app = new Hono<HttpEnvironment>();
  const metrics = createMetrics(context);
  const webApp = webDirectory ? createWebApp(config, webDirectory) : null;
  let openApiJson: string | undefined;

  if (config.corsOrigins.length > 0) {
    app.use(
      '/api/*',
      cors({ origin: config.corsOrigins, exposeHeaders: ['date', 'retry-after'], maxAge: 7200 }),
    );
  }
  registerApiRoutes(app, context, metrics);
  app.get('/api/openapi.json', () => {
    openApiJson ??= JSON.stringify(createOpenApiDocument(config.publicUrl));
    return createResponse(openApiJson, 200, 'application/json');
  });
  app.get('/metrics', ({ req }) => metrics.serveScrape(req.header('authorization')));

  // As a wildcard route, the web app would add a layer to every API request.
  app.notFound(({ req, env }) =>
    webApp && !req.path.startsWith('/api/')
      ? webApp.fetch(req.raw, env)
      : createErrorResponse(createNotFoundError('Route')),
  );
  app.onError((error) => createErrorResponse(toDomainError(error, logger)));
  return app;
}
