import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import type { PaymentMethod } from '@/domain/contracts/payment-methods';
import { getPaymentTitle, PAYMENT_ICONS } from '@/lib/payment-text';

export interface PaymentOptionsProps {
  methods: readonly PaymentMethod[];
  selectedId: string | null;
  getHint?: (method: PaymentMethod) => string;
  disabled?: boolean;
  onSelect: (paymentMethodId: string) => void;
}

export function PaymentOptions({ methods, selectedId, getHint, disabled, onSelect }: PaymentOptionsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('booking.payment.title')}>
      <ListGroup>
        {methods.map((method) => (
          <ListRow
            key={method.id}
            icon={PAYMENT_ICONS[method.kind]}
            title={getPaymentTitle(t, method)}
            subtitle={getHint?.(method)}
            selected={method.id === selectedId}
            disabled={disabled}
            onPress={() => onSelect(method.id)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
