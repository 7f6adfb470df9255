import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS } from '@/domain/moscow-time';
import { clockStore, recordServerTime } from '@/store/clock';
import { PROPERTY_OPTIONS } from './arbitraries';

const timeArbitrary = fc.integer({ min: 1.7e12, max: 1.9e12 });
const latencyArbitrary = fc.integer({ min: 0, max: 1000 });

/** Returns the offset computed from one response, whose Date header is truncated to a second. */
function measureOffset(sentAtMs: number, latencyMs: number, actualOffsetMs: number): number {
  clockStore.setState({ offsetMs: 0 });
  const serverTimeMs = Math.floor((sentAtMs + latencyMs + actualOffsetMs) / 1000) * 1000;
  recordServerTime({ serverTimeMs, sentAtMs, receivedAtMs: sentAtMs + 2 * latencyMs });
  return clockStore.getState().offsetMs;
}

test('a correct phone clock is left alone', () => {
  fc.assert(
    fc.property(timeArbitrary, latencyArbitrary, (timeMs, latencyMs) => {
      expect(measureOffset(timeMs, latencyMs, 0)).toBe(0);
    }),
    PROPERTY_OPTIONS,
  );
});

test('one response corrects a wrong phone clock to within three seconds', () => {
  const offsetArbitrary = fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS });
  fc.assert(
    fc.property(timeArbitrary, latencyArbitrary, offsetArbitrary, (timeMs, latencyMs, offsetMs) => {
      expect(Math.abs(measureOffset(timeMs, latencyMs, offsetMs) - offsetMs)).toBeLessThanOrEqual(3000);
    }),
    PROPERTY_OPTIONS,
  );
});
