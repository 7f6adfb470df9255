import { useState } from 'react';
import type { z } from 'zod';
import { validateInput } from '@/domain/contracts/field-errors';
import type { FieldErrors } from '@/domain/errors';
import { getFieldErrors } from '@/lib/api-error';
import { useErrorText } from './use-error-text';

interface Failure<Values> {
  values: Values;
  fields: FieldErrors;
  error?: unknown;
}

/** Validates `values` with the endpoint's schema, sends them, and reports local and server errors alike. */
export function useFormSubmit<Schema extends z.ZodType, Values extends object>(
  schema: Schema,
  values: Values,
  send: (data: z.output<Schema>) => Promise<unknown>,
) {
  const { getErrorText, getFieldErrorText } = useErrorText();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<Failure<Values> | null>(null);

  async function submit(): Promise<void> {
    if (isSubmitting) return;
    const result = validateInput(schema, values);
    if (!result.success) return setFailure({ values, fields: result.fields });
    setFailure(null);
    setIsSubmitting(true);
    await send(result.data).catch((error: unknown) =>
      setFailure({ values, fields: getFieldErrors(error), error }),
    );
    setIsSubmitting(false);
  }

  /** A field's error clears once its value changes. */
  function getFieldError(name: keyof Values & string): string | undefined {
    return failure?.values[name] === values[name] ? getFieldErrorText(failure?.fields[name]) : undefined;
  }

  const hasFieldError = Object.keys(failure?.fields ?? {}).some((name) => name in values);
  const formError = failure?.error && !hasFieldError ? getErrorText(failure.error) : undefined;
  return { submit, isSubmitting, getFieldError, formError };
}
