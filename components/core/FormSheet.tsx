import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Form } from './Form';
import { Sheet } from './Sheet';

interface FormFooterProps {
  /** The result of `useFormSubmit`. */
  form: { submit: () => void; submitCount: number; isSubmitting: boolean; formError?: string };
  submitLabel: string;
  destructive?: boolean;
}

export function FormFooter({ form, submitLabel, destructive }: FormFooterProps) {
  return (
    <>
      {form.formError ? <Banner tone="danger" message={form.formError} /> : null}
      <Button
        label={submitLabel}
        variant={destructive ? 'danger' : 'primary'}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

interface FormSheetProps extends FormFooterProps {
  title: string;
  subtitle?: string;
  /** Asks for confirmation before closing. */
  hasChanges?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted, so that each opening starts with fresh form state. */
export function FormSheet({
  title,
  subtitle,
  hasChanges,
  onClose,
  children,
  ...footerProps
}: FormSheetProps) {
  const { t } = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <Sheet
      visible
      title={title}
      subtitle={subtitle}
      footer={<FormFooter {...footerProps} />}
      onClose={hasChanges ? () => setIsDiscarding(true) : onClose}
    >
      <Form submitCount={footerProps.form.submitCount} onSubmit={footerProps.form.submit}>
        {children}
      </Form>
      <Dialog
        destructive
        visible={isDiscarding}
        title={t('profile.discard.title')}
        confirmLabel={t('profile.discard.confirm')}
        cancelLabel={t('profile.discard.cancel')}
        onConfirm={onClose}
        onClose={() => setIsDiscarding(false)}
      />
    </Sheet>
  );
}
