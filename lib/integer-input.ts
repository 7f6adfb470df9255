/** Converts typed text for an integer schema, which reports null as `required` and a string as `invalid`. */
export function toIntegerInput(text: string): number | string | null {
  const digits = text.replace(/\s/g, '');
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : text;
}
