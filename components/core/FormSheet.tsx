import type { ReactNode } from 'react';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface FormFooterProps {
  /** The result of `useFormSubmit`. */
  form: { submit: () => void; isSubmitting: boolean; formError?: string };
  submitLabel: string;
}

export function FormFooter({ form, submitLabel }: FormFooterProps) {
  return (
    <>
      {form.formError ? <Banner tone="danger" message={form.formError} /> : null}
      <Button label={submitLabel} loading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

interface FormSheetProps extends FormFooterProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted, so that each opening starts with fresh form state. */
export function FormSheet({ form, submitLabel, ...sheetProps }: FormSheetProps) {
  return <Sheet visible {...sheetProps} footer={<FormFooter form={form} submitLabel={submitLabel} />} />;
}
