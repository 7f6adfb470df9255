import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getCarPose, planCarMotion } from '@/components/map/car-motion';
import { PROPERTY_OPTIONS } from './arbitraries';

const buildFix = (lat: number, seconds: number, heading: number | null = null) => ({
  lat,
  lng: 37.6,
  heading,
  positionAt: new Date(seconds * 1000).toISOString(),
});

test('a car never turns by more than half a circle', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 359 }), { minLength: 2 }), (headings) => {
      let motion;
      for (const [index, heading] of headings.entries()) {
        motion = planCarMotion(motion, buildFix(55 + index / 1000, index * 10, heading), index * 10_000);
        expect(Math.abs(motion.to.heading - motion.from.heading)).toBeLessThanOrEqual(180);
        expect(Math.abs((motion.to.heading - heading) % 360)).toBe(0);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('a fix that arrives during a motion continues from where the car is', () => {
  const motion = planCarMotion(planCarMotion(undefined, buildFix(55.75, 0), 0), buildFix(55.752, 10), 0);
  const nextMotion = planCarMotion(motion, buildFix(55.754, 20), 5000);

  expect(getCarPose(nextMotion, 5000).lat).toBeCloseTo(55.751, 6);
});

test('a car with no reported heading faces its direction of travel', () => {
  const motion = planCarMotion(planCarMotion(undefined, buildFix(55.752, 0), 0), buildFix(55.75, 10), 0);

  expect(Math.abs(motion.to.heading)).toBe(180);
});
