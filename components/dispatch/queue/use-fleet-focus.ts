import { useState } from 'react';
import type { Coordinates } from '@/domain/geometry';

const RING_ROAD_SOUTHWEST = { lat: 55.57, lng: 37.36 };
const RING_ROAD_NORTHEAST = { lat: 55.92, lng: 37.85 };
const CITY_CENTER_CORNERS = [
  { lat: 55.72, lng: 37.56 },
  { lat: 55.785, lng: 37.68 },
];

function isWithinRingRoad({ lat, lng }: Coordinates): boolean {
  return (
    lat >= RING_ROAD_SOUTHWEST.lat &&
    lat <= RING_ROAD_NORTHEAST.lat &&
    lng >= RING_ROAD_SOUTHWEST.lng &&
    lng <= RING_ROAD_NORTHEAST.lng
  );
}

/**
 * The city center and the first known positions of the `cars` within the ring road.
 * Later positions are ignored, so that the camera stays still while the fleet moves.
 */
export function useFleetFocus(cars: readonly Coordinates[]): Coordinates[] {
  const [focus, setFocus] = useState<Coordinates[] | null>(null);
  if (!focus && cars.length > 0) setFocus([...CITY_CENTER_CORNERS, ...cars.filter(isWithinRingRoad)]);
  return focus ?? [RING_ROAD_SOUTHWEST, RING_ROAD_NORTHEAST];
}
