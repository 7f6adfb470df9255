import { expect, test } from 'vitest';
import { loadConfig } from '@/server/config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://kareta@localhost/kareta',
  PUBLIC_URL: 'https://kareta.example/',
  SUPPORT_PHONE: '8 (495) 000-00-00',
  SMS_GATEWAY_URL: 'http://localhost:13013/send/{to}?text={text}',
};

test('the four required settings are enough, and are normalized', () => {
  expect(loadConfig(REQUIRED_SETTINGS)).toMatchObject({
    publicUrl: 'https://kareta.example',
    supportPhone: '+74950000000',
    smsGatewayUrl: REQUIRED_SETTINGS.SMS_GATEWAY_URL,
    trustedProxyCount: 0,
  });
});

test.each(Object.keys(REQUIRED_SETTINGS))('an empty environment reports %s', (name) => {
  expect(() => loadConfig({})).toThrow(`${name}: is not set`);
});

test('a blank optional setting counts as unset', () => {
  expect(loadConfig({ ...REQUIRED_SETTINGS, PORT: '', VALHALLA_URL: ' ' })).toMatchObject({
    port: 3000,
    valhallaUrl: undefined,
  });
});

test.each([
  ['PORT', 'http', 'must be an integer from 0 to 65535'],
  ['PUBLIC_URL', 'kareta.example', 'must be an http:// or https:// URL'],
  ['SUPPORT_PHONE', '123', 'must have 10 to 15 digits'],
  ['SMS_GATEWAY_URL', 'http://localhost/send?password=secret', 'must contain {to} and {text}'],
])('an invalid %s is explained without its value', (name, value, explanation) => {
  expect(() => loadConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(
    new Error(`Invalid settings (see docs/production.md):\n  ${name}: ${explanation}`),
  );
});
