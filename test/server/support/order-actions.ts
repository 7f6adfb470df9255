export const CHILD_SEAT = { code: 'child_seat', seatCategory: '1', quantity: 1 };
export const NANNY_WISHES = [
  CHILD_SEAT,
  {
    code: 'nanny',
    children: [{ name: 'Маша', age: 4 }],
    guardianName: 'Ирина',
    guardianPhone: '+79160000001',
  },
];

export const getOrder = (user, id) => user.api.request('GET /orders/:id', { params: { id } });

export const listOrders = async (passenger, scope?) =>
  (await passenger.api.request('GET /orders', { query: { scope } })).items;

export const getDispatchOrder = (dispatcher, id) =>
  dispatcher.api.request('GET /dispatch/orders/:id', { params: { id } });

export const putWishes = (user, id, wishes) =>
  user.api.request('PUT /orders/:id/wishes', { params: { id }, body: { wishes } });

export const approveOrder = (dispatcher, id, body = {}) =>
  dispatcher.api.request('POST /dispatch/orders/:id/approve', { params: { id }, body });

export const assignDriver = (dispatcher, id, driver, options = {}) =>
  dispatcher.api.request('POST /dispatch/trips/:id/assign', {
    params: { id },
    body: { driverId: driver.id, ...options },
  });

export const setTripState = (driver, id, state, options = {}) =>
  driver.api.request('POST /trips/:id/state', { params: { id }, body: { state, ...options } });

export const reportHandover = (driver, id, body) =>
  driver.api.request('POST /trips/:id/handover', { params: { id }, body });

export const cancelOrder = (passenger, id) =>
  passenger.api.request('POST /orders/:id/cancel', { params: { id } });

export const cancelTrip = (passenger, id) =>
  passenger.api.request('POST /trips/:id/cancel', { params: { id } });

/** Resolves to the error code of each rejected request, and to `ok` for each fulfilled one, sorted. */
export async function collectOutcomes(requests) {
  const results = await Promise.allSettled(requests);
  return results.map((result) => (result.status === 'fulfilled' ? 'ok' : result.reason.code)).sort();
}
