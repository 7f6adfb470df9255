import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Share } from 'react-native';
import { useOrderDraft } from '@/store/order-draft';
import { buildOrder, buildTrip, buildWish, IDS } from '@/test/fakes/fixtures';
import { createTranslator } from '@/test/fakes/translations';
import { PLACES } from '@/test/server/support/places';
import { advanceTime, renderApp } from './support/render-app';

const getInstantBefore = (seconds: number) => new Date(Date.now() - seconds * 1000).toISOString();
const buildPosition = ({ lat, lng }) => ({
  driverLat: lat,
  driverLng: lng,
  heading: 90,
  positionAt: getInstantBefore(0),
  etaMin: 6,
});
const RECEIPT = [
  { kind: 'ride', amount: 2865 },
  { kind: 'waiting', minutes: 4, amount: 100 },
];

async function renderOrder(trip = {}, order = {}) {
  const app = await renderApp(`/orders/${IDS.order}`, {
    routes: { 'GET /orders/:id': buildOrder({ trips: [buildTrip(trip)], ...order }) },
  });
  await screen.findByTestId('order-status');
  return app;
}

const renderFinishedOrder = (order = {}) =>
  renderOrder(
    { state: 'done', fare: 2965, receipt: RECEIPT, finishedAt: getInstantBefore(60) },
    { state: 'completed', total: 2965, ...order },
  );

test('the marker turns gray after 60 s with no new event', async () => {
  await renderOrder({ state: 'en_route', ...buildPosition(PLACES.arbat) });
  await advanceTime(50_000);
  expect(screen.getByTestId('car-marker-default')).toBeOnTheScreen();

  await advanceTime(12_000);

  expect(screen.getByTestId('car-marker-stale')).toBeOnTheScreen();
  expect(screen.getByText('updating')).toBeOnTheScreen();
});

test('the marker is animated to a new position', async () => {
  const { realtime } = await renderOrder({ state: 'en_route', ...buildPosition({ lat: 55.75, lng: 37.6 }) });
  const getLatitude = () => screen.getByTestId('car-marker-default').props.coordinate.latitude;
  await advanceTime(4000);

  const trip = { tripId: IDS.trip, orderId: IDS.order, driverId: IDS.driver, state: 'en_route' } as const;
  act(() => realtime.emit('trip:update', { ...trip, ...buildPosition({ lat: 55.751, lng: 37.6 }) }));
  await advanceTime(100);
  await advanceTime(2000);
  expect(getLatitude()).toBeGreaterThan(55.75);
  expect(getLatitude()).toBeLessThan(55.751);

  await advanceTime(5000);
  expect(getLatitude()).toBe(55.751);
});

test('an open order catches up without the socket', async () => {
  const { api } = await renderOrder({ state: 'searching' });
  api.setRoutes({ 'GET /orders/:id': buildOrder() });
  await advanceTime(31_000);

  expect(screen.getByTestId('order-status')).toHaveTextContent('Driver assigned');
});

test('free waiting turns into paid waiting', async () => {
  await renderOrder({ state: 'arrived', waitingStartedAt: getInstantBefore(590) });
  expect(screen.getByText('Free waiting')).toBeOnTheScreen();

  await advanceTime(75_000);

  expect(within(screen.getByTestId('waiting-meter')).getByText('+25 ₽')).toBeOnTheScreen();
});

test('a ride that has started cannot be cancelled', async () => {
  await renderOrder({ state: 'on_trip' }, { state: 'in_progress' });
  expect(screen.queryByText('Cancel order')).toBeNull();
});

test('a refused cancellation is explained and the order stays', async () => {
  const { api } = await renderOrder();
  api.refuse('POST /orders/:id/cancel', 'invalid_state');
  fireEvent.press(screen.getByText('Cancel order'));
  fireEvent.press(screen.getByText('Yes, cancel'));

  expect(await screen.findByText(createTranslator('en')('errors.codes.invalid_state'))).toBeOnTheScreen();
  expect(screen.getByTestId('order-status')).toHaveTextContent('Driver assigned');
});

