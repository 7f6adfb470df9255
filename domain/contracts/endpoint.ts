import type { z } from 'zod';
import type { Role } from '../enums';

export interface Endpoint {
  summary: string;
  /** The roles that may call the route, or `public` if it needs no session. */
  access: 'public' | readonly Role[];
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Keys are lower-case header names. */
  headers?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
  /** Defaults to 200. */
  status?: 200 | 201;
  /** Set for a file download. `response` then describes the bytes. */
  contentType?: string;
}

/** Keys are `METHOD /path`, relative to `/api`. */
export type EndpointTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Endpoint>;

type RequestPart = 'params' | 'query' | 'headers' | 'body';

/** What a client sends. */
export type RequestInput<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.input<E[Part]> };

/** What a handler receives after validation. */
export type ParsedRequest<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.output<E[Part]> };

export type ResponseBody<E extends Endpoint> = z.output<E['response']>;
