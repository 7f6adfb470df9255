import { useTranslation } from 'react-i18next';
import { Field } from '@/components/core/Field';
import { FieldError } from '@/components/core/FieldError';
import { Column } from '@/components/core/Stack';
import { PaymentOptions } from '@/components/payments/PaymentOptions';
import type { PaymentMethod } from '@/domain/contracts/payment-methods';
import { MAX_COST_CENTER_LENGTH } from '@/domain/limits';
import { getPaymentPurposeHint } from '@/lib/payment-text';

interface PaymentPickerProps {
  methods: readonly PaymentMethod[];
  /** The id of the selected method. */
  value: string | null;
  onChange: (paymentMethodId: string) => void;
  error?: string;
  /** Adds a cost center field while a company pays. */
  costCenter?: { value: string; onChangeText: (text: string) => void; error?: string };
}

export function PaymentPicker({ methods, value, onChange, error, costCenter }: PaymentPickerProps) {
  const { t } = useTranslation();
  const isCorporate = methods.some((method) => method.id === value && method.kind === 'corporate');
  return (
    <Column gap="sm">
      <PaymentOptions
        methods={methods}
        selectedId={value}
        getHint={(method) => getPaymentPurposeHint(t, method)}
        onSelect={onChange}
      />
      <FieldError message={error} />
      {isCorporate && costCenter && (
        <Field
          {...costCenter}
          label={t('booking.payment.costCenter')}
          placeholder={t('booking.payment.optional')}
          maxLength={MAX_COST_CENTER_LENGTH}
        />
      )}
    </Column>
  );
}
