import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { Quote } from '@/domain/contracts/orders';
import type { OrderDraft } from '@/lib/order-draft';
import { createFakeApi, type FakeApi } from '@/test/fakes/api';
import { buildOrder, buildProfile, IDS, TARIFF } from '@/test/fakes/fixtures';
import { buildPlace, buildStoredDraft } from '@/test/fakes/order-draft';
import { buildStoredEntries } from '@/test/fakes/storage';
import { PLACES } from '@/test/server/support/places';
import { advanceTime, renderApp } from './support/render-app';
import { enterCode, requestCode, SIGN_IN_ROUTES } from './support/sign-in';

const QUOTE: Quote = {
  km: 34,
  minutes: 45,
  routeSource: 'estimate',
  routePath: null,
  estimate: 2865,
  total: 2865,
  isInServiceArea: true,
  reviewReasons: [],
  tariffs: { comfort_plus: TARIFF, minivan: TARIFF, business: TARIFF, vip: TARIFF, delivery: TARIFF },
};

function createBuilderApi() {
  return createFakeApi({
    ...SIGN_IN_ROUTES,
    'POST /quotes': QUOTE,
    'POST /orders': buildOrder(),
    'GET /orders/:id': buildOrder(),
  });
}

function renderRoute(api: FakeApi, draft?: Partial<OrderDraft>) {
  const session = buildStoredEntries('en', { token: 'test-token', profile: buildProfile() });
  return renderApp('/order/new', { api, storedEntries: { ...session, ...buildStoredDraft(draft) } });
}

async function renderBuilder(draft?: Partial<OrderDraft>) {
  const app = await renderRoute(createBuilderApi(), draft);
  await screen.findByText('Estimated fare');
  return app;
}

async function pressSubmit() {
  fireEvent.press(screen.getByTestId('submit-order'));
  await advanceTime(0);
}

const pressText = (text: string) => fireEvent.press(screen.getByText(text));

test('an order carries the price that was shown', async () => {
  const { api } = await renderBuilder({ wishes: [{ code: 'luggage', quantity: 2 }] });
  expect(screen.getByTestId('submit-order')).toHaveTextContent(/3 065 ₽/);
  await pressSubmit();

  expect(api.listRequests('POST /orders')[0]?.body).toMatchObject({ acceptedEstimate: 3065 });
});

test('a placed order opens its status', async () => {
  const { getPathname } = await renderBuilder();
  await pressSubmit();
  expect(getPathname()).toBe(`/orders/${IDS.order}`);
});

test('a double tap sends one request', async () => {
  const { api } = await renderBuilder();
  fireEvent.press(screen.getByTestId('submit-order'));
  await pressSubmit();

  expect(api.listRequests('POST /orders')).toHaveLength(1);
});

