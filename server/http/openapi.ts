import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import { z } from 'zod';
import { ERROR_STATUSES, FIELD_ERROR_CODES } from '@/domain/errors';
import { routes, type Route } from './route-list';

const JSON_TYPE = 'application/json';

const errorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES)),
    message: z.string(),
    fields: z.record(z.string(), z.enum(FIELD_ERROR_CODES)).optional(),
    details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  })
  .meta({ id: 'Error' });

function describeRoute({ method, path, endpoint }: Route): RouteConfig {
  const { summary, access, params, query, headers, body, response, contentType, status = 200 } = endpoint;
  const successContent = contentType
    ? { [contentType]: { schema: {} } }
    : { [JSON_TYPE]: { schema: response } };
  return {
    method: method.toLowerCase() as RouteConfig['method'],
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    description: access === 'public' ? 'Needs no session.' : `Roles: ${access.join(', ')}.`,
    tags: path.split('/').slice(2, 3),
    security: access === 'public' ? [] : [{ session: [] }],
    request: { params, query, headers, body: body && { content: { [JSON_TYPE]: { schema: body } } } },
    responses: {
      [status]: { description: 'Success', content: successContent },
      default: { description: 'Error', content: { [JSON_TYPE]: { schema: errorSchema } } },
    },
  };
}

export function createOpenApiDocument(publicUrl: string): object {
  const generator = new OpenAPIHono();
  generator.openAPIRegistry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of routes) generator.openAPIRegistry.registerPath(describeRoute(route));
  return generator.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Kareta API', version: '1' },
    servers: [{ url: publicUrl }],
  });
}
