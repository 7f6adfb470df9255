import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildWish } from '@/test/fakes/fixtures';
import { createTranslator } from '@/test/fakes/translations';
import {
  buildCandidate,
  buildDispatchOrder,
  buildDispatchTrip,
  renderDispatchOrder,
} from './support/console';

function buildEventOrder(carCount, overrides = {}) {
  const trips = Array.from({ length: carCount }, (_, index) =>
    buildDispatchTrip({ id: `trip-${index}`, carNumber: index + 1, state: 'searching' }),
  );
  return buildDispatchOrder({ trips, ...overrides });
}

const AWAITING_APPROVAL = {
  state: 'needs_dispatch',
  customReasons: ['awaiting_approval'],
  reviewReasons: ['out_of_area'],
};

test.each([
  ['ru', 1, 'Будет отменена 1 машина.'],
  ['ru', 2, 'Будут отменены 2 машины.'],
  ['ru', 5, 'Будет отменено 5 машин.'],
  ['en', 1, '1 car will be cancelled.'],
  ['en', 2, '2 cars will be cancelled.'],
  ['en', 5, '5 cars will be cancelled.'],
])('the cancel dialog in %s for %i cars reads "%s"', async (language, carCount, expectedText) => {
  await renderDispatchOrder(buildEventOrder(carCount), {}, language);
  fireEvent.press(await screen.findByText(createTranslator(language)('dispatch.cancel.order.confirm')));
  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
});

test.each([
  ['ru', 1, 'Итого за 1 машину'],
  ['ru', 2, 'Итого за 2 машины'],
  ['ru', 5, 'Итого за 5 машин'],
  ['en', 1, 'Total for 1 car'],
  ['en', 2, 'Total for 2 cars'],
  ['en', 5, 'Total for 5 cars'],
])('the approval dialog in %s for %i cars reads "%s"', async (language, carCount, expectedText) => {
  await renderDispatchOrder(buildEventOrder(carCount, AWAITING_APPROVAL), {}, language);
  fireEvent.press(await screen.findByText(createTranslator(language)('dispatch.approve.action')));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['ru', 2, 'Назначить 2 машины?'],
  ['ru', 5, 'Назначить 5 машин?'],
  ['en', 2, 'Fill 2 cars?'],
  ['en', 5, 'Fill 5 cars?'],
])('the fill dialog in %s for %i cars reads "%s"', async (language, carCount, expectedText) => {
  await renderDispatchOrder(buildEventOrder(carCount), {}, language);
  fireEvent.press(await screen.findByText(createTranslator(language)('dispatch.fill.action')));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an alert names the car and says what to do next', async () => {
  const trips = [
    buildDispatchTrip(),
    buildDispatchTrip({ id: 'trip-2', carNumber: 2, alerts: ['not_set_off'] }),
  ];
  await renderDispatchOrder(buildDispatchOrder({ trips, alerts: ['not_set_off'] }));

  expect(await screen.findByText('Driver has not set off · Car 2')).toBeOnTheScreen();
  expect(screen.getByText('Call the driver or replace them.')).toBeOnTheScreen();
});

test('a waiting order that is not approved asks for approval, not for a driver', async () => {
  await renderDispatchOrder(buildDispatchOrder({ ...AWAITING_APPROVAL, alerts: ['waiting_for_driver'] }));

  expect(await screen.findByText('Needs approval')).toBeOnTheScreen();
  expect(screen.queryByText(/Assign a driver/)).toBeNull();
});

