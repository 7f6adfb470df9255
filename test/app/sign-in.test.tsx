import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildProfile } from '@/test/fakes/fixtures';
import { advanceTime, renderApp } from './support/render-app';
import { enterCode, requestCode, SIGN_IN_ROUTES } from './support/sign-in';

const renderSignedOut = (routes = {}) =>
  renderApp('/', { role: null, routes: { ...SIGN_IN_ROUTES, ...routes } });

test('no code is requested without consent', async () => {
  const { api } = await renderSignedOut();
  expect(screen.getByRole('checkbox')).not.toBeChecked();
  fireEvent.changeText(screen.getByLabelText('Phone number'), '8 916 123-45-67');
  fireEvent.press(screen.getByText('Get code'));

  expect(await screen.findByText('We need your consent to take orders')).toBeOnTheScreen();
  expect(api.listRequests('POST /sessions/code')).toEqual([]);
});

test('an incomplete phone number is refused on its field', async () => {
  await renderSignedOut();
  await requestCode('916 123');

  expect(await screen.findByText(/Enter the full number/)).toBeOnTheScreen();
});

test('an SMS failure offers the dispatcher’s phone', async () => {
  const { api } = await renderSignedOut();
  api.refuse('POST /sessions/code', 'sms_unavailable');
  await requestCode();

  expect(await screen.findByText('+7 495 000 00 00')).toBeOnTheScreen();
});

test('a wrong code is reported and cleared', async () => {
  const { api } = await renderSignedOut();
  api.refuse('POST /sessions', 'validation_failed', { code: 'code_incorrect' });
  await requestCode();
  await enterCode();

  expect(await screen.findByText('Wrong code. Check the SMS')).toBeOnTheScreen();
  expect(screen.getByLabelText('SMS code')).toHaveDisplayValue('');
});

test('a new code can be requested only after the timer ends', async () => {
  const { api } = await renderSignedOut();
  await requestCode();
  await screen.findByText(/New code available in/);
  expect(screen.queryByText('Send a new code')).toBeNull();

  await advanceTime(61_000);
  fireEvent.press(screen.getByText('Send a new code'));

  await screen.findByText(/New code available in/);
  expect(api.listRequests('POST /sessions/code')).toHaveLength(2);
});

test('a new account is asked for a name before Home', async () => {
  const app = await renderSignedOut({
    'POST /sessions': { token: 'token', profile: buildProfile({ name: '' }) },
  });
  await requestCode();
  await enterCode();
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Анна');
  fireEvent.press(screen.getByText('Continue'));

  await waitFor(() => expect(app.getPathname()).toBe('/'));
  expect(app.api.listRequests('PATCH /me')[0]?.body).toEqual({ name: 'Анна' });
});

test.each([
  ['passenger', '/'],
  ['driver', '/driver'],
  ['dispatcher', '/dispatch'],
] as const)('a %s lands on %s', async (role, expectedPath) => {
  const profile = buildProfile({ role });
  const app = await renderSignedOut({ 'POST /sessions': { token: 'token', profile }, 'GET /me': profile });
  await requestCode();
  await enterCode();

  await waitFor(() => expect(app.getPathname()).toBe(expectedPath));
});

test('the chosen language survives a restart', async () => {
  const app = await renderSignedOut();
  fireEvent.press(screen.getByText('Русский'));
  await app.restart();

  expect(screen.getByText('Получить код')).toBeOnTheScreen();
});
