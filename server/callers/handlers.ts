import type { callerEndpoints } from '@/domain/contracts/callers';
import type { Handlers } from '@/server/http/handlers';
import { createOrder } from '@/server/orders/create-order';
import { toOrderView } from '@/server/orders/order-view';
import { createCaller, findCaller, requirePassenger } from './callers';

export const callerHandlers: Handlers<typeof callerEndpoints> = {
  'POST /dispatch/callers/lookup': async (context, { body }) => ({
    caller: await findCaller(context, body.phone),
  }),

  'POST /dispatch/callers': (context, { body }) => createCaller(context, body),

  'POST /dispatch/callers/:id/orders': async (context, { user, params, headers, body }) => {
    const passenger = await requirePassenger(context, params.id);
    const command = { passenger, actor: user, request: body, idempotencyKey: headers['idempotency-key'] };
    return toOrderView(context, await createOrder(context, command));
  },
};
