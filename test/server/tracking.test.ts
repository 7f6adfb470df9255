import { describe, expect, test } from 'vitest';
import { postLocation } from './support/locations';
import { deliverSms } from './support/notices';
import { advanceTrip, createRide } from './support/orders';
import { PLACES } from './support/places';
import { setUpServer } from './support/set-up-server';
import { generatePhone } from './support/users';

const server = setUpServer();

async function startTrackedRide() {
  const ride = await createRide(server, { state: 'en_route', order: { note: 'Код домофона 42' } });
  await postLocation(ride.driver, ride.tripId, PLACES.arbat);
  return { ...ride, params: { token: ride.order.trackingUrl!.split('/').at(-1)! } };
}

describe('tracking link', () => {
  test('shows the car and its position without a session', async () => {
    const { params } = await startTrackedRide();
    const { trips } = await server.api.request('GET /tracking/:token', { params });
    expect(trips).toMatchObject([{ plate: 'А123ВС777', driverLat: PLACES.arbat.lat }]);
  });

  test('shows no price and no details of the booker', async () => {
    const { params, passenger } = await startTrackedRide();
    const response = JSON.stringify(await server.api.request('GET /tracking/:token', { params }));
    expect(response).not.toMatch(/estimate|total|fare|tariff|payment|домофона/);
    for (const detail of [passenger.phone, passenger.name, passenger.id])
      expect(response).not.toContain(detail);
  });

  test('cannot be derived from the link of another order', async () => {
    const [ownRide, otherRide] = [await startTrackedRide(), await startTrackedRide()];
    const token = ownRide.params.token.replace(/^\d+/, String(otherRide.order.number));
    expect(await server.api.requestError('GET /tracking/:token', { params: { token } })).toMatchObject({
      status: 404,
    });
  });

  test("hides the position and the driver's phone once the trip ends", async () => {
    const { params, driver, tripId } = await startTrackedRide();
    await advanceTrip(driver, tripId, 'done');
    const { trips } = await server.api.request('GET /tracking/:token', { params });
    expect(trips).toMatchObject([{ state: 'done', driverLat: null, driver: { phone: null } }]);
  });

  test('expires an hour after the trip', async () => {
    const { params, driver, tripId } = await startTrackedRide();
    await advanceTrip(driver, tripId, 'done');
    server.clock.advance({ hours: 1 });
    expect(await server.api.requestError('GET /tracking/:token', { params })).toMatchObject({ status: 404 });
  });
});

describe('tracking SMS', () => {
  test('gives a rider the car, the plate and the link', async () => {
    const rider = { name: 'Иван', phone: generatePhone() };
    const { order } = await createRide(server, { order: { rider } });
    expect(await deliverSms(server, rider.phone)).toEqual([
      expect.stringContaining(`Mercedes-Benz E-Class, А123ВС777. Следить за машиной: ${order.trackingUrl}`),
    ]);
  });

  test("tells a parcel's recipient about a parcel", async () => {
    const delivery = { recipientName: 'Иван', recipientPhone: generatePhone(), cargo: 'Документы' };
    await createRide(server, { order: { class: 'delivery', delivery } });
    expect(await deliverSms(server, delivery.recipientPhone)).toEqual([expect.stringContaining('посылку')]);
  });

  test('reaches one phone at most three times an hour, whoever books', async () => {
    const rider = { name: 'Иван', phone: generatePhone() };
    await Promise.all(Array.from({ length: 6 }, () => createRide(server, { order: { rider } })));
    expect(await deliverSms(server, rider.phone)).toHaveLength(3);
  });
});
