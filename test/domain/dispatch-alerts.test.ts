import { expect, test } from 'vitest';
import { getTripAlerts } from '@/domain/dispatch-alerts';

const now = new Date('2027-01-15T10:00:00Z');
const getInstant = (offsetMinutes) => new Date(now.getTime() + offsetMinutes * 60_000).toISOString();
const assigned = { state: 'assigned', assignedAt: getInstant(-30), seenAt: getInstant(-29) };
const enRoute = { ...assigned, state: 'en_route', enRouteAt: getInstant(-10) };

test.each([
  ['an immediate order searching for 1 minute', { createdAt: getInstant(-1) }, {}, {}, []],
  [
    'an immediate order searching for 3 minutes',
    { createdAt: getInstant(-3) },
    {},
    {},
    ['waiting_for_driver'],
  ],
  ['a pre-order with no driver 61 minutes ahead', { scheduledAt: getInstant(61) }, {}, {}, []],
  [
    'a pre-order with no driver 60 minutes ahead',
    { scheduledAt: getInstant(60) },
    {},
    {},
    ['preorder_unassigned'],
  ],
  [
    'a trip that the driver has not opened',
    { scheduledAt: getInstant(120) },
    { ...assigned, seenAt: null },
    {},
    ['trip_unseen'],
  ],
  [
    'a driver who has not set off 10 minutes before',
    { scheduledAt: getInstant(10) },
    assigned,
    {},
    ['not_set_off'],
  ],
  [
    'a driver busy until 10 minutes before the pickup',
    { scheduledAt: getInstant(50) },
    assigned,
    { busyMinutes: 40 },
    ['driver_overrunning'],
  ],
  [
    'a driver busy until 30 minutes before the pickup',
    { scheduledAt: getInstant(50) },
    assigned,
    { busyMinutes: 20 },
    [],
  ],
  ['a car whose last position is 3 minutes old', {}, enRoute, { positionAt: getInstant(-3) }, ['car_silent']],
  [
    'a car that has just set off and has no position yet',
    {},
    { ...enRoute, enRouteAt: getInstant(-1) },
    {},
    [],
  ],
])('alerts for %s', (_description, order, trip, driver, expectedAlerts) => {
  const alerts = getTripAlerts(
    { scheduledAt: null, createdAt: getInstant(-40), ...order },
    { state: 'searching', assignedAt: null, seenAt: null, enRouteAt: null, handover: null, ...trip },
    { positionAt: null, busyMinutes: null, ...driver },
    now,
  );
  expect(alerts).toEqual(expectedAlerts);
});
