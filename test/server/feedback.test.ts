import { expect, test } from 'vitest';
import { createRide } from './support/orders';
import { setUpServer } from './support/set-up-server';
import { createDispatcher, createPassenger, type TestUser } from './support/users';

const server = setUpServer();

const rateTrip = ({ passenger, tripId }: { passenger: TestUser; tripId: string }, stars: number) =>
  passenger.api.request('PUT /trips/:id/feedback', {
    params: { id: tripId },
    body: { stars, comment: 'Спасибо' },
  });

test('an edit does not extend the 24 hours', async () => {
  const ride = await createRide(server, { state: 'done' });
  await rateTrip(ride, 4);
  server.clock.advance({ hours: 23 });
  await rateTrip(ride, 5);
  server.clock.advance({ hours: 1 });

  await expect(rateTrip(ride, 1)).rejects.toMatchObject({ status: 409, code: 'feedback_locked' });
});

test('the 24 hours start at the first rating, not at the end of the trip', async () => {
  const ride = await createRide(server, { state: 'done' });
  server.clock.advance({ days: 3 });
  const { id } = await rateTrip(ride, 3);

  expect(await rateTrip(ride, 5)).toMatchObject({ id, stars: 5 });
});

test('an unfinished trip cannot be rated', async () => {
  await expect(rateTrip(await createRide(server, { state: 'on_trip' }), 5)).rejects.toMatchObject({
    status: 409,
  });
});

test("another passenger's trip is reported as missing", async () => {
  const { tripId } = await createRide(server, { state: 'done' });

  await expect(rateTrip({ passenger: await createPassenger(server), tripId }, 1)).rejects.toMatchObject({
    status: 404,
  });
});

test("a driver's rating is the mean of the latest stars of each trip", async () => {
  const firstRide = await createRide(server, { state: 'done' });
  const { driver } = firstRide;
  await rateTrip(firstRide, 1);
  await rateTrip(firstRide, 4);
  await rateTrip(await createRide(server, { state: 'done', driver }), 5);

  expect(await driver.api.request('GET /driver/me')).toMatchObject({ rating: 4.5, ratingCount: 2 });
});

test('a double tap counts once in the rating', async () => {
  const ride = await createRide(server, { state: 'done' });
  await Promise.all([rateTrip(ride, 4), rateTrip(ride, 4)]);

  expect(await ride.driver.api.request('GET /driver/me')).toMatchObject({ rating: 4, ratingCount: 1 });
});

test('the console pages app feedback by low rating, then by recency', async () => {
  const passenger = await createPassenger(server);
  const { api } = await createDispatcher(server);
  for (const [stars, comment] of [
    [5, 'high'],
    [2, 'older'],
    [2, 'newer'],
    [1, 'low'],
  ] as const) {
    server.clock.advance({ minutes: 1 });
    await passenger.api.request('POST /feedback', { body: { stars, comment } });
  }
  const listPage = (cursor?: string) =>
    api.request('GET /dispatch/feedback', { query: { subject: 'app', limit: 2, cursor } });
  const firstPage = await listPage();
  const secondPage = await listPage(firstPage.next!);

  expect([...firstPage.items, ...secondPage.items].map(({ comment }) => comment)).toEqual([
    'low',
    'newer',
    'older',
    'high',
  ]);
});
