import { expect, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { useFleetFocus } from '@/components/dispatch/queue/use-fleet-focus';
import type { Coordinates } from '@/domain/geometry';
import { PLACES } from '@/test/server/support/places';

const renderFleetFocus = (cars: Coordinates[]) => renderHook(useFleetFocus, { initialProps: cars });

test('the fleet map fits the cars in the city and not one at an airport', () => {
  const { result } = renderFleetFocus([PLACES.arbat, PLACES.sheremetyevo]);

  expect(result.current).toContain(PLACES.arbat);
  expect(result.current).not.toContain(PLACES.sheremetyevo);
});

test('the fleet map stays still while cars move', () => {
  const { result, rerender } = renderFleetFocus([PLACES.arbat]);
  const initialFocus = result.current;

  rerender([PLACES.tverskaya]);

  expect(result.current).toBe(initialFocus);
});
