import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { DAY_MS } from '@/domain/moscow-time';
import { buildDriver, buildDriverTrip, buildWish } from '@/test/fakes/fixtures';
import { buildPlace } from '@/test/fakes/order-draft';
import { PLACES } from '@/test/server/support/places';
import { pressNextAction, renderDriverTrip } from './support/driver-app';
import { advanceTime, renderApp } from './support/render-app';

const seatWish = buildWish({ code: 'child_seat', seatCategory: '1', quantity: 1 });
const nannyWish = buildWish({ code: 'nanny', guardianName: 'Вера Павловна' });
const renderChildTrip = () =>
  renderDriverTrip(buildDriverTrip({ state: 'on_trip' }, { wishes: [seatWish, nannyWish] }));

test('a trip is reported as seen when it is opened, not when it is listed', async () => {
  const trip = buildDriverTrip();
  const { api } = await renderApp('/driver', {
    role: 'driver',
    routes: { 'GET /driver/trips': [trip], 'POST /trips/:id/seen': trip },
  });
  const newBadge = await screen.findByText('New');
  expect(api.listRequests('POST /trips/:id/seen')).toHaveLength(0);

  fireEvent.press(newBadge);

  await waitFor(() => expect(api.listRequests('POST /trips/:id/seen')).toHaveLength(1));
});

