import { PLACES } from '../support/places';
import { requestRental } from '../support/rentals';
import { generatePhone } from '../support/users';
import { ANY_PASSENGER, ANY_USER, OWNER, PUBLIC } from './access-rules';
import { buildIdempotencyHeaders, buildPageRequest, buildRequestFor } from './fixture';

const createFavorite = ({ api }) => api.request('POST /places', { body: PLACES.tverskaya });

/** For a route that reads the caller's own history: a finished trip is what it could leak to others. */
const prepareHistoryRequest = (request) => (fixture) => fixture.createTrip('done').then(() => request);

async function buildSignIn({ server }) {
  const phone = generatePhone();
  await server.api.request('POST /sessions/code', { body: { phone } });
  return {
    body: { phone, code: server.sms.getLatestCode(phone), consent: true, name: 'Олег', language: 'ru' },
  };
}

export const ACCOUNT_ROUTES = {
  'GET /health': [PUBLIC],
  'GET /config': [PUBLIC],
  'GET /openapi.json': [PUBLIC],
  'POST /sessions/code': [PUBLIC, () => ({ body: { phone: generatePhone(), language: 'en' } })],
  'POST /sessions': [PUBLIC, buildSignIn],
  'DELETE /sessions/current': [ANY_USER],

  'GET /me': [ANY_USER],
  'PATCH /me': [ANY_USER, () => ({ body: { name: 'Олег', language: 'en', pushToken: 'token' } })],
  'GET /me/deletion': [ANY_PASSENGER],
  'DELETE /me': [ANY_PASSENGER],
  'GET /me/recent-places': [ANY_PASSENGER, prepareHistoryRequest({})],
  'GET /me/drivers': [ANY_PASSENGER, prepareHistoryRequest({})],
  'GET /orders': [
    ANY_PASSENGER,
    prepareHistoryRequest(buildPageRequest({ scope: 'past', purpose: 'personal' })),
  ],
  'GET /notices': [ANY_USER, prepareHistoryRequest(buildPageRequest())],
  'GET /notices/unread': [ANY_USER],
  'POST /notices/read': [ANY_USER, () => ({ body: { lastId: 1 } })],
  'POST /feedback': [ANY_PASSENGER, () => ({ body: { stars: 4, comment: 'Удобно' } })],

  'GET /tariffs': [ANY_USER],
  'GET /places/search': [ANY_USER, () => ({ query: { q: 'Химки', lat: 55.7, lng: 37.6 } })],
  'GET /places/nearest': [ANY_USER, () => ({ query: { lat: 55.7, lng: 37.6 } })],
  'GET /places': [ANY_PASSENGER, ({ passenger }) => createFavorite(passenger).then(() => ({}))],
  'POST /places': [ANY_PASSENGER, () => ({ body: { ...PLACES.arbat, kind: 'house', entrance: '2' } })],
  'PATCH /places/:id': [
    OWNER,
    ({ passenger }) => buildRequestFor(createFavorite(passenger), { label: 'Дом' }),
  ],
  'DELETE /places/:id': [OWNER, ({ passenger }) => buildRequestFor(createFavorite(passenger))],

  'GET /payment-methods': [ANY_PASSENGER],
  'POST /payment-methods': [
    ANY_PASSENGER,
    async ({ createCompany }) => ({ body: { kind: 'corporate', companyCode: (await createCompany()).code } }),
  ],
  'POST /payment-methods/:id/default': [OWNER, ({ createCard }) => buildRequestFor(createCard())],
  'DELETE /payment-methods/:id': [OWNER, ({ createCard }) => buildRequestFor(createCard())],

  'POST /rental-requests': [
    ANY_PASSENGER,
    () => ({
      headers: buildIdempotencyHeaders(),
      body: { class: 'vip', startDate: '2099-01-01', months: 6, comment: 'Седан' },
    }),
  ],
  'GET /rental-requests': [
    ANY_PASSENGER,
    ({ passenger }) => requestRental(passenger).then(() => buildPageRequest()),
  ],
  'POST /rental-requests/:id/withdraw': [OWNER, ({ passenger }) => buildRequestFor(requestRental(passenger))],
};
