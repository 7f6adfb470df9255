import { useState } from 'react';
import type { z } from 'zod';
import { useFormSubmit } from './use-form-submit';

/** `useFormSubmit` together with the state of the form's values. */
export function useForm<Schema extends z.ZodType, Values extends object>(
  schema: Schema,
  initialValues: Values,
  send: (data: z.output<Schema>) => Promise<unknown>,
) {
  const [changes, setChanges] = useState<Partial<Values>>({});
  const values: Values = { ...initialValues, ...changes };
  const submission = useFormSubmit(schema, values, send);

  function setValue<Name extends keyof Values>(name: Name, value: Values[Name]): void {
    setChanges((previousChanges) => ({ ...previousChanges, [name]: value }));
  }

  function getFieldProps<Name extends keyof Values & string>(name: Name) {
    return {
      value: values[name],
      error: submission.getFieldError(name),
      onChangeText: (text: Values[Name]) => setValue(name, text),
    };
  }

  return { ...submission, values, hasChanges: Object.keys(changes).length > 0, setValue, getFieldProps };
}
