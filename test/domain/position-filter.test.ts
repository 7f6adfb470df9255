import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Coordinates } from '@/domain/geometry';
import { applyFix, type Fix, type Track } from '@/domain/position-filter';
import { PROPERTY_OPTIONS } from './arbitraries';

const START_MS = Date.parse('2027-01-15T10:00:00+03:00');
const TVERSKAYA = { lat: 55.7575, lng: 37.6137 };
const PUSHKINSKAYA = { lat: 55.7607, lng: 37.6101 };
const SHEREMETYEVO = { lat: 55.9817, lng: 37.4146 };

function buildFix(point: Coordinates, recordedSeconds: number, receivedSeconds = recordedSeconds): Fix {
  return {
    ...point,
    recordedAtMs: START_MS + recordedSeconds * 1000,
    receivedAtMs: START_MS + receivedSeconds * 1000,
  };
}

const buildSeries = (points: Coordinates[]) => points.map((point, index) => buildFix(point, index * 10));

function listAcceptance(fixes: Fix[]): boolean[] {
  let track: Track | undefined;
  return fixes.map((fix) => {
    track = applyFix(track, fix);
    return track.fix === fix;
  });
}

test('rejects an older fix that arrives after a later one', () => {
  expect(listAcceptance([buildFix(PUSHKINSKAYA, 20), buildFix(TVERSKAYA, 10, 21)])).toEqual([true, false]);
});

test('rejects a burst of delayed fixes, however long', () => {
  const backlog = Array.from({ length: 60 }, (_, index) => buildFix(TVERSKAYA, index * 10, 601));
  expect(listAcceptance([buildFix(PUSHKINSKAYA, 600), ...backlog]).slice(1)).not.toContain(true);
});

test('rejects a repeated fix', () => {
  expect(
    listAcceptance([buildFix(TVERSKAYA, 0), buildFix(TVERSKAYA, 0, 30), buildFix(TVERSKAYA, 0, 60)]),
  ).toEqual([true, false, false]);
});

test('ignores Sheremetyevo between two fixes on Tverskaya', () => {
  expect(listAcceptance(buildSeries([TVERSKAYA, SHEREMETYEVO, TVERSKAYA]))).toEqual([true, false, true]);
});

test('recovers from a false first fix', () => {
  const fixes = buildSeries([SHEREMETYEVO, TVERSKAYA, PUSHKINSKAYA, PUSHKINSKAYA]);
  expect(listAcceptance(fixes)).toEqual([true, false, true, true]);
});

test('keeps an established track through 50 seconds of spoofed fixes', () => {
  const points = [...Array(5).fill(TVERSKAYA), ...Array(5).fill(SHEREMETYEVO), TVERSKAYA];
  expect(listAcceptance(buildSeries(points))).toEqual(points.map((point) => point === TVERSKAYA));
});

test('accepts a long move after a long silence', () => {
  expect(listAcceptance([buildFix(TVERSKAYA, 0), buildFix(SHEREMETYEVO, 1500)])).toEqual([true, true]);
});

test('follows a phone whose fast clock is corrected', () => {
  expect(listAcceptance([buildFix(TVERSKAYA, 3600, 0), buildFix(PUSHKINSKAYA, 10)])).toEqual([true, true]);
});

test('resumes following a phone whose clock is set back', () => {
  const fixesAfterChange = [10, 20, 30, 40].map((seconds) => buildFix(TVERSKAYA, seconds - 3600, seconds));
  expect(listAcceptance([buildFix(TVERSKAYA, 0), ...fixesAfterChange])).toEqual([
    true,
    false,
    false,
    true,
    true,
  ]);
});

test('accepts every fix of a real drive, whatever the clock error', () => {
  const latitudeSteps = fc.array(fc.double({ min: -0.004, max: 0.004, noNaN: true }));
  const property = fc.property(latitudeSteps, fc.integer(), (steps, clockErrorSeconds) => {
    let { lat } = TVERSKAYA;
    const fixes = steps.map((step, index) =>
      buildFix({ ...TVERSKAYA, lat: (lat += step) }, index * 10 + clockErrorSeconds, index * 10),
    );
    expect(listAcceptance(fixes)).not.toContain(false);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
