import type { paymentMethodEndpoints } from '@/domain/contracts/payment-methods';
import type { Handlers } from '@/server/http/handlers';
import { addPaymentMethod, removePaymentMethod, setDefaultPaymentMethod } from './edit-payment-methods';
import { listPaymentMethods } from './payment-methods';

export const paymentMethodHandlers: Handlers<typeof paymentMethodEndpoints> = {
  'GET /payment-methods': (context, { user }) => listPaymentMethods(context, user.id),
  'POST /payment-methods': (context, { user, body }) => addPaymentMethod(context, user.id, body),
  'POST /payment-methods/:id/default': async (context, { user, params }) => {
    await setDefaultPaymentMethod(context, user.id, params.id);
    return { ok: true };
  },
  'DELETE /payment-methods/:id': async (context, { user, params }) => {
    await removePaymentMethod(context, user.id, params.id);
    return { ok: true };
  },
};
