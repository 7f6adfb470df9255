import { NANNY_WISHES } from '../support/order-actions';
import { buildOrderBody, createOrder } from '../support/orders';
import { PLACES } from '../support/places';
import { requestRoute } from '../support/regular-routes';
import {
  ANY_DRIVER,
  ANY_PASSENGER,
  ANY_PASSENGER_OR_DISPATCHER,
  ANY_PASSENGER_OR_DRIVER,
  OWNER,
  OWNER_OR_DISPATCHER,
  PUBLIC,
  TRIP_DRIVER,
  TRIP_PARTICIPANT,
  TRIP_PARTICIPANT_OR_DISPATCHER,
} from './access-rules';
import { buildIdempotencyHeaders, buildPageRequest, buildPerson, buildRequestFor } from './fixture';

const WISHES = [
  ...NANNY_WISHES,
  { code: 'pet', petKind: 'dog', isGuideDog: false },
  { code: 'sign_meet', signText: 'Орлова' },
  { code: 'preferred_driver', driverId: null },
];

export const prepareOrderRequest =
  (body) =>
  ({ passenger }) =>
    buildRequestFor(createOrder(passenger), body);
export const prepareTripRequest =
  (state, body) =>
  ({ createTrip }) =>
    buildRequestFor(createTrip(state), body);
const prepareActiveRouteRequest =
  (body) =>
  ({ createActiveRoute }) =>
    buildRequestFor(createActiveRoute(), body);
const prepareOpenTrip = ({ createTrip }) => createTrip().then(() => ({}));

const buildRideDetails = () => ({
  wishes: WISHES,
  rider: buildPerson(),
  note: 'У шлагбаума',
  costCenter: 'Продажи',
});

export function buildOrderRequest({ server, passenger }) {
  const body = buildOrderBody(passenger, {
    ...buildRideDetails(),
    scheduledAt: server.clock.getInstantAfter({ hours: 5 }),
    delivery: { recipientName: 'Олег', recipientPhone: '+79160000002', cargo: 'Документы' },
    transferNumber: 'SU 100',
    acceptedEstimate: null,
  });
  return { headers: buildIdempotencyHeaders(), body };
}

function buildRouteRequest({ passenger }) {
  const schedule = { weekdays: [1], time: '08:00', permanentDriver: true };
  const places = { origin: PLACES.tverskaya, dest: PLACES.arbat };
  return {
    headers: buildIdempotencyHeaders(),
    body: { ...buildRideDetails(), ...schedule, ...places, paymentMethodId: passenger.cashMethodId },
  };
}

async function buildLocationRequest({ createTrip }) {
  const fix = { lat: 55.75, lng: 37.61, recordedAt: new Date().toISOString(), ageMs: 0, heading: 90 };
  return { body: { ...fix, tripId: (await createTrip('en_route')).id } };
}

export const RIDE_ROUTES = {
  'POST /quotes': [
    ANY_PASSENGER_OR_DISPATCHER,
    ({ passenger }) => ({ body: buildOrderBody(passenger, { wishes: WISHES }) }),
  ],
  // This request and the route request name the passenger's payment method.
  'POST /orders': [OWNER, buildOrderRequest],
  'GET /orders/:id': [OWNER_OR_DISPATCHER, prepareOrderRequest()],
  'PUT /orders/:id/wishes': [OWNER_OR_DISPATCHER, prepareOrderRequest({ wishes: WISHES })],
  'PUT /orders/:id/payment': [
    OWNER_OR_DISPATCHER,
    async ({ passenger, createCard }) =>
      buildRequestFor(createOrder(passenger), { paymentMethodId: (await createCard()).id }),
  ],
  'POST /orders/:id/cancel': [OWNER, prepareOrderRequest()],
  'POST /trips/:id/cancel': [OWNER_OR_DISPATCHER, prepareTripRequest('assigned')],
  'PUT /trips/:id/feedback': [OWNER, prepareTripRequest('done', { stars: 4, comment: 'Спасибо' })],
  'GET /tracking/:token': [
    PUBLIC,
    async ({ passenger }) => {
      const { trackingUrl } = await createOrder(passenger);
      return { params: { token: trackingUrl.split('/').at(-1) } };
    },
  ],

  'GET /driver/me': [ANY_DRIVER],
  'PUT /driver/shift': [ANY_DRIVER, () => ({ body: { isOnShift: true } })],
  'GET /driver/trips': [ANY_DRIVER, prepareOpenTrip],
  'POST /trips/:id/seen': [TRIP_DRIVER, prepareTripRequest('assigned')],
  'POST /trips/:id/checklist': [
    TRIP_DRIVER,
    async ({ createTrip }) => {
      const trip = await createTrip();
      return buildRequestFor(trip, { wishIds: [trip.order.wishes[0].id] });
    },
  ],
  'POST /trips/:id/state': [
    TRIP_DRIVER,
    prepareTripRequest('en_route', { state: 'arrived', delayMs: 0, position: { lat: 55.75, lng: 37.61 } }),
  ],
  'POST /trips/:id/handover': [
    TRIP_DRIVER,
    prepareTripRequest('on_trip', { outcome: 'handed_over', recipientName: 'Ирина', delayMs: 0 }),
  ],
  'POST /driver/location': [TRIP_DRIVER, buildLocationRequest],
  'EVENT driver:location': [TRIP_DRIVER, buildLocationRequest],

  'EVENT message:send': [
    TRIP_PARTICIPANT_OR_DISPATCHER,
    async ({ createTrip }) => ({
      body: { tripId: (await createTrip()).id, body: 'Выхожу', clientId: 'first' },
    }),
  ],
  'GET /trips/:id/chat': [TRIP_PARTICIPANT_OR_DISPATCHER, prepareTripRequest('assigned')],
  'GET /trips/:id/messages': [
    TRIP_PARTICIPANT_OR_DISPATCHER,
    async ({ createTrip }) => ({ ...(await buildRequestFor(createTrip())), ...buildPageRequest() }),
  ],
  'POST /trips/:id/messages/read': [
    TRIP_PARTICIPANT,
    prepareTripRequest('assigned', { sequence: 1_000_000 }),
  ],
  'GET /messages/unread': [ANY_PASSENGER_OR_DRIVER, prepareOpenTrip],

  'POST /route-requests': [OWNER, buildRouteRequest],
  'GET /route-requests': [
    ANY_PASSENGER,
    ({ passenger }) => requestRoute(passenger).then(() => buildPageRequest()),
  ],
  'GET /route-requests/:id': [OWNER_OR_DISPATCHER, prepareActiveRouteRequest()],
  'PUT /route-requests/:id/rides/:date': [
    OWNER_OR_DISPATCHER,
    async ({ createActiveRoute }) => {
      const { id, rides } = await createActiveRoute();
      return { params: { id, date: rides.at(-1).date }, body: { isSkipped: true } };
    },
  ],
  'PUT /route-requests/:id/pause': [
    OWNER_OR_DISPATCHER,
    prepareActiveRouteRequest({ pause: { startDate: '2099-01-01', endDate: '2099-01-10' } }),
  ],
  'PUT /route-requests/:id/payment': [
    OWNER_OR_DISPATCHER,
    ({ passenger }) => buildRequestFor(requestRoute(passenger), { paymentMethodId: passenger.cashMethodId }),
  ],
  'POST /route-requests/:id/end': [OWNER_OR_DISPATCHER, prepareActiveRouteRequest()],
};
