import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Section } from '@/components/core/Section';
import { Text } from '@/components/core/Text';
import { WishesSheet } from '@/components/wishes/WishesSheet';
import { WishList } from '@/components/wishes/WishList';
import { colors } from '@/constants/theme';
import type { Order } from '@/domain/contracts/order';
import { repriceForWishes } from '@/domain/fare';
import { canEditWishes, isOrderOpen } from '@/domain/order-state';
import { useUpdateWishes } from '@/hooks/orders';
import { usePastDrivers } from '@/hooks/past-drivers';
import { showToast } from '@/store/toast';

function WishesEditor({ order, carCount, onClose }: { order: Order; carCount: number; onClose: () => void }) {
  const { t } = useTranslation();
  const updateWishes = useUpdateWishes(order.id);
  return (
    <WishesSheet
      visible
      wishes={order.wishes}
      serviceClass={order.class}
      tariff={order.tariff}
      carCount={carCount}
      pastDrivers={usePastDrivers().data}
      getEstimate={(wishes) => repriceForWishes(order, wishes)}
      onSave={(wishes) => updateWishes.mutateAsync(wishes).then(() => showToast(t('tracking.wishes.saved')))}
      onClose={onClose}
    />
  );
}

export function WishesSection({ order }: { order: Order }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const isOpen = isOrderOpen(order.state);
  const isEditable = canEditWishes(order.trips);
  const hasWishes = order.wishes.length > 0;
  if (!isOpen && !hasWishes) return null;

  const trips = order.trips.filter((trip) => trip.state !== 'cancelled');
  // A wish applies to every car, so it counts as confirmed only when every driver has confirmed it.
  const confirmedWishIds = trips[0]?.confirmedWishIds.filter((id) =>
    trips.every((trip) => trip.confirmedWishIds.includes(id)),
  );

  return (
    <Section title={t('tracking.wishes.title')}>
      <Card>
        {hasWishes && <WishList wishes={order.wishes} confirmedWishIds={confirmedWishIds} />}
        {isOpen && (
          <>
            <Button
              label={t('tracking.wishes.edit')}
              icon="options"
              variant="secondary"
              size="small"
              disabled={!isEditable}
              onPress={() => setIsEditing(true)}
            />
            <Text variant="caption" color={colors.inkMuted} align="center">
              {t(isEditable ? 'tracking.wishes.editable' : 'tracking.wishes.locked')}
            </Text>
          </>
        )}
      </Card>
      {isEditing && (
        <WishesEditor order={order} carCount={trips.length} onClose={() => setIsEditing(false)} />
      )}
    </Section>
  );
}
