import type { rentalEndpoints } from '@/domain/contracts/rentals';
import type { Handlers } from '@/server/http/handlers';
import { countOpenRentals, listRentals } from './load-rentals';
import { changeRentalState, createRental } from './save-rentals';

export const rentalHandlers: Handlers<typeof rentalEndpoints> = {
  'POST /rental-requests': (context, { user, body, headers }) =>
    createRental(context, user.id, body, headers['idempotency-key']),
  'GET /rental-requests': (context, { user, query }) => listRentals(context, { profileId: user.id }, query),
  'POST /rental-requests/:id/withdraw': (context, { user, params }) =>
    changeRentalState(context, user, params.id, { state: 'closed' }),
  'GET /dispatch/rental-requests': async (context, { query }) => {
    const [page, counts] = await Promise.all([
      listRentals(context, { state: query.state }, query),
      countOpenRentals(context),
    ]);
    return { ...page, counts };
  },
  'POST /dispatch/rental-requests/:id/state': (context, { user, params, body }) =>
    changeRentalState(context, user, params.id, body),
};
