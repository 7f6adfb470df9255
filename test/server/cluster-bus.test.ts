import fc from 'fast-check';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { withAdminClient } from '@/dev/server/local-postgres';
import { connectClusterBus, defineTopic } from '@/server/cluster/bus';
import { createFrameReader, splitIntoFrames } from '@/server/cluster/frames';
import { createLogger } from '@/server/logger';
import { createTestDatabase, type TestDatabase } from './support/database';

const TOPIC = defineTopic<unknown>('test');
let database: TestDatabase;

beforeAll(async () => void (database = await createTestDatabase({ isMigrated: false })));
afterAll(() => database.drop());

async function connectSubscriber() {
  const bus = await connectClusterBus(database.url, createLogger('silent'));
  onTestFinished(bus.close);
  const messages: unknown[] = [];
  const connectionChanges: boolean[] = [];
  bus.subscribe(TOPIC, (message) => messages.push(message));
  bus.onConnectionChange((isConnected) => connectionChanges.push(isConnected));
  return { bus, messages, connectionChanges };
}

async function connectPair() {
  const [first, second] = [await connectSubscriber(), await connectSubscriber()];
  // This message follows the second server's join announcement, so the first then knows of its peer.
  await new Promise((resolve) => {
    first.bus.subscribe('greeting', resolve);
    second.bus.publish('greeting', null);
  });
  return [first, second];
}

function terminateNewestConnection() {
  return withAdminClient((client) =>
    client.query(
      `SELECT pg_terminate_backend((SELECT pid FROM pg_stat_activity
         WHERE datname = $1 AND application_name = 'kareta-bus' ORDER BY backend_start DESC LIMIT 1))`,
      [database.name],
    ),
  );
}

test('frames fit a NOTIFY payload and reassemble to the original text', () => {
  const textArbitrary = fc.tuple(
    fc.string({ unit: 'grapheme', minLength: 1 }),
    fc.integer({ min: 1, max: 3000 }),
  );
  fc.assert(
    fc.property(textArbitrary, ([unit, repeatCount]) => {
      const text = unit.repeat(repeatCount);
      const frames = splitIntoFrames('sender', text);
      expect(Math.max(...frames.map((frame) => Buffer.byteLength(frame)))).toBeLessThan(8000);
      expect(frames.map(createFrameReader('receiver')).at(-1)).toBe(text);
    }),
    { seed: 1 },
  );
});

test('the publisher receives its own message synchronously and only once', async () => {
  const [first, second] = await connectPair();
  first.bus.publish(TOPIC, 'request');
  expect(first.messages).toEqual(['request']);
  await expect.poll(() => second.messages).toEqual(['request']);
  second.bus.publish(TOPIC, 'reply');
  await expect.poll(() => first.messages).toEqual(['request', 'reply']);
});

test('another server receives a burst larger than one payload in order', async () => {
  const [first, second] = await connectPair();
  const messages = Array.from({ length: 500 }, (_, index) => ({ index, text: 'Карета подана '.repeat(10) }));
  for (const message of messages) first.bus.publish(TOPIC, message);
  await expect.poll(() => second.messages).toEqual(messages);
});

test('a subscriber that throws does not affect the publisher', async () => {
  const { bus } = await connectSubscriber();
  bus.subscribe(TOPIC, () => {
    throw new Error('Subscriber failure');
  });
  expect(() => bus.publish(TOPIC, 'message')).not.toThrow();
});

test('after a lost connection, every server is told to resynchronize', async () => {
  const [steady, interrupted] = await connectPair();
  await terminateNewestConnection();
  await expect.poll(() => interrupted.connectionChanges).toEqual([false, true]);
  await expect.poll(() => steady.connectionChanges).toEqual([true]);
});

test('after a server crashes, the others are told to resynchronize', async () => {
  const [survivor, crashed] = await connectPair();
  // A crashed server never reconnects.
  crashed.bus.onConnectionChange(crashed.bus.close);
  await terminateNewestConnection();
  await expect.poll(() => survivor.connectionChanges).toEqual([true]);
});

test('a server that joins after messages were discarded is told to resynchronize', async () => {
  const { bus } = await connectSubscriber();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  bus.publish(TOPIC, 'message for no peer');
  vi.runAllTimers().useRealTimers();
  const newcomer = await connectSubscriber();
  await expect.poll(() => newcomer.connectionChanges).toEqual([true]);
});
