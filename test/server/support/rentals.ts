import { randomUUID } from 'node:crypto';
import type { NewRentalRequest } from '@/domain/contracts/rentals';
import { addCalendarDays } from '@/domain/moscow-time';
import { TEST_START_DATE } from './clock';
import type { TestUser } from './users';

const START_DATE = addCalendarDays(TEST_START_DATE, 14);

export function requestRental(
  passenger: TestUser,
  overrides: Partial<NewRentalRequest> = {},
  idempotencyKey: string = randomUUID(),
) {
  return passenger.api.request('POST /rental-requests', {
    headers: { 'idempotency-key': idempotencyKey },
    body: { class: 'business', startDate: START_DATE, months: 6, ...overrides },
  });
}
