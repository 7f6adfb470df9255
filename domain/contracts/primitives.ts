import { z } from 'zod';
import type { FieldErrorCode } from '../errors';
import { MAX_NAME_LENGTH, MAX_PHONE_TEXT_LENGTH } from '../limits';
import { parseMoney } from '../money';
import { normalizeAccountPhone, normalizePhone } from '../phone';

// PostgreSQL stores neither NUL nor an unpaired surrogate. The `u` flag makes a valid pair one code point.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Trimmed text, which may be empty. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'invalid_characters');
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1);
}

/** Adapts a parser that returns null for invalid text to a zod transform. */
export function createParseTransform<Value>(
  parse: (text: string) => Value | null,
  errorCode: FieldErrorCode,
) {
  return (input: string | number, context: z.RefinementCtx): Value => {
    const value = parse(String(input));
    if (value !== null) return value;
    context.addIssue({ code: 'custom', message: input === '' ? 'required' : errorCode });
    return z.NEVER;
  };
}

/** Roubles with at most two decimals, as a number or as typed text such as `18,50`. */
export function createMoneySchema(min: number, max: number) {
  return z
    .union([z.number(), z.string().trim().max(30)])
    .transform(createParseTransform(parseMoney, 'invalid_number'))
    .pipe(z.number().min(min).max(max));
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), next: z.string().nullable() });
}

const isInCurrentCentury = (isoText: string) => isoText.startsWith('20');
// ISO 8601 allows these, but PostgreSQL cannot parse an offset of 16 hours or a very long fraction.
const UNPARSABLE_INSTANT = /[+-](1[6-9]|2\d):\d\d$|\.\d{10}/;

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'invalid_date' })
  .refine((text) => isInCurrentCentury(text) && !UNPARSABLE_INSTANT.test(text), 'invalid_date');
export const dateSchema = z.iso.date('invalid_date').refine(isInCurrentCentury, 'invalid_date');
export const okSchema = z.object({ ok: z.literal(true) });

/** The phone of an account, in E.164 form. */
export const accountPhoneSchema = createTextSchema(MAX_PHONE_TEXT_LENGTH).transform(
  createParseTransform(normalizeAccountPhone, 'invalid_phone'),
);

/** The phone of a rider, a recipient or whoever meets a child: any 10 to 15 digits. */
export const contactPhoneSchema = createTextSchema(MAX_PHONE_TEXT_LENGTH).transform(
  createParseTransform(normalizePhone, 'phone_digit_count'),
);

export const contactSchema = z.object({ name: z.string(), phone: z.string() });
export type Contact = z.infer<typeof contactSchema>;

export const pageQuerySchema = z.object({
  /** The `next` value of the previous page. */
  cursor: createTextSchema(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(20),
});