test('a delivery speaks of a parcel', async () => {
  await renderOrder({ state: 'on_trip' }, { state: 'in_progress', class: 'delivery' });
  expect(screen.getByTestId('order-status')).toHaveTextContent('Parcel on its way');
});

test('a driver other than the requested one is announced as a substitute', async () => {
  await renderOrder({}, { requestedDriverId: IDS.dispatcher });
  expect(screen.getByText('A substitute driver is coming')).toBeOnTheScreen();
});

test('a wish is confirmed only when every car has confirmed it', async () => {
  const wish = buildWish({ code: 'pet' });
  const trips = [buildTrip({ confirmedWishIds: [wish.id] }), buildTrip({ id: 'second-trip', carNumber: 2 })];
  await renderOrder({}, { wishes: [wish], trips });
  expect(screen.queryByText('Confirmed by the driver')).toBeNull();
});

test('a finished nanny trip with no reported handover does not claim one', async () => {
  await renderFinishedOrder({ wishes: [buildWish({ code: 'nanny' })] });
  expect(screen.queryByText('Child handed over')).toBeNull();
});

test('the shared receipt is itemized and says that it is not fiscal', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderFinishedOrder();
  fireEvent.press(screen.getByText('Share receipt'));

  expect(share.mock.calls[0][0].message).toMatch(
    /Ride — 2\s865\s₽\nPaid waiting, 4\smin — 100\s₽\n\nTotal: 2\s965\s₽.*not a fiscal receipt/s,
  );
});

test('Return trip opens the builder with the addresses swapped', async () => {
  const { getPathname } = await renderFinishedOrder();
  fireEvent.press(screen.getByText('Return trip'));
  await advanceTime(0);

  expect(getPathname()).toBe('/order/new');
  expect(useOrderDraft.getState().draft).toMatchObject({
    origin: PLACES.sheremetyevo,
    destination: PLACES.tverskaya,
  });
});

test('an unknown order leads back to the trips', async () => {
  const { getPathname } = await renderApp(`/orders/${IDS.order}`);
  fireEvent.press(await screen.findByText('Go to my trips'));
  await advanceTime(0);
  expect(getPathname()).toBe('/trips');
});

test('an open tracking page stops showing the ride when its link expires', async () => {
  const { api } = await renderApp('/track/token', {
    role: null,
    routes: { 'GET /tracking/:token': buildOrder() },
  });
  expect(await screen.findByText('Сергей Волков')).toBeOnTheScreen();

  api.refuse('GET /tracking/:token', 'not_found');
  await advanceTime(6000);

  expect(screen.getByText('This link has expired')).toBeOnTheScreen();
});

test('a multi-car order counts its cars by state', async () => {
  const trips = (['arrived', 'en_route', 'en_route'] as const).map((state, index) =>
    buildTrip({ id: `trip-${index}`, carNumber: index + 1, state }),
  );
  await renderOrder({}, { carCount: 3, trips });

  expect(screen.getByTestId('status-hero')).toHaveTextContent(/2 on the way.*1 at the pickup/);
});

test('a cancelled order offers no return trip', async () => {
  await renderOrder({ state: 'cancelled' }, { state: 'cancelled' });
  const t = createTranslator('en');

  expect(screen.getByText(t('trips.repeat'))).toBeOnTheScreen();
  expect(screen.queryByText(t('trips.returnTrip'))).toBeNull();
});

test('the cars of an order that awaits approval are not shown as searching', async () => {
  const trips = [1, 2].map((carNumber) =>
    buildTrip({ id: `trip-${carNumber}`, carNumber, state: 'searching' }),
  );
  const order = buildOrder({ state: 'needs_dispatch', carCount: 2, trips });
  await renderApp(`/orders/${order.id}`, { routes: { 'GET /orders/:id': order } });

  const [firstCard] = await screen.findAllByTestId('car-card');

  expect(within(firstCard).getByText('Awaiting approval')).toBeOnTheScreen();
});
