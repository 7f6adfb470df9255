import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/core/Field';
import { FieldError } from '@/components/core/FieldError';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Column } from '@/components/core/Stack';
import type { PaymentMethod } from '@/domain/contracts/payment-methods';
import { getPaymentTitle, PAYMENT_ICONS } from '@/lib/payment-text';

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
      <View role="radiogroup" aria-label={t('booking.payment.title')}>
        <ListGroup>
          {methods.map((method) => (
            <ListRow
              key={method.id}
              icon={PAYMENT_ICONS[method.kind]}
              title={getPaymentTitle(t, method)}
              subtitle={t(`booking.payment.${method.isCompanyActive === false ? 'inactive' : method.kind}`)}
              selected={method.id === value}
              onPress={() => onChange(method.id)}
            />
          ))}
        </ListGroup>
      </View>
      <FieldError message={error} />
      {isCorporate && costCenter && (
        <Field
          {...costCenter}
          label={t('booking.payment.costCenter')}
          placeholder={t('booking.payment.optional')}
          maxLength={60}
        />
      )}
    </Column>
  );
}
