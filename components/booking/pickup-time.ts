import { MINUTE_MS } from '@/domain/moscow-time';

const DEFAULT_LEAD_MS = 60 * MINUTE_MS;
const ROUNDING_MS = 15 * MINUTE_MS;

/** An hour ahead, rounded up to a quarter of an hour. */
export function getDefaultPickupTime(now: Date): string {
  return new Date(Math.ceil((now.getTime() + DEFAULT_LEAD_MS) / ROUNDING_MS) * ROUNDING_MS).toISOString();
}
