import type { z } from 'zod';
import { createValidationError, FIELD_ERROR_CODES, type FieldErrorCode, type FieldErrors } from '../errors';

const MAX_REPORTED_FIELDS = 30;

export type ValidationResult<Value> =
  { success: true; data: Value } | { success: false; fields: FieldErrors };

function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  const declaredCode = FIELD_ERROR_CODES.find((code) => code === issue.message);
  if (declaredCode) return declaredCode;
  if (issue.code === 'too_big') return issue.origin === 'string' ? 'too_long' : 'too_large';
  if (issue.code === 'too_small')
    return issue.origin === 'string' || issue.origin === 'array' ? 'required' : 'too_small';
  return issue.input === undefined || issue.input === null ? 'required' : 'invalid';
}

/** Validates a form or a request, and reports the first error of each field. */
export function validateInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): ValidationResult<z.output<Schema>> {
  const result = schema.safeParse(input);
  if (result.success) return result;
  // Parse options slow down valid input too, so only invalid input is parsed with them.
  const issues = schema.safeParse(input, { reportInput: true }).error?.issues ?? [];
  const fields: FieldErrors = {};
  for (const issue of issues.slice(0, MAX_REPORTED_FIELDS)) {
    fields[issue.path.join('.') || 'body'] ??= getFieldErrorCode(issue);
  }
  return { success: false, fields };
}

/** Like `validateInput`, but throws a `validation_failed` error. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = validateInput(schema, input);
  if (!result.success) throw createValidationError(result.fields);
  return result.data;
}
