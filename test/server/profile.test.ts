import { describe, expect, test } from 'vitest';
import { MAX_FAVORITE_COUNT } from '@/domain/limits';
import { PLACES } from './support/places';
import { setUpServer } from './support/set-up-server';
import { createPassenger, generatePhone, type TestUser } from './support/users';

const server = setUpServer();

describe('profile', () => {
  test('simultaneous creation for one phone makes one profile with cash', async () => {
    const phone = generatePhone();
    const passengers = await Promise.all([1, 2, 3].map(() => createPassenger(server, { phone })));

    expect(new Set(passengers.map(({ id }) => id)).size).toBe(1);
    expect(await passengers[0]!.api.request('GET /payment-methods')).toMatchObject([
      { kind: 'cash', isDefault: true },
    ]);
  });

  test('a change leaves the other fields as they were', async () => {
    const { api } = await createPassenger(server, { language: 'en' });
    await api.request('PATCH /me', { body: { name: '  Алёна Ёлкина ' } });

    expect(await api.request('GET /me')).toMatchObject({ name: 'Алёна Ёлкина', language: 'en' });
  });

  test('a passenger cannot change their role', async () => {
    const { api } = await createPassenger(server);
    const body = { name: 'Анна', role: 'dispatcher' };
    await api.request('PATCH /me', { body });

    expect((await api.request('GET /me')).role).toBe('passenger');
  });
});

describe('favorites', () => {
  const saveFavorite = ({ api }: TestUser, label: string, place = PLACES.tverskaya) =>
    api.request('POST /places', { body: { ...place, label } });

  test('a renamed favorite keeps its position', async () => {
    const passenger = await createPassenger(server);
    const { id } = await saveFavorite(passenger, 'Офис');
    await saveFavorite(passenger, 'Дом');
    await passenger.api.request('PATCH /places/:id', { params: { id }, body: { label: 'Работа' } });

    expect(await passenger.api.request('GET /places')).toMatchObject([{ label: 'Работа' }, { label: 'Дом' }]);
  });

  test('the server decides the service area', async () => {
    const place = { ...PLACES.tver, inServiceArea: true };

    expect((await saveFavorite(await createPassenger(server), 'Дача', place)).inServiceArea).toBe(false);
  });

  test('a double tap saves one favorite', async () => {
    const passenger = await createPassenger(server);
    await Promise.all([saveFavorite(passenger, 'Офис'), saveFavorite(passenger, 'Офис')]);

    expect(await passenger.api.request('GET /places')).toHaveLength(1);
  });

  test('a favorite past the limit is refused', async () => {
    const passenger = await createPassenger(server);
    for (let index = 0; index < MAX_FAVORITE_COUNT; index++) await saveFavorite(passenger, `Место ${index}`);

    await expect(saveFavorite(passenger, 'Ещё одно')).rejects.toMatchObject({ code: 'limit_reached' });
  });

  test("another passenger's favorite is reported as missing", async () => {
    const params = { id: (await saveFavorite(await createPassenger(server), 'Офис')).id };
    const { api } = await createPassenger(server);

    expect((await api.requestError('PATCH /places/:id', { params, body: { label: 'Дом' } })).status).toBe(
      404,
    );
    expect((await api.requestError('DELETE /places/:id', { params })).status).toBe(404);
  });
});
