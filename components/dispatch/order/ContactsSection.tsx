import { useTranslation } from 'react-i18next';
import { Card } from '@/components/core/Card';
import { Section } from '@/components/core/Section';
import { Text } from '@/components/core/Text';
import { ContactRow } from '@/components/support/ContactRow';
import { colors } from '@/constants/theme';
import type { DispatchOrder } from '@/domain/contracts/dispatch-order';
import { findWish } from '@/domain/wishes';

export function ContactsSection({ order }: { order: DispatchOrder }) {
  const { t } = useTranslation();
  const { passenger, rider, delivery } = order;
  const { guardianName, guardianPhone } = findWish(order.wishes, 'nanny') ?? {};

  return (
    <Section title={t('dispatch.order.people')}>
      <Card>
        {passenger ? (
          <ContactRow caption={t('dispatch.order.booker')} name={passenger.name} phone={passenger.phone} />
        ) : (
          <Text variant="caption" color={colors.inkMuted}>
            {t('dispatch.order.deletedPassenger')}
          </Text>
        )}
        {rider && <ContactRow caption={t('dispatch.order.rider')} {...rider} />}
        {delivery && (
          <ContactRow
            caption={t('dispatch.order.recipient')}
            name={delivery.recipientName}
            phone={delivery.recipientPhone}
          />
        )}
        {guardianName || guardianPhone ? (
          <ContactRow caption={t('dispatch.order.guardian')} name={guardianName} phone={guardianPhone} />
        ) : null}
      </Card>
    </Section>
  );
}
