import type { LocationReport } from '@/domain/contracts/positions';
import type { Coordinates } from '@/domain/geometry';
import type { TestUser } from './users';

const PHONE_CLOCK_START_MS = Date.parse('2020-01-15T10:00:00+03:00');

/** A fix taken `seconds` after 10:00:00 by a phone whose clock is years behind. */
export function buildLocationReport(
  tripId: string | null,
  { lat, lng }: Coordinates,
  seconds = 0,
): LocationReport {
  return { tripId, lat, lng, recordedAt: new Date(PHONE_CLOCK_START_MS + seconds * 1000).toISOString() };
}

export function postLocation({ api }: TestUser, tripId: string | null, point: Coordinates, seconds = 0) {
  return api.request('POST /driver/location', { body: buildLocationReport(tripId, point, seconds) });
}
