import type { orderEndpoints } from '@/domain/contracts/orders';
import type { Handlers } from '@/server/http/handlers';
import { cancelOrder, cancelTrip, PASSENGER_REQUEST } from './cancel-order';
import { createOrder } from './create-order';
import { editWishes } from './edit-wishes';
import { listOrders } from './list-orders';
import { findOrder } from './load-orders';
import { changePayment } from './order-payment';
import { toOrderView } from './order-view';
import { listPastDrivers, listRecentPlaces } from './passenger-history';
import { createQuote } from './quote';
import { requireOrderAccess, updateOrder, updateTrip } from './update-order';

export const orderHandlers: Handlers<typeof orderEndpoints> = {
  'POST /quotes': (context, { body }) => createQuote(context, body),

  'POST /orders': async (context, { user, headers, body }) => {
    const command = {
      passenger: user,
      actor: user,
      request: body,
      idempotencyKey: headers['idempotency-key'],
    };
    return toOrderView(context, await createOrder(context, command));
  },

  'GET /orders': (context, { user, query }) => listOrders(context, user.id, query),

  'GET /orders/:id': async (context, { user, params }) =>
    toOrderView(context, requireOrderAccess(await findOrder(context, params.id), user)),

  'PUT /orders/:id/wishes': async (context, { user, params, body }) => {
    const order = await updateOrder(context, params.id, user, (edit) => editWishes(edit, body.wishes));
    return toOrderView(context, order);
  },

  'PUT /orders/:id/payment': async (context, { user, params, body }) => {
    const order = await updateOrder(context, params.id, user, (edit) =>
      changePayment(edit, body.paymentMethodId),
    );
    return toOrderView(context, order);
  },

  'POST /orders/:id/cancel': async (context, { user, params }) => {
    const order = await updateOrder(context, params.id, user, (edit) => cancelOrder(edit, PASSENGER_REQUEST));
    return toOrderView(context, order);
  },

  'POST /trips/:id/cancel': async (context, { user, params }) => {
    const order = await updateTrip(context, params.id, user, (edit, trip) =>
      cancelTrip(edit, trip, PASSENGER_REQUEST),
    );
    return toOrderView(context, order);
  },

  'GET /me/recent-places': (context, { user }) => listRecentPlaces(context, user.id),

  'GET /me/drivers': (context, { user }) => listPastDrivers(context, user.id),
};
