import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildDriver, buildProfile, CASH_METHOD } from '@/test/fakes/fixtures';
import { buildDispatchOrder, buildQueuePage, renderConsole, renderDispatchOrder } from './support/console';
import { advanceTime } from './support/render-app';

const CARD_METHOD = { ...CASH_METHOD, id: 'card', kind: 'card', cardLast4: '4242', isDefault: false };
const CALLER = {
  ...buildProfile(),
  favorites: [],
  recentPlaces: [],
  paymentMethods: [CASH_METHOD, CARD_METHOD],
  pastDrivers: [],
  openOrders: [],
};

async function lookUpCaller() {
  fireEvent.changeText(await screen.findByLabelText('Caller’s phone'), '8 916 123-45-67');
  fireEvent.press(screen.getByText('Find'));
}

test('on a phone an order opens over the queue, and Back returns to it', async () => {
  const order = buildDispatchOrder();
  await renderConsole('/dispatch', {
    'GET /dispatch/orders': buildQueuePage([order]),
    'GET /dispatch/orders/:id': order,
  });

  fireEvent.press(await screen.findByText('No. 1042'));
  expect(await screen.findByText('Order No. 1042')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search orders')).toBeNull();

  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByLabelText('Search orders')).toBeOnTheScreen();
});

test('More leads to the sections that the bottom bar has no room for', async () => {
  const { getPathname } = await renderConsole('/dispatch');

  fireEvent.press(await screen.findByText('More'));
  fireEvent.press(screen.getByText('Tariffs'));

  await screen.findByText('How a fare adds up');
  expect(getPathname()).toBe('/dispatch/tariffs');
});

test('auto-assign can be turned off', async () => {
  await renderConsole('/dispatch', { 'PUT /dispatch/auto-assign': ({ body }) => body });

  fireEvent.press(await screen.findByLabelText('Auto-assign: 60 s'));
  fireEvent.press(screen.getByRole('switch'));
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByLabelText('Auto-assign is off')).toBeOnTheScreen();
});

test('a known caller gets the order builder with their own payment methods', async () => {
  await renderConsole('/dispatch/phone-order', { 'POST /dispatch/callers/lookup': { caller: CALLER } });
  await lookUpCaller();
  expect(await screen.findByText(/4242/)).toBeOnTheScreen();
});

test('an unfinished phone order comes back when the caller rings again', async () => {
  await renderConsole('/dispatch/phone-order', { 'POST /dispatch/callers/lookup': { caller: CALLER } });
  await lookUpCaller();
  fireEvent.press(await screen.findByText(/4242/));

  fireEvent.press(screen.getByLabelText('Back'));
  await lookUpCaller();

  expect(await screen.findByRole('radio', { name: /4242/ })).toBeChecked();
});

test('a staff member’s number is refused with the cause', async () => {
  const { api } = await renderConsole('/dispatch/phone-order');
  api.refuse('POST /dispatch/callers/lookup', 'validation_failed', { phone: 'phone_taken' });
  await lookUpCaller();
  expect(await screen.findByText(/a staff member’s number/)).toBeOnTheScreen();
});

test('the payment is changed to another of the passenger’s methods', async () => {
  const order = buildDispatchOrder();
  const { api } = await renderDispatchOrder(order, {
    'POST /dispatch/callers/lookup': { caller: CALLER },
    'PUT /orders/:id/payment': order,
  });

  fireEvent.press(await screen.findByLabelText('Edit payment method'));
  fireEvent.press(await screen.findByText(/4242/));
  await screen.findByText('Order updated');

  expect(api.listRequests('PUT /orders/:id/payment')[0].body).toEqual({ paymentMethodId: CARD_METHOD.id });
});

test('a wish is added for the passenger', async () => {
  const order = buildDispatchOrder();
  const { api } = await renderDispatchOrder(order, {
    'POST /dispatch/callers/lookup': { caller: CALLER },
    'PUT /orders/:id/wishes': order,
  });

  fireEvent.press(await screen.findByLabelText('Edit wishes'));
  fireEvent.press(screen.getByText('Silent ride'));
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Order updated');

  expect(api.listRequests('PUT /orders/:id/wishes')[0].body).toEqual({ wishes: [{ code: 'silent' }] });
});

test('the roster is searched by a plate typed in Latin letters', async () => {
  const drivers = [buildDriver(), buildDriver({ id: 'other', name: 'Артём Лебедев', plate: 'К741МН797' })];
  await renderConsole('/dispatch/fleet', {
    'GET /dispatch/drivers': drivers.map((driver) => ({ ...driver, activeTrip: null, position: null })),
  });
  await screen.findByText('Сергей Волков');

  fireEvent.changeText(screen.getByLabelText('Search'), 'k741');
  await advanceTime(1000);

  expect(screen.getByText('Артём Лебедев')).toBeOnTheScreen();
  expect(screen.queryByText('Сергей Волков')).toBeNull();
});

test('an invalid plate is reported on its field', async () => {
  await renderConsole('/dispatch/fleet', {}, 'ru');

  fireEvent.press(await screen.findByText('Добавить водителя'));
  fireEvent.changeText(screen.getByLabelText('Госномер'), 'Я123ЯЯ77');
  fireEvent.press(screen.getByText('Сохранить'));

  expect(await screen.findByText('Введите номер вида А123ВС777 или АВ12377')).toBeOnTheScreen();
});

test('a dispatcher is not offered to block themselves', async () => {
  await renderConsole('/dispatch/fleet');

  fireEvent.press(await screen.findByText('Dispatchers'));
  fireEvent.press(await screen.findByText('Ольга Соколова'));

  expect(screen.getByDisplayValue('Ольга Соколова')).toBeOnTheScreen();
  expect(screen.queryByText('Block')).toBeNull();
});

test('a sample fare shows the new and the old price before saving', async () => {
  await renderConsole('/dispatch/tariffs');

  fireEvent.press(await screen.findByLabelText('Edit tariff: Business'));
  fireEvent.changeText(screen.getByLabelText('Per kilometre'), '18,50');

  // 550 + 18.50 × 15 km + 25 × 35 min
  expect(screen.getByText('1 703 ₽')).toBeOnTheScreen();
  expect(screen.getByText('was 1 950 ₽')).toBeOnTheScreen();
});
