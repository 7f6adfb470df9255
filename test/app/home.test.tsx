import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useOrderDraft } from '@/store/order-draft';
import { fakeLocation } from '@/test/fakes/expo-location';
import { PLACES } from '@/test/server/support/places';
import { advanceTime, renderApp } from './support/render-app';

const NEAREST_HOUSE = { ...PLACES.tverskaya, kind: 'house', inServiceArea: true } as const;
const UNNAMED_POINT = { ...NEAREST_HOUSE, kind: 'pin', label: 'Point on the map' } as const;
const getOrigin = () => useOrderDraft.getState().draft.origin;

async function searchOrigin(suggestion, nearestPlace = NEAREST_HOUSE) {
  await renderApp('/', {
    routes: {
      'GET /places/search': [{ ...NEAREST_HOUSE, ...suggestion }],
      'GET /places/nearest': ({ query }) => ({
        ...nearestPlace,
        lat: Number(query.lat),
        lng: Number(query.lng),
      }),
    },
  });
  fireEvent.press(await screen.findByTestId('origin-field'));
  fireEvent.changeText(screen.getByLabelText('Address search'), suggestion.label);
  return screen.findByText(suggestion.label);
}

async function confirmPin(latitude: number, longitude: number) {
  fireEvent(
    within(screen.getByTestId('map-picker')).getByTestId('map-view'),
    'regionChangeComplete',
    { latitude, longitude },
    {},
  );
  await screen.findByPlaceholderText('Street and house');
  fireEvent.press(screen.getByText('Use this point'));
}

test('with location denied, the map shows the city and asks for the pickup', async () => {
  await renderApp('/');
  expect(await screen.findByText('Where from?')).toBeOnTheScreen();
  expect(screen.getByTestId('map-view').props.initialRegion.latitude).toBeCloseTo(55.75);
});

test('after a relaunch the current address replaces the pickup of an abandoned draft', async () => {
  fakeLocation.position = PLACES.tverskaya;
  const routes = {
    'GET /places/nearest': NEAREST_HOUSE,
    'GET /me/recent-places': [{ ...PLACES.arbat, inServiceArea: true }],
  };
  const { restart } = await renderApp('/', { routes });
  fireEvent.press(await screen.findByText(PLACES.tverskaya.label));
  fireEvent.press(await screen.findByText(PLACES.arbat.label));
  expect(screen.getByTestId('origin-field')).toHaveTextContent(/Арбат/);

  await restart();

  await waitFor(() => expect(screen.getByTestId('origin-field')).toHaveTextContent(/Тверская/));
});

test('a place outside the area is marked as pre-order only', async () => {
  await searchOrigin({ ...PLACES.tver, inServiceArea: false });
  expect(screen.getByText('Available as pre-order only')).toBeOnTheScreen();
});

test('a missing house keeps its typed number instead of the nearest known house', async () => {
  fireEvent.press(
    await searchOrigin({
      kind: 'street',
      label: 'Тверская улица',
      address: 'Москва, Тверская улица',
      missingHouse: '99',
    }),
  );
  await confirmPin(55.77, 37.59);

  expect(getOrigin()).toMatchObject({ address: 'Москва, Тверская улица, 99', lat: 55.77, lng: 37.59 });
});

test('a town is not accepted without an address', async () => {
  fireEvent.press(
    await searchOrigin({ kind: 'town', label: 'Одинцово', address: 'Одинцово' }, UNNAMED_POINT),
  );
  await confirmPin(55.68, 37.26);

  expect(screen.getByText('Enter the street and house')).toBeOnTheScreen();
  expect(getOrigin()).toBeNull();
});

test('an airport with no known terminals asks for one', async () => {
  fireEvent.press(
    await searchOrigin({ kind: 'airport', label: 'Аэропорт Пулково', address: 'Аэропорт Пулково' }),
  );
  fireEvent.press(screen.getByText('Done'));
  expect(screen.getByText('Enter the terminal')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Terminal'), 'Terminal 1');
  fireEvent.press(screen.getByText('Done'));

  expect(getOrigin()).toMatchObject({ kind: 'terminal', label: 'Аэропорт Пулково, terminal 1' });
});

test('Enter chooses the result for the whole text, not the list still on screen', async () => {
  await renderApp('/', {
    routes: { 'GET /places/search': ({ query }) => [{ ...NEAREST_HOUSE, label: query.q }] },
  });
  fireEvent.press(await screen.findByTestId('origin-field'));
  const input = screen.getByLabelText('Address search');
  fireEvent.changeText(input, 'Тверская 1');
  await screen.findByText('Тверская 1');

  fireEvent.changeText(input, 'Тверская 13');
  fireEvent(input, 'submitEditing');
  await advanceTime(0);

  expect(getOrigin()?.label).toBe('Тверская 13');
});
