import { HOUR_MS, toEpochMs, type Instant } from './moscow-time';

export const MAX_STARS = 5;
export const MAX_FEEDBACK_COMMENT_LENGTH = 1000;
const EDIT_WINDOW_HOURS = 24;

/** The window runs from the first rating. An edit does not extend it. */
export function getFeedbackEditDeadline(feedback: { createdAt: Instant }): Date {
  return new Date(toEpochMs(feedback.createdAt) + EDIT_WINDOW_HOURS * HOUR_MS);
}

/** A finished trip with no feedback can be rated at any time. */
export function canEditFeedback(feedback: { createdAt: Instant } | null, now: Date): boolean {
  return feedback === null || now < getFeedbackEditDeadline(feedback);
}