test('only the ticked wishes are overridden', async () => {
  const wishes = [buildWish({ code: 'pet' }), buildWish({ code: 'luggage', quantity: 5 })];
  const order = buildDispatchOrder({ wishes });
  const { api } = await renderDispatchOrder(order, {
    'GET /dispatch/trips/:id/drivers': [buildCandidate({ unmetWishIds: wishes.map((wish) => wish.id) })],
    'POST /dispatch/trips/:id/assign': order,
  });

  fireEvent.press(await screen.findByText('Assign a driver'));
  fireEvent.press(await screen.findByLabelText('Assign Сергей Волков'));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Pet' }));
  fireEvent.press(screen.getByText('Assign anyway'));
  await screen.findByText('Сергей Волков is assigned');

  expect(api.listRequests('POST /dispatch/trips/:id/assign')[0].body.overriddenWishIds).toEqual([
    wishes[0].id,
  ]);
});

test('a driver with an overlapping booking cannot be chosen, and the clash is named', async () => {
  const conflict = {
    orderId: 'other',
    orderNumber: 1007,
    start: '2027-01-15T07:00:00Z',
    end: '2027-01-15T08:10:00Z',
  };
  await renderDispatchOrder(buildDispatchOrder(), {
    'GET /dispatch/trips/:id/drivers': [buildCandidate({ conflict })],
  });

  fireEvent.press(await screen.findByText('Assign a driver'));

  expect(await screen.findByLabelText('Assign Сергей Волков')).toBeDisabled();
  expect(screen.getByText(/Order No\.\s1007, 10:00–11:10/)).toBeOnTheScreen();
});

test('a discount is sent as a negative amount', async () => {
  const trips = [buildDispatchTrip({ state: 'done', fare: 2865, receipt: [{ kind: 'ride', amount: 2865 }] })];
  const order = buildDispatchOrder({ state: 'completed', trips });
  const { api } = await renderDispatchOrder(order, { 'POST /dispatch/trips/:id/fare-corrections': order });

  fireEvent.press(await screen.findByText('Correct the fare'));
  fireEvent.press(screen.getByText('Discount'));
  fireEvent.changeText(screen.getByLabelText('Amount, ₽'), '150,50');
  fireEvent.press(screen.getByText('Add to the receipt'));
  await screen.findByText('Receipt corrected');

  expect(api.listRequests('POST /dispatch/trips/:id/fare-corrections')[0].body).toMatchObject({
    amount: -150.5,
    currentFare: 2865,
  });
});

test('a handover is recorded to the adult named in the wish', async () => {
  const order = buildDispatchOrder({
    wishes: [buildWish({ code: 'nanny', guardianName: 'Ирина' })],
    trips: [buildDispatchTrip({ state: 'on_trip' })],
  });
  const { api } = await renderDispatchOrder(order, { 'POST /dispatch/trips/:id/handover': order });

  fireEvent.press(await screen.findByText('Record the handover'));
  fireEvent.press(screen.getByText('Record'));
  await screen.findByText('Recorded');

  expect(api.listRequests('POST /dispatch/trips/:id/handover')[0].body).toMatchObject({
    outcome: 'handed_over',
    recipientName: 'Ирина',
  });
});

test('a failed cancellation is shown and keeps the comment', async () => {
  const { api } = await renderDispatchOrder(buildDispatchOrder());
  api.refuse('POST /dispatch/orders/:id/cancel', 'internal_error');

  fireEvent.press(await screen.findByText('Cancel order'));
  fireEvent.changeText(screen.getByLabelText('Comment for the passenger'), 'Road closed');
  fireEvent.press(screen.getAllByText('Cancel order').at(-1));

  expect(await screen.findByText(createTranslator('en')('errors.codes.internal_error'))).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Road closed')).toBeOnTheScreen();
});

test('a car that is away from any address is described by its vicinity', async () => {
  const position = { driverLat: 55.88, driverLng: 37.45, positionAt: new Date().toISOString() };
  const order = buildDispatchOrder({ trips: [buildDispatchTrip({ state: 'en_route', ...position })] });
  await renderDispatchOrder(order, {
    'GET /places/nearest': {
      ...order.originPlace,
      kind: 'pin',
      vicinity: { label: 'Химки', distanceKm: 1.2 },
    },
  });

  expect(await screen.findByText('1.2 km from Химки')).toBeOnTheScreen();
});
