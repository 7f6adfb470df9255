import { RENTAL_REQUEST_STATES, type RentalRequestState } from './enums';
import type { FieldErrorCode } from './errors';
import { getMoscowDate } from './moscow-time';

export const MAX_RENTAL_MONTHS = 24;
export const MAX_RENTAL_TEXT_LENGTH = 1000;

export function getRentalStartDateError(startDate: string, now: Date): FieldErrorCode | null {
  return startDate < getMoscowDate(now) ? 'date_in_past' : null;
}

/** A request only moves forward. It may be closed without a call, as when the passenger withdraws it. */
export function canChangeRentalState(from: RentalRequestState, to: RentalRequestState): boolean {
  return RENTAL_REQUEST_STATES.indexOf(to) > RENTAL_REQUEST_STATES.indexOf(from);
}