test('"Try again" after a timeout repeats the idempotency key', async () => {
  const { api } = await renderBuilder();
  api.delay('POST /orders', 60_000);
  await pressSubmit();
  await advanceTime(15_000);
  fireEvent.press(await screen.findByText('Try again'));
  await advanceTime(0);

  const [firstKey, secondKey] = api
    .listRequests('POST /orders')
    .map(({ headers }) => headers['idempotency-key']);
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test('a 422 shows on its field until the field is edited', async () => {
  const { api } = await renderBuilder({ note: 'Gate 4' });
  api.refuse('POST /orders', 'validation_failed', { note: 'too_long' });
  await pressSubmit();
  expect(await screen.findByText('This text is too long')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByDisplayValue('Gate 4'), 'Gate');
  expect(screen.queryByText('This text is too long')).toBeNull();
});

test('the draft survives a 401, a new sign-in and a restart', async () => {
  const { api, restart } = await renderBuilder();
  fireEvent.changeText(screen.getByLabelText('Note to the driver'), 'Gate 4');
  api.refuse('POST /orders', 'unauthorized');
  await pressSubmit();
  await requestCode();
  await enterCode();
  await restart();

  expect(await screen.findByDisplayValue('Gate 4')).toBeOnTheScreen();
});

test('a failed quote can be retried', async () => {
  const api = createBuilderApi();
  api.refuse('POST /quotes', 'internal_error');
  await renderRoute(api);
  await screen.findByTestId('submit-order');
  await advanceTime(5000);
  api.restore('POST /quotes');
  pressText('Try again');

  expect(await screen.findByRole('button', { name: /2 865 ₽/ })).toBeOnTheScreen();
});

test('removing the last child seat explains why the nanny is removed', async () => {
  await renderBuilder({
    wishes: [{ code: 'child_seat', seatCategory: '1', quantity: 1 }, { code: 'nanny' }],
  });
  pressText('Edit wishes');
  fireEvent.press(screen.getByRole('checkbox', { name: /Child seat/ }));

  expect(screen.getByRole('checkbox', { name: /Nanny escort/ })).not.toBeChecked();
  expect(screen.getByText(/can’t ride without a seat/)).toBeOnTheScreen();
});

test('a seat category is chosen with the platform’s picker', async () => {
  await renderBuilder();
  pressText('Add wishes');
  pressText('Child seat');
  if (Platform.OS === 'ios') fireEvent.press(screen.getByLabelText('Seat category'));
  fireEvent(screen.getByTestId('seat-category'), 'valueChange', '3');
  if (Platform.OS === 'ios') pressText('Done');
  pressText('Save');
  await advanceTime(0);

  expect(screen.getByText('Edit wishes')).toBeOnTheScreen();
  expect(screen.getByText('Category 3 · 22–36 kg')).toBeOnTheScreen();
});

test('a guide dog adds nothing to the total', async () => {
  await renderBuilder();
  pressText('Add wishes');
  pressText('Pet');
  expect(screen.getByRole('button', { name: /Save/ })).toHaveTextContent(/3 165 ₽/);

  pressText('Guide dog');
  expect(screen.getByRole('button', { name: /Save/ })).toHaveTextContent(/2 865 ₽/);
});

test('closing the wishes sheet with changes asks first', async () => {
  await renderBuilder();
  pressText('Add wishes');
  pressText('Silent ride');
  fireEvent.press(screen.getByLabelText('Close'));
  pressText('Keep editing');

  expect(screen.getByRole('checkbox', { name: /Silent ride/ })).toBeChecked();
});

test('an airport pickup suggests the sign', async () => {
  await renderBuilder({ origin: buildPlace(PLACES.sheremetyevo), destination: buildPlace(PLACES.arbat) });
  expect(screen.getByLabelText('Flight number')).toBeOnTheScreen();
  pressText('Meet with a sign');

  expect(screen.getByLabelText('Text on the sign')).toBeOnTheScreen();
});

test.each([
  ['12', 12],
  ['25', 20],
  ['', 1],
])('a car count typed as "%s" orders %i', async (text, carCount) => {
  const { api } = await renderBuilder();
  fireEvent.changeText(screen.getByDisplayValue('1'), text);
  await pressSubmit();

  expect(api.listRequests('POST /orders')[0]?.body).toMatchObject({ carCount });
});

test('a flight number is sent in capitals', async () => {
  const { api } = await renderBuilder({
    origin: buildPlace(PLACES.sheremetyevo),
    destination: buildPlace(PLACES.tverskaya),
    transferNumber: 'su 2131',
  });
  await pressSubmit();

  expect(api.listRequests('POST /orders')[0]?.body).toMatchObject({ transferNumber: 'SU 2131' });
});

test('a seat that does not suit the child’s age is corrected with one tap', async () => {
  const { api } = await renderBuilder({
    wishes: [
      { code: 'child_seat', seatCategory: '1', quantity: 1 },
      { code: 'nanny', children: [{ name: 'Маша', age: 8 }] },
    ],
  });
  pressText('Edit wishes');
  pressText('Choose category 3');
  pressText('Save');
  await advanceTime(0);
  await pressSubmit();

  expect(api.listRequests('POST /orders')[0]?.body).toMatchObject({
    wishes: [{ seatCategory: '3' }, { code: 'nanny' }],
  });
});
