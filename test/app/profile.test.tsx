import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildOrder, buildTrip, DELETION_PREVIEW, IDS } from '@/test/fakes/fixtures';
import { renderApp } from './support/render-app';

const pressButton = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

test('a saved name appears on the profile', async () => {
  await renderApp('/profile');
  await pressButton('Edit name');
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Анна Орлова');
  await pressButton('Save');

  expect(await screen.findByText('Анна Орлова')).toBeOnTheScreen();
});

test('a full card number never leaves the phone', async () => {
  const { api } = await renderApp('/payment-methods');
  await pressButton('Add a card');
  fireEvent.changeText(screen.getByLabelText('Last 4 digits'), '4242 4242 4242 4242');
  await pressButton('Save');

  expect(screen.getByLabelText('Last 4 digits')).toHaveProp('aria-invalid', true);
  expect(api.listRequests('POST /payment-methods')).toEqual([]);
});

test('a retried rental request keeps its idempotency key', async () => {
  const { api } = await renderApp('/rentals/new');
  api.refuse('POST /rental-requests', 'service_unavailable');
  await pressButton('Send request');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send request' })).not.toBeBusy());
  await pressButton('Send request');
  await waitFor(() => expect(api.listRequests('POST /rental-requests')).toHaveLength(2));
  const [firstKey, secondKey] = api
    .listRequests('POST /rental-requests')
    .map(({ headers }) => headers['idempotency-key']);

  expect(firstKey).toBeTruthy();
  expect(secondKey).toBe(firstKey);
});

test('an unsent comment survives a restart', async () => {
  const { restart } = await renderApp('/feedback');
  fireEvent.changeText(await screen.findByLabelText('Comment'), 'Add a widget');
  await restart();

  expect(await screen.findByDisplayValue('Add a widget')).toBeOnTheScreen();
});

test('feedback older than 24 hours is read-only', async () => {
  const feedback = { stars: 4, comment: 'Smooth ride', createdAt: '2020-01-01T09:00:00Z' };
  const order = buildOrder({ state: 'completed', trips: [buildTrip({ state: 'done', feedback })] });
  await renderApp(`/feedback?orderId=${IDS.order}&tripId=${IDS.trip}`, {
    routes: { 'GET /orders/:id': order },
  });

  expect(await screen.findByText('Smooth ride')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('deletion waits for a ride under way', async () => {
  await renderApp('/delete-account', {
    routes: { 'GET /me/deletion': { ...DELETION_PREVIEW, activeOrderId: IDS.order } },
  });

  expect(await screen.findByText('A ride is under way')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('deletion returns to sign-in', async () => {
  await renderApp('/delete-account', {
    routes: { 'GET /me/deletion': DELETION_PREVIEW, 'DELETE /me': { ok: true } },
  });
  await screen.findByText('What stays');
  await pressButton('Continue');
  fireEvent.press(screen.getByRole('checkbox'));
  await pressButton('Delete for good');

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});

test.each(['privacy', 'terms'])('the %s page names the operator when signed out', async (document) => {
  const config = { supportPhone: '+74950000000', operatorName: 'ООО «Экипаж»', mapStyleUrl: null };
  await renderApp(`/legal/${document}`, { role: null, routes: { 'GET /config': config } });

  expect(await screen.findByText(config.operatorName)).toBeOnTheScreen();
});