test('the shift switch stays off when the server does not answer', async () => {
  const { api } = await renderApp('/driver', {
    role: 'driver',
    routes: { 'GET /driver/me': buildDriver({ isOnShift: false }) },
  });
  api.fail('PUT /driver/shift');
  fireEvent.press(await screen.findByRole('switch'));

  await screen.findByText(/Can’t reach the server/);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('the profile lists the seats that the car carries', async () => {
  await renderApp('/driver/profile', {
    role: 'driver',
    routes: { 'GET /driver/me': buildDriver({ childSeats: { '1': 2, '2': 0 } }) },
  });

  expect(await screen.findByText('Category 1 × 2')).toBeOnTheScreen();
});

test('En route waits for the checklist', async () => {
  const { api } = await renderDriverTrip(buildDriverTrip({}, { wishes: [seatWish, nannyWish] }));
  await pressNextAction();
  expect(screen.getByText('Tick every item before you set off')).toBeOnTheScreen();
  expect(api.listRequests('POST /trips/:id/state')).toEqual([]);
});

test('a completed checklist is sent and allows En route', async () => {
  const { api } = await renderDriverTrip(buildDriverTrip({}, { wishes: [seatWish, nannyWish] }));
  for (const checkbox of screen.getAllByRole('checkbox')) fireEvent.press(checkbox);
  await pressNextAction();

  expect(api.listRequests('POST /trips/:id/checklist')).toMatchObject([
    { body: { wishIds: [seatWish.id, nannyWish.id] } },
  ]);
  expect(api.listRequests('POST /trips/:id/state')).toMatchObject([{ body: { state: 'en_route' } }]);
});

test('a double tap advances one state', async () => {
  const { api } = await renderDriverTrip(buildDriverTrip());
  fireEvent.press(screen.getByTestId('next-action'));
  await advanceTime(200);
  await pressNextAction();

  expect(api.listRequests('POST /trips/:id/state')).toHaveLength(1);
});

test('setting off for tomorrow’s trip needs confirmation', async () => {
  const scheduledAt = new Date(Date.now() + DAY_MS).toISOString();
  const { api } = await renderDriverTrip(buildDriverTrip({}, { scheduledAt }));
  await pressNextAction();

  expect(screen.getByText('Setting off already?')).toBeOnTheScreen();
  expect(api.listRequests('POST /trips/:id/state')).toEqual([]);
});

test('a wish edit is pointed out until it is acknowledged', async () => {
  const trip = buildDriverTrip({}, { wishes: [buildWish({ code: 'silent' })] });
  const app = await renderDriverTrip(trip);
  await app.changeTrip({ order: { ...trip.order, wishes: [seatWish] } });
  expect(screen.getByText('New: child seat No longer needed: silent ride')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Got it'));

  expect(screen.queryByText('Wishes changed')).toBeNull();
});

test('the first number to call is the rider’s, not the booker’s', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderDriverTrip(buildDriverTrip({}, { rider: { name: 'Нина', phone: '+79165550033' } }));
  fireEvent.press(screen.getAllByLabelText(/^Call (?!dispatcher)/)[0]!);

  expect(openUrl).toHaveBeenLastCalledWith('tel:+79165550033');
});

test('without Yandex Maps, the route opens in the system’s navigator', async () => {
  const openUrl = jest
    .spyOn(Linking, 'openURL')
    .mockResolvedValue(true)
    .mockRejectedValueOnce(new Error('No app'));
  await renderDriverTrip(buildDriverTrip({ state: 'on_trip' }));
  fireEvent.press(screen.getByText('Open in sat nav'));

  const expectedUrl = Platform.select({
    ios: 'maps://?daddr=55.9815,37.4139&dirflg=d',
    default: 'geo:55.9815,37.4139?q=55.9815,37.4139',
  });
  await waitFor(() => expect(openUrl).toHaveBeenLastCalledWith(expectedUrl));
});

test.each([
  ['Mr. Tanaka', 'Mr. Tanaka'],
  [null, 'Анна Смирнова'],
])('a sign with the text %s reads %s', async (signText, expectedText) => {
  await renderDriverTrip(
    buildDriverTrip({ state: 'arrived' }, { wishes: [buildWish({ code: 'sign_meet', signText })] }),
  );
  fireEvent.press(screen.getByText('Show the sign'));

  expect(screen.getByTestId('sign-text')).toHaveTextContent(expectedText);
});

test('a handover is refused until the driver names the adult', async () => {
  const { api } = await renderChildTrip();
  fireEvent.press(screen.getByText('Hand over the child'));
  fireEvent.press(screen.getByText('Confirm handover'));
  await screen.findByText('Fill in this field');

  fireEvent.press(screen.getByRole('radio'));
  fireEvent.press(screen.getByText('Confirm handover'));
  await advanceTime(0);

  expect(api.listRequests('POST /trips/:id/handover')).toMatchObject([
    { body: { outcome: 'handed_over', recipientName: 'Вера Павловна' } },
  ]);
});

test('after "nobody came" the trip cannot be finished', async () => {
  await renderChildTrip();
  fireEvent.press(screen.getByText('Hand over the child'));
  fireEvent.press(screen.getByText('Nobody came'));
  await advanceTime(0);

  expect(screen.getByText(/Stay with the child/)).toBeOnTheScreen();
  expect(screen.queryByTestId('next-action')).toBeNull();
});

test('a delivery speaks of a parcel', async () => {
  const delivery = { recipientName: 'Игорь', recipientPhone: '+79165550022', cargo: 'Документы' };
  await renderDriverTrip(buildDriverTrip({ state: 'on_trip' }, { class: 'delivery', delivery }));

  expect(screen.getByTestId('next-action')).toHaveTextContent(/Parcel delivered/);
  expect(screen.queryByText(/passenger/i)).toBeNull();
});

test.each([
  ['cash', /Collect in cash2\s865\s₽/],
  ['card', /Charge the card on the terminal2\s865\s₽/],
  ['corporate', /Nothing to collect[^₽]*$/],
] as const)('a trip paid by %s says what to collect', async (paymentKind, expectedText) => {
  await renderDriverTrip(buildDriverTrip({ state: 'done' }, { paymentKind }));

  expect(screen.getByTestId('collect-card')).toHaveTextContent(expectedText);
});

test('the list shows the address of a pickup that the passenger calls Home', async () => {
  const trip = buildDriverTrip({}, { originPlace: buildPlace({ ...PLACES.tverskaya, label: 'Home' }) });
  await renderApp('/driver', { role: 'driver', routes: { 'GET /driver/trips': [trip] } });

  expect(await screen.findByText(PLACES.tverskaya.address)).toBeOnTheScreen();
});

test('the shift switch does not read "On shift" while it is off', async () => {
  await renderApp('/driver', {
    role: 'driver',
    routes: { 'GET /driver/me': buildDriver({ isOnShift: false }) },
  });

  expect(await screen.findByText('Go on shift')).toBeOnTheScreen();
});

test('a driver who reported the arrival far from the pickup can still open the navigator', async () => {
  await renderDriverTrip(buildDriverTrip({ state: 'arrived', waitingStartedAt: null }));

  expect(screen.getByText('Open in sat nav')).toBeOnTheScreen();
});
