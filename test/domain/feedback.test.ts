import { expect, test } from 'vitest';
import { canEditFeedback } from '@/domain/feedback';

const feedback = { createdAt: '2027-03-01T12:00:00+03:00' };

test('feedback is editable until the last millisecond of 24 hours', () => {
  expect(canEditFeedback(feedback, new Date('2027-03-02T11:59:59.999+03:00'))).toBe(true);
});

test('feedback is locked at exactly 24 hours', () => {
  expect(canEditFeedback(feedback, new Date('2027-03-02T12:00:00+03:00'))).toBe(false);
});
