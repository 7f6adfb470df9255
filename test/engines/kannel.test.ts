import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { findFreePort } from '@/dev/server/network';
import { createSmsGateway } from '@/server/gateways/sms-gateway';
import { startProcess } from '@/test/server/support/processes';

const LOOPBACK = '127.0.0.1';
const PHONE = '+79161234567';
// Debian's kannel and kannel-extras packages install outside an ordinary user's PATH.
const PATH = [process.env.PATH, '/usr/sbin', '/usr/lib/kannel/test'].join(path.delimiter);

function createKannelConfig([adminPort, boxPort, smscPort, httpPort]: number[]): string {
  return `group = core
admin-port = ${adminPort}
admin-interface = ${LOOPBACK}
admin-password = admin
smsbox-port = ${boxPort}
smsbox-interface = ${LOOPBACK}

group = smsc
smsc = fake
port = ${smscPort}
our-host = ${LOOPBACK}
connect-allow-ip = ${LOOPBACK}

group = smsbox
bearerbox-host = ${LOOPBACK}
sendsms-port = ${httpPort}
sendsms-interface = ${LOOPBACK}

group = sendsms-user
username = kareta
password = secret
default-sender = Kareta
max-messages = 10
concatenation = true
`;
}

/** Starts Kannel and its fake SMS center, with the settings that docs/production.md gives. */
async function startKannel() {
  const ports: number[] = [];
  while (ports.length < 4) ports.push(await findFreePort(LOOPBACK, (ports.at(-1) ?? 23_000) + 1));
  const directory = await mkdtemp(path.join(tmpdir(), 'kareta-kannel-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const configPath = path.join(directory, 'kannel.conf');
  await writeFile(configPath, createKannelConfig(ports));

  const bearerbox = startProcess('bearerbox', [configPath], { PATH });
  await bearerbox.waitForOutput(/Start-up done/);
  const smsCenter = startProcess(
    'fakesmsc',
    ['-H', LOOPBACK, '-r', String(ports[2]), '-m', '0', '1 2 text unused'],
    { PATH },
  );
  await bearerbox.waitForOutput(/Fakesmsc client connected/);
  await startProcess('smsbox', [configPath], { PATH }).waitForOutput(/Connected to bearerbox/);

  const createGateway = (password: string) =>
    createSmsGateway(
      `http://${LOOPBACK}:${ports[3]}/cgi-bin/sendsms?username=kareta&password=${password}&coding=2&charset=UTF-8&to={to}&text={text}`,
      20_000,
    );
  return { createGateway, getReceivedText: () => decodeReceivedText(smsCenter.getOutput()) };
}

/** fakesmsc logs each part as `<sender receiver [udh header] encoding data>`, with URL-encoded UTF-16BE data. */
function decodeReceivedText(log: string): string {
  const encodedParts = [...log.matchAll(/Got message \d+: <Kareta \+79161234567 .* (\S+)>$/gm)].map(
    ([, data]) => data,
  );
  const bytes = Buffer.from(unescape(encodedParts.join('').replaceAll('+', ' ')), 'latin1');
  return new TextDecoder('utf-16be').decode(bytes);
}

test.each([
  ['one part', '123456 — код для входа в Карету. Никому его не сообщайте.'],
  [
    'several parts',
    'Карета подана: «Мерседес» А123ВС777, водитель Пётр Фёдоров, 1 500 ₽. Следите: https://kareta.example/track/a-b_c?x=1&y=2+3',
  ],
])('a Cyrillic message of %s arrives whole', async (_name, text) => {
  const kannel = await startKannel();
  await kannel.createGateway('secret').send(PHONE, text);
  await expect.poll(kannel.getReceivedText).toBe(text);
});

test('a wrong password is a failure', async () => {
  const kannel = await startKannel();
  await expect(kannel.createGateway('wrong').send(PHONE, 'Текст')).rejects.toThrow('status 403');
});
