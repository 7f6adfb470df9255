const MIN_DIGIT_COUNT = 10;
const MAX_DIGIT_COUNT = 15;

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/**
 * Returns `+` and the digits, reading `8 916…` and `916…` as Russian numbers.
 * Returns null unless `text` has 10 to 15 digits and no letters.
 */
export function normalizePhone(text: string): string | null {
  const digits = extractDigits(text);
  if (digits.length < MIN_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT || /[a-zа-яё]/i.test(text))
    return null;
  if (text.includes('+')) return `+${digits}`;
  if (digits.length === 10) return `+7${digits}`;
  if (digits.length === 11 && digits.startsWith('8')) return `+7${digits.slice(1)}`;
  return `+${digits}`;
}

/** Stricter than `normalizePhone`: a mistyped Russian number must not become a foreign account. */
export function normalizeAccountPhone(text: string): string | null {
  const phone = normalizePhone(text);
  if (phone === null) return null;
  // No Russian area code starts with 89: that is `8 9…` with a digit missing.
  const isRussian = /^\+7(?!89)\d{10}$/.test(phone);
  const isForeign = text.includes('+') && !/^\+(0|7|89)/.test(phone);
  return isRussian || isForeign ? phone : null;
}

/** ASCII only, for an SMS or an input. Screens use `formatPhone`, which does not wrap. */
export function formatPlainPhone(phone: string): string {
  return phone.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7 $1 $2-$3-$4');
}
