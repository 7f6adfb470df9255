import { formatPlainPhone } from '@/domain/phone';

const PLAIN_PHONE_PATTERN = /\+7 \d{3} \d{3}-\d{2}-\d{2}/g;

/**
 * Separates the digit groups of each phone in `text` with no-break spaces. A line may break after a hyphen,
 * and a no-break hyphen is rejected by other apps' phone fields.
 */
export function preventPhoneWrapping(text: string): string {
  return text.replace(PLAIN_PHONE_PATTERN, (phone) => phone.replace(/[ -]/g, '\u00A0'));
}

export function formatPhone(phone: string): string {
  return preventPhoneWrapping(formatPlainPhone(phone));
}
