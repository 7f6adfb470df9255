import type { Endpoint, ParsedRequest, ResponseBody } from '@/domain/contracts/endpoint';
import type { ServerContext } from '@/server/context';
import type { SessionUser } from '@/server/sessions/session-store';
import type { SerializedJson } from './serialized-json';

export type { SessionUser };

type HandlerRequest<E extends Endpoint> = ParsedRequest<E> &
  (E['access'] extends 'public' ? { clientAddress: string } : { user: SessionUser; token: string });

type HandlerResult<E extends Endpoint> = ResponseBody<E> | SerializedJson<ResponseBody<E>>;

/** One function for each route of an endpoint table. It receives a validated and authorized request. */
export type Handlers<Table extends Record<keyof Table, Endpoint>> = {
  [Key in keyof Table]: (
    context: ServerContext,
    request: HandlerRequest<Table[Key]>,
  ) => HandlerResult<Table[Key]> | Promise<HandlerResult<Table[Key]>>;
};
