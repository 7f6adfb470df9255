import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { buildOrder, IDS } from '@/test/fakes/fixtures';
import { advanceTime, renderApp } from './support/render-app';

const buildPage = (items, next = null) => ({ items, next });

test('the purpose filter lists only business trips', async () => {
  const orders = [
    buildOrder({ id: 'personal-order', number: 1001 }),
    buildOrder({ number: 1002, purpose: 'business' }),
  ];
  await renderApp('/trips', {
    routes: {
      'GET /orders': ({ query }) =>
        buildPage(orders.filter((order) => order.purpose === (query.purpose ?? order.purpose))),
    },
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'Business' }));

  expect(await screen.findByTestId('trip-row')).toHaveTextContent(/No. 1002/);
});

test('the end of the list loads the next page', async () => {
  const firstPage = buildPage([buildOrder()], 'next-cursor');
  const secondPage = buildPage([buildOrder({ id: 'older-order', number: 1001 })]);
  await renderApp('/trips', {
    routes: { 'GET /orders': ({ query }) => (query.cursor ? secondPage : firstPage) },
  });
  await screen.findByTestId('trip-row');
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText(/No. 1001/)).toBeOnTheScreen();
});

test('of 1,000 trips only the first rows are rendered', async () => {
  const orders = Array.from({ length: 1000 }, (_, index) => buildOrder({ id: `order-${index}` }));
  await renderApp('/trips', { routes: { 'GET /orders': buildPage(orders) } });

  expect((await screen.findAllByTestId('trip-row')).length).toBeLessThan(30);
});

test('an open order that was never viewed opens offline after a relaunch', async () => {
  const order = buildOrder();
  const earlierOrders = ['first', 'second'].map((id) => buildOrder({ id }));
  const { api, restart } = await renderApp('/', {
    routes: { 'GET /orders': buildPage([...earlierOrders, order]), 'GET /orders/:id': order },
  });
  await screen.findAllByTestId('open-order-card');
  await advanceTime(1000);

  api.isReachable = false;
  await restart(`/orders/${IDS.order}`);

  expect(await screen.findByText('Сергей Волков')).toBeOnTheScreen();
});
