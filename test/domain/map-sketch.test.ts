import { expect, test } from 'vitest';
import { getTurnAngle } from '@/components/map/map-geometry';
import nature from '@/components/map/sketch/data/nature.json';
import roads from '@/components/map/sketch/data/roads.json';
import streets from '@/components/map/sketch/data/streets.json';
import { getBearing } from '@/domain/geometry';

const MAX_TURN_DEGREES = 135;

function hasSpike(points: string): boolean {
  const path = points
    .split(' ')
    .map((pair) => pair.split(',').map(Number))
    .map(([lat, lng]) => ({ lat, lng }));
  const bearings = path.slice(1).map((point, index) => getBearing(path[index], point));
  return bearings
    .slice(1)
    .some((bearing, index) => Math.abs(getTurnAngle(bearings[index], bearing)) > MAX_TURN_DEGREES);
}

test('no road or river doubles back, as one with a mistyped coordinate does', () => {
  const rivers = nature.filter(({ kind }) => kind === 'river' || kind === 'stream');

  expect([...roads, ...streets, ...rivers].filter(({ points }) => hasSpike(points))).toEqual([]);
});
