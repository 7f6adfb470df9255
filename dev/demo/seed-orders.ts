import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { openDevSession } from '@/dev/server/dev-sessions';
import type { DriverTripState } from '@/domain/enums';
import { addCalendarDays, createMoscowInstant, getMoscowDate } from '@/domain/moscow-time';
import type { RunningServer } from '@/server/server';
import { SIMULATED_DRIVERS } from './people';
import { AIRPORT, CLINIC, HOME, HOTEL, SCHOOL, type DemoRide, type PastRide } from './rides';
import type { DemoAccounts } from './seed-accounts';

const getDateAfterDays = (dayCount: number) => addCalendarDays(getMoscowDate(new Date()), dayCount);

async function createOrder(accounts: DemoAccounts, { booker, payment, order }: DemoRide) {
  const { api } = accounts[booker];
  const paymentMethod = (await api.request('GET /payment-methods')).find(({ kind }) => kind === payment);
  if (!paymentMethod) throw new Error(`The demo ${booker} has no ${payment} payment method`);
  const body = { ...order, paymentMethodId: paymentMethod.id };
  return api.request('POST /orders', { headers: { 'idempotency-key': randomUUID() }, body });
}

/** Plays one ride through the API, moving `clock` as the ride goes. */
export async function seedPastRide(
  server: RunningServer,
  clock: { time: Date },
  accounts: DemoAccounts,
  ride: PastRide,
): Promise<void> {
  clock.time = createMoscowInstant(getDateAfterDays(-ride.daysAgo), ride.time);
  const order = await createOrder(accounts, ride);
  const demoDriver = SIMULATED_DRIVERS.find((candidate) => candidate.class === order.class);
  if (!demoDriver || !order.trips[0]) throw new Error(`Cannot serve the demo order of class ${order.class}`);

  const driver = await openDevSession(server, demoDriver.phone);
  const params = { id: order.trips[0].id };
  await accounts.dispatcher.api.request('POST /dispatch/trips/:id/assign', {
    params,
    body: { driverId: driver.profileId },
  });
  const wishIds = order.wishes.map(({ id }) => id);
  await driver.api.request('POST /trips/:id/checklist', { params, body: { wishIds } });

  const minutesBeforeState: [DriverTripState, number][] = [
    ['en_route', 1],
    ['arrived', 9],
    ['on_trip', ride.waitingMinutes ?? 3],
    ['done', order.minutes],
  ];
  for (const [state, minutes] of minutesBeforeState) {
    clock.time = addMinutes(clock.time, minutes);
    const position = state === 'arrived' ? order.originPlace : null;
    await driver.api.request('POST /trips/:id/state', { params, body: { state, position } });
  }
  if (ride.feedback)
    await accounts[ride.booker].api.request('PUT /trips/:id/feedback', { params, body: ride.feedback });
}

/** Gives each section of the console something to act on. */
export async function seedOpenRequests(accounts: DemoAccounts): Promise<void> {
  const getTimeTomorrow = (time: string) => createMoscowInstant(getDateAfterDays(1), time).toISOString();
  await createOrder(accounts, {
    booker: 'colleague',
    payment: 'corporate',
    order: {
      class: 'vip',
      originPlace: AIRPORT,
      destPlace: HOTEL,
      scheduledAt: getTimeTomorrow('14:30'),
      rider: { name: 'Чжан Вэй', phone: '+79990000006' },
      transferNumber: 'SU 205',
      wishes: [{ code: 'sign_meet', signText: 'Mr. Zhang Wei' }],
    },
  });
  await createOrder(accounts, {
    booker: 'colleague',
    payment: 'cash',
    order: {
      class: 'comfort_plus',
      originPlace: HOTEL,
      destPlace: CLINIC,
      scheduledAt: getTimeTomorrow('10:00'),
      rider: { name: 'Нина Орлова', phone: '+79990000007' },
      wishes: [{ code: 'elderly_help', isDoorToDoor: true, needsBagHelp: true }],
    },
  });
  await accounts.passenger.api.request('POST /route-requests', {
    headers: {},
    body: {
      origin: HOME,
      dest: SCHOOL,
      weekdays: [2, 4],
      time: '16:00',
      permanentDriver: true,
      wishes: [{ code: 'child_seat', seatCategory: '2' }],
    },
  });
  await accounts.colleague.api.request('POST /rental-requests', {
    headers: {},
    body: {
      class: 'business',
      startDate: getDateAfterDays(14),
      months: 6,
      comment: 'Желательно тёмного цвета.',
    },
  });
}
