import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Section } from '@/components/core/Section';
import { Text } from '@/components/core/Text';
import { OrderWishesSheet } from '@/components/wishes/OrderWishesSheet';
import { WishList } from '@/components/wishes/WishList';
import { colors } from '@/constants/theme';
import type { Order } from '@/domain/contracts/order';
import { canEditWishes, isOrderOpen } from '@/domain/order-state';
import { listConfirmedWishIds } from '@/domain/wishes';
import { useUpdateWishes } from '@/hooks/orders';
import { usePastDrivers } from '@/hooks/past-drivers';
import { showToast } from '@/store/toast';

function WishesEditor({ order, onClose }: { order: Order; onClose: () => void }) {
  const { t } = useTranslation();
  const updateWishes = useUpdateWishes(order.id);
  return (
    <OrderWishesSheet
      order={order}
      pastDrivers={usePastDrivers().data}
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

  return (
    <Section title={t('tracking.wishes.title')}>
      <Card>
        {hasWishes && <WishList wishes={order.wishes} confirmedWishIds={listConfirmedWishIds(order.trips)} />}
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
      {isEditing && <WishesEditor order={order} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
