import { useState } from 'react';
import type { z } from 'zod';
import { validateInput, type ValidationResult } from '@/domain/contracts/field-errors';
import type { FieldErrors } from '@/domain/errors';
import { getFieldErrors } from '@/lib/api-error';
import { useErrorText } from './use-error-text';

type FieldPath<Name extends string> = Name | `${Name}.${string}`;

interface Failure<Values> {
  values: Values;
  fields: FieldErrors;
  error?: unknown;
}

function getValueAtPath(values: object, path: string): unknown {
  return path.split('.').reduce<unknown>((value, key) => Object(value)[key], values);
}

function useSubmission<Values extends object, Data>(
  values: Values,
  validateValues: () => ValidationResult<Data>,
  send: (data: Data) => Promise<unknown>,
) {
  const { getErrorText, getFieldErrorText } = useErrorText();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submitCount, setSubmitCount] = useState(0);
  const [failure, setFailure] = useState<Failure<Values> | null>(null);

  async function submit(): Promise<void> {
    if (isSubmitting) return;
    setSubmitCount(submitCount + 1);
    const result = validateValues();
    if (!result.success) return setFailure({ values, fields: result.fields });
    setFailure(null);
    setIsSubmitting(true);
    await send(result.data).catch((error: unknown) =>
      setFailure({ values, fields: getFieldErrors(error), error }),
    );
    setIsSubmitting(false);
  }

  /** `path` may be dotted. A field's error clears once its value changes. */
  function getFieldError(path: FieldPath<keyof Values & string>): string | undefined {
    if (!failure || getValueAtPath(failure.values, path) !== getValueAtPath(values, path)) return undefined;
    return getFieldErrorText(failure.fields[path]);
  }

  const hasFieldError = Object.keys(failure?.fields ?? {}).some((path) => path.replace(/\..*/, '') in values);
  const formError = failure?.error && !hasFieldError ? getErrorText(failure.error) : undefined;
  return { submit, submitCount, isSubmitting, getFieldError, formError };
}

/** Validates `values` with the endpoint's schema, sends them, and reports local and server errors alike. */
export function useFormSubmit<Schema extends z.ZodType, Values extends object>(
  schema: Schema,
  values: Values,
  send: (data: z.output<Schema>) => Promise<unknown>,
) {
  return useSubmission(values, () => validateInput(schema, values), send);
}

/** For a form on a first screen, which loads without zod. The server applies the schema and names the fields. */
export function useServerValidatedSubmit<Values extends object>(
  values: Values,
  send: (values: Values) => Promise<unknown>,
) {
  return useSubmission(values, () => ({ success: true, data: values }), send);
}
