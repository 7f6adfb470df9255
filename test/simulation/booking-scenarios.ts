import { randomUUID } from 'node:crypto';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { getMoscowDate, getMoscowTime } from '@/domain/moscow-time';
import { regularRidesJob } from '@/server/regular-routes/jobs';
import { PLACES } from '@/test/server/support/places';
import { checkBookingInvariants } from './invariants';
import { triggerCronJob } from './job-queue';
import * as operations from './operations';
import type { Simulation } from './population';

const buildScheduleInHours = (hours: number) => ({
  scheduledAt: operations.getInstantInSeconds(hours * secondsInHour),
});

/** Five colleagues order against a limit with room for three or four, and then all raise their price. */
export async function runCompanyRush(simulation: Simulation): Promise<void> {
  const { ledger, dispatchers } = simulation;
  const company = await dispatchers[0].request('POST /dispatch/companies', {
    body: { name: 'ООО «Вектор»', monthlyLimit: 5200 },
  });
  const schedule = buildScheduleInHours(48);

  const createEmployee = async () => {
    const passenger = await simulation.createPassenger();
    const body = { kind: 'corporate', companyCode: company?.code ?? '' } as const;
    const method = await passenger.request('POST /payment-methods', { body });
    return { ...passenger, paymentMethodId: method?.id ?? '' };
  };
  const employees = await Promise.all(Array.from({ length: 5 }, createEmployee));
  const attempts = employees.map(async (employee) => {
    const order = await operations.submitOrder(simulation, employee, schedule);
    return order ? [{ employee, order }] : [];
  });
  const bookings = (await Promise.all(attempts)).flat();
  await ledger.raceOperations(
    ...bookings.map(({ employee, order }) => operations.addLuggage(simulation, employee, order)),
  );

  await checkBookingInvariants(simulation);
  for (const { employee, order } of bookings) await operations.cancelOrder(simulation, employee, order);
}

/** Three orders, two of them at the same time, share a driver or a nanny. Then all three cars set off. */
export async function runDoubleBooking(
  simulation: Simulation,
  sharedAssignee: 'driver' | 'nanny',
): Promise<void> {
  const {
    ledger,
    dispatchers: [dispatcher],
  } = simulation;
  const passenger = await simulation.createPassenger();
  const sharedDriver = sharedAssignee === 'driver' ? await simulation.createDriver() : null;
  const rides = await Promise.all(
    [3, 3, 6].map(async (hours) => ({
      ...(await operations.bookRide(simulation, passenger, {
        ...buildScheduleInHours(hours),
        wishes: operations.NANNY_WISHES,
      })),
      driver: sharedDriver ?? (await simulation.createDriver()),
    })),
  );

  if (sharedAssignee === 'nanny') {
    const nanny = await simulation.createNanny();
    await ledger.raceOperations(...rides.map(({ trip }) => operations.assignNanny(dispatcher, trip, nanny)));
  }
  await ledger.raceOperations(
    ...rides.map(({ trip, driver }) => operations.assignDriver(simulation, dispatcher, trip, driver)),
  );
  await ledger.raceOperations(
    ...rides.map(({ trip, driver }) => operations.setTripState(simulation, driver, trip, 'en_route')),
  );

  await checkBookingInvariants(simulation);
  for (const { order } of rides) await operations.cancelOrder(simulation, passenger, order);
}

/** One dispatcher blocks the driver whom the other is assigning. */
export async function runDriverBlocking(simulation: Simulation): Promise<void> {
  const { ledger, dispatchers } = simulation;
  const [passenger, driver] = [await simulation.createPassenger(), await simulation.createDriver()];
  const { trip } = await operations.bookRide(simulation, passenger, buildScheduleInHours(5));
  await ledger.raceOperations(
    operations.assignDriver(simulation, dispatchers[0], trip, driver),
    dispatchers[1].request('PATCH /dispatch/drivers/:id', {
      params: { id: driver.id },
      body: { isBlocked: true },
    }),
  );
}

/** Two reminders fall due within seconds: one as booked, and one after dispatch brings its order forward. */
export async function runReminders(simulation: Simulation): Promise<void> {
  const passenger = await simulation.createPassenger();
  const buildReminderDueSchedule = () => ({ scheduledAt: operations.getInstantInSeconds(secondsInHour + 1) });
  await operations.bookRide(simulation, passenger, buildReminderDueSchedule());

  const { order } = await operations.bookRide(simulation, passenger, buildScheduleInHours(5));
  const amendment = { params: { id: order.id }, body: buildReminderDueSchedule() };
  await simulation.ledger.raceOperations(
    ...simulation.dispatchers.map((dispatcher) =>
      dispatcher.request('PATCH /dispatch/orders/:id', amendment),
    ),
  );
}

/** Two runs of the job order the week of a daily route, while the passenger skips a day. */
export async function runRegularRoute(simulation: Simulation): Promise<void> {
  const { ledger, pool } = simulation;
  const [passenger, driver] = [await simulation.createPassenger(), await simulation.createDriver()];
  const time = getMoscowTime(buildScheduleInHours(12).scheduledAt);
  const input = {
    headers: { 'idempotency-key': randomUUID() },
    body: {
      origin: PLACES.tverskaya,
      dest: PLACES.arbat,
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      time,
      permanentDriver: true,
    },
  };
  const [route] = await ledger.raceOperations(
    passenger.request('POST /route-requests', input),
    passenger.request('POST /route-requests', input),
  );
  if (!route) throw new Error('A valid route request was refused');
  ledger.expectRow('route_requests', { profile_id: passenger.id });

  // Activation through the API orders the week itself, which would leave the job nothing to do until midnight.
  await pool.query(`UPDATE route_requests SET state = 'active', driver_id = $2 WHERE id = $1`, [
    route.id,
    driver.id,
  ]);
  const date = getMoscowDate(operations.getInstantInSeconds(3 * secondsInDay));
  const [skipReply] = await ledger.raceOperations(
    passenger.request('PUT /route-requests/:id/rides/:date', {
      params: { id: route.id, date },
      body: { isSkipped: true },
    }),
    triggerCronJob(pool, regularRidesJob),
    triggerCronJob(pool, regularRidesJob),
  );
  if (skipReply) ledger.expectRow('route_rides', { route_request_id: route.id, date, status: 'skipped' });
}
