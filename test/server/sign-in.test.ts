import { describe, expect, test } from 'vitest';
import { createTestApi } from './support/api-client';
import { setUpServer } from './support/set-up-server';
import { createDriver, generatePhone } from './support/users';

const server = setUpServer();

async function requestCode(phone: string) {
  await server.api.request('POST /sessions/code', { body: { phone } });
  return server.sms.messages.at(-1)!.text.slice(0, 6);
}

const buildRequest = (phone: string, code: string, name?: string) => ({
  body: { phone, code, name, consent: true as const },
});
const submitCode = (phone: string, code: string, name?: string) =>
  server.api.request('POST /sessions', buildRequest(phone, code, name));
const submitRefusedCode = (phone: string, code: string) =>
  server.api.requestError('POST /sessions', buildRequest(phone, code));
const signIn = async (phone: string, name?: string) => submitCode(phone, await requestCode(phone), name);
const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

describe('accounts', () => {
  test('a new phone becomes a passenger, whatever role the request names', async () => {
    const phone = generatePhone();
    const body = { ...buildRequest(phone, await requestCode(phone), 'Анна').body, role: 'dispatcher' };
    const { token } = await server.api.request('POST /sessions', { body });
    expect(await createTestApi(server.url, token).request('GET /me')).toMatchObject({
      role: 'passenger',
      name: 'Анна',
      phone,
    });
  });

  test('every spelling of a phone reaches one account', async () => {
    const profileIds = new Set();
    for (const spelling of ['8 916 123-45-67', '+7 (916) 1234567', '9161234567'])
      profileIds.add((await signIn(spelling)).profile.id);
    expect(profileIds.size).toBe(1);
  });

  test('an existing account keeps its role and name', async () => {
    const driver = await createDriver(server);
    expect((await signIn(driver.phone, 'Другое имя')).profile).toMatchObject({
      role: 'driver',
      name: driver.name,
    });
  });

  test('consent is required', async () => {
    const phone = generatePhone();
    const error = await server.api.requestError('POST /sessions', {
      body: { phone, code: await requestCode(phone) },
    });
    expect(error.fields).toEqual({ consent: 'consent_required' });
  });

  test('the time of consent is recorded', async () => {
    server.clock.freeze();
    const { profile } = await signIn(generatePhone());
    const { rows } = await server.context.pool.query('SELECT consent_at FROM profiles WHERE id = $1', [
      profile.id,
    ]);
    expect(rows[0].consent_at).toBe(server.clock.now().toISOString());
  });

  test('a blocked account is told so', async () => {
    const driver = await createDriver(server);
    await server.context.pool.query('UPDATE profiles SET is_blocked = true WHERE id = $1', [driver.id]);
    expect((await submitRefusedCode(driver.phone, await requestCode(driver.phone))).code).toBe(
      'account_blocked',
    );
  });
});

describe('codes', () => {
  test('a code works once, even when submitted concurrently', async () => {
    const phone = generatePhone();
    const code = await requestCode(phone);
    const results = await Promise.allSettled([1, 2, 3].map(() => submitCode(phone, code)));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('a code expires after five minutes', async () => {
    const phone = generatePhone();
    const code = await requestCode(phone);
    server.clock.advance({ minutes: 5 });
    expect((await submitRefusedCode(phone, code)).fields).toEqual({ code: 'code_expired' });
  });

  test('the fifth attempt can still succeed', async () => {
    const phone = generatePhone();
    const code = await requestCode(phone);
    for (let attempt = 1; attempt < 5; attempt++) await submitRefusedCode(phone, getWrongCode(code));
    expect((await submitCode(phone, code)).profile.phone).toBe(phone);
  });

  test('concurrent guesses get five attempts in total', async () => {
    const phone = generatePhone();
    const code = await requestCode(phone);
    const errors = await Promise.all(
      Array.from({ length: 12 }, () => submitRefusedCode(phone, getWrongCode(code))),
    );
    expect(errors.filter(({ fields }) => fields.code === 'code_incorrect')).toHaveLength(5);
    expect((await submitRefusedCode(phone, code)).fields).toEqual({ code: 'code_expired' });
  });

  test('codes and tokens are stored hashed', async () => {
    const { token, profile } = await signIn(generatePhone());
    const code = await requestCode(profile.phone);
    const { rows } = await server.context.pool.query(
      'SELECT * FROM sign_in_codes, sessions WHERE phone = $1 AND profile_id = $2',
      [profile.phone, profile.id],
    );
    const storedValues = Object.values(rows[0]).map(String);
    expect(storedValues).not.toContain(code);
    expect(storedValues).not.toContain(token);
  });

  test('the sixth unused code within an hour is refused', async () => {
    const phone = generatePhone();
    for (let count = 0; count < 5; count++) await requestCode(phone);
    const error = await server.api.requestError('POST /sessions/code', { body: { phone } });
    expect(error).toMatchObject({ status: 429, details: { retryAfterSeconds: expect.any(Number) } });
    expect(server.sms.listTexts(phone)).toHaveLength(5);
  });

  test('a gateway failure is reported and does not count as a resend', async () => {
    const body = { phone: generatePhone() };
    server.sms.isFailing = true;
    for (let count = 0; count < 6; count++) {
      expect(await server.api.requestError('POST /sessions/code', { body })).toMatchObject({
        status: 503,
        code: 'sms_unavailable',
      });
    }
  });

  test('a failed resend leaves the previous code valid', async () => {
    const phone = generatePhone();
    const code = await requestCode(phone);
    server.sms.isFailing = true;
    await server.api.requestError('POST /sessions/code', { body: { phone } });
    expect((await submitCode(phone, code)).profile.phone).toBe(phone);
  });
});
