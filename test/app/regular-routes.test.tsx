import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { REGULAR_ROUTE as route } from './support/regular-route';
import { renderApp } from './support/render-app';

const page = { items: [route], next: null, counts: { new: 0, active: 1 } };
const routes = {
  'GET /route-requests': page,
  'GET /dispatch/route-requests': page,
  'GET /route-requests/:id': route,
};

test.each([
  ['/routes', 'passenger'],
  ['/dispatch/routes', 'dispatcher'],
])('%s names the weekdays of a route', async (path, role) => {
  await renderApp(path, { role, routes });

  expect(await screen.findByLabelText('Monday, Wednesday')).toBeOnTheScreen();
});

test('a ride with another driver is shown as a substitution', async () => {
  await renderApp(`/routes/${route.id}`, { routes });

  expect(await screen.findByText('Substitute: Олег Зайцев')).toBeOnTheScreen();
});

test('a request with no weekday is not sent', async () => {
  const { api } = await renderApp('/routes/new');
  for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    fireEvent.press(await screen.findByRole('checkbox', { name }));
  }
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));

  expect(await screen.findByText('Choose at least one day')).toBeOnTheScreen();
  expect(api.listRequests('POST /route-requests')).toEqual([]);
});
