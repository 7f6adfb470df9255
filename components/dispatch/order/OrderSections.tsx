import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import { Section } from '@/components/core/Section';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { RouteSummary } from '@/components/trips/RouteSummary';
import { WishList } from '@/components/wishes/WishList';
import { colors, space } from '@/constants/theme';
import { canAmendOrder, canEditWishes } from '@/domain/order-state';
import { getPickupAt } from '@/domain/schedule';
import { listConfirmedWishIds } from '@/domain/wishes';
import { useFormat } from '@/hooks/use-format';
import { getPaymentTitle } from '@/lib/payment-text';
import { joinDetails } from '@/lib/text';
import { DetailRow } from '../DetailRow';
import type { OrderSectionProps } from './order-section-props';

function EditButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Button
      size="small"
      variant="ghost"
      label={t('dispatch.order.edit')}
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.editButton}
    />
  );
}

export function OrderRouteSection({ order, onAction }: OrderSectionProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatDistance, formatDuration } = useFormat();
  const details = [
    {
      name: 'pickup',
      value: joinDetails([
        !order.scheduledAt && t('dispatch.order.immediate'),
        formatDateTime(getPickupAt(order)),
      ]),
    },
    { name: 'length', value: joinDetails([formatDistance(order.km), formatDuration(order.minutes)]) },
    { name: 'source', value: order.routeRequestId && t('dispatch.queue.regularRide') },
    { name: 'transferNumber', value: order.transferNumber },
    { name: 'cargo', value: order.delivery?.cargo },
    { name: 'note', value: order.note },
  ] as const;

  return (
    <Section
      title={t('dispatch.order.route')}
      action={
        canAmendOrder(order.trips) && (
          <EditButton label={t('dispatch.order.editRoute')} onPress={() => onAction({ kind: 'amend' })} />
        )
      }
    >
      <Card>
        <RouteSummary origin={order.originPlace} destination={order.destPlace} />
        <Divider />
        <Column gap="sm">
          {details.map(({ name, value }) =>
            value ? <DetailRow key={name} label={t(`dispatch.order.${name}`)} value={value} /> : null,
          )}
        </Column>
      </Card>
    </Section>
  );
}

export function OrderWishesSection({ order, onAction }: OrderSectionProps) {
  const { t } = useTranslation();
  const isEditable = canEditWishes(order.trips);
  if (order.wishes.length === 0 && !isEditable) return null;

  return (
    <Section
      title={t('dispatch.order.wishes')}
      action={
        isEditable && (
          <EditButton
            label={t('dispatch.order.editWishes')}
            onPress={() => onAction({ kind: 'editWishes' })}
          />
        )
      }
    >
      <Card>
        {order.wishes.length > 0 ? (
          <WishList wishes={order.wishes} confirmedWishIds={listConfirmedWishIds(order.trips)} />
        ) : (
          <Text variant="caption" color={colors.inkMuted}>
            {t('dispatch.order.noWishes')}
          </Text>
        )}
      </Card>
    </Section>
  );
}

export function OrderPaymentSection({ order, onAction }: OrderSectionProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const isEditable = canAmendOrder(order.trips) && order.passenger !== null;
  const price = formatMoney(order.estimate);

  return (
    <Section
      title={t('dispatch.order.payment')}
      action={
        isEditable && (
          <EditButton
            label={t('dispatch.order.editPayment')}
            onPress={() => onAction({ kind: 'editPayment' })}
          />
        )
      }
    >
      <Card>
        <Column gap="sm">
          <DetailRow label={t('dispatch.order.paymentMethod')} value={getPaymentTitle(t, order.payment)} />
          {order.costCenter ? (
            <DetailRow label={t('dispatch.order.costCenter')} value={order.costCenter} />
          ) : null}
          <DetailRow
            label={t(order.isPriceApproved ? 'dispatch.order.approvedPrice' : 'dispatch.order.estimate')}
            value={order.carCount > 1 ? t('dispatch.order.pricePerCar', { price }) : price}
          />
        </Column>
        <Divider />
        <DetailRow isTotal label={t('dispatch.order.total')} value={formatMoney(order.total)} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Negative margins keep a full touch target without making the section's title row taller.
  editButton: { marginVertical: -14, paddingHorizontal: space.xs },
});
