import { expect, test } from 'vitest';
import { normalizeAccountPhone } from '@/domain/phone';
import { parseSearchTerms } from '@/domain/search-terms';
import { formatPhone, preventPhoneWrapping } from '@/lib/phone-text';

const PHONE = '+79161234567';

test('a shown phone has no character at which a line may break', () => {
  expect(formatPhone(PHONE).split('\u00A0')).toEqual(['+7', '916', '123', '45', '67']);
});

test('a shown phone can be pasted into a phone field', () => {
  expect(normalizeAccountPhone(formatPhone(PHONE))).toBe(PHONE);
});

test('a shown phone can be pasted into a search', () => {
  expect(parseSearchTerms(formatPhone(PHONE))?.phoneDigits).toBe('79161234567');
});

test('a phone inside a notice does not wrap', () => {
  expect(preventPhoneWrapping('Call us: +7 916 123-45-67.')).toBe(`Call us: ${formatPhone(PHONE)}.`);
});
