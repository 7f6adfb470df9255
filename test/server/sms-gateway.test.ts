import type { IncomingMessage } from 'node:http';
import { expect, test } from 'vitest';
import { createSmsGateway } from '@/server/gateways/sms-gateway';
import { startHttpStub } from './support/http-stub';

const PATH_TEMPLATE = '/send?password=secret&to={to}&text={text}';
const PHONE = '+79161234567';

async function startGateway(status: number) {
  const requests: IncomingMessage[] = [];
  const origin = await startHttpStub((request, response) => {
    requests.push(request);
    response.writeHead(status, { location: '/login' }).end();
  });
  return { origin, requests };
}

const sendSms = (origin: string, text = '123456', timeoutMs = 20_000) =>
  createSmsGateway(origin + PATH_TEMPLATE, timeoutMs).send(PHONE, text);

test('the phone and the text arrive unchanged', async () => {
  const { origin, requests } = await startGateway(202);
  const text = 'Карета подана &to=1 #2 + 100% {to} $& 🚘';
  await sendSms(origin, text);
  expect([...new URL(requests[0].url!, origin).searchParams]).toEqual([
    ['password', 'secret'],
    ['to', PHONE],
    ['text', text],
  ]);
});

test('credentials in the URL become Basic authentication', async () => {
  const { origin, requests } = await startGateway(200);
  await sendSms(origin.replace('//', '//kareta:p%40ss@'));
  expect(requests[0].headers.authorization).toBe(`Basic ${btoa('kareta:p@ss')}`);
});

test.each([302, 403, 500])('status %i is a failure', async (status) => {
  const { origin } = await startGateway(status);
  await expect(sendSms(origin)).rejects.toThrow(new Error(`SMS gateway answered with status ${status}`));
});

test('a stalled gateway times out with an error that does not quote the URL', async () => {
  const origin = await startHttpStub(() => undefined);
  await expect(sendSms(origin, '123456', 20)).rejects.toThrow(
    new Error('SMS gateway request failed: TimeoutError'),
  );
});
