import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/core/Badge';
import { CheckMark } from '@/components/core/CheckMark';
import { FieldError } from '@/components/core/FieldError';
import { IconTile } from '@/components/core/IconTile';
import { ListGroup } from '@/components/core/ListGroup';
import { Section } from '@/components/core/Section';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useWishText } from '@/components/wishes/use-wish-text';
import { WISH_ICONS } from '@/components/wishes/wish-icons';
import { colors, space, tones } from '@/constants/theme';
import type { DriverTrip } from '@/domain/contracts/driver';
import type { Wish } from '@/domain/contracts/wish';
import { enqueueTripAction } from '@/hooks/driver';
import { listUnconfirmedWishIds } from './trip-display';
import { useWishChanges } from './use-wish-changes';

interface WishRowProps {
  wish: Wish;
  isNew: boolean;
  isConfirmed: boolean;
  /** Set while the wish waits for the driver's tick. */
  checkbox?: { isChecked: boolean; onToggle: () => void };
}

function WishRow({ wish, isNew, isConfirmed, checkbox }: WishRowProps) {
  const { t } = useTranslation();
  const { getWishTitle, getWishDetails } = useWishText();
  const details = getWishDetails(wish);
  const style = [styles.row, isNew && styles.newRow];
  const content = (
    <>
      <IconTile icon={WISH_ICONS[wish.code]} tone={isConfirmed ? 'success' : 'gold'} />
      <Column fill gap="xxs">
        <Text>{getWishTitle(wish)}</Text>
        {details ? (
          <Text variant="caption" color={colors.inkSecondary}>
            {details}
          </Text>
        ) : null}
        {isNew && <Badge tone="warning" label={t('driver.wishes.new')} />}
        {isConfirmed && (
          <Text variant="caption" color={colors.mint}>
            {t('driver.wishes.confirmed')}
          </Text>
        )}
      </Column>
    </>
  );
  if (!checkbox) return <View style={style}>{content}</View>;
  return (
    <Touchable role="checkbox" aria-checked={checkbox.isChecked} onPress={checkbox.onToggle} style={style}>
      {content}
      <CheckMark checked={checkbox.isChecked} />
    </Touchable>
  );
}

/** The wishes and their checklist. A tick can be undone until the last one, which confirms them all. */
export function DriverWishes({ trip, hasError }: { trip: DriverTrip; hasError: boolean }) {
  const { t } = useTranslation();
  const { newWishIds } = useWishChanges(trip);
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const unconfirmedIds = listUnconfirmedWishIds(trip);
  const hasChecklist = unconfirmedIds.length > 0;
  if (trip.order.wishes.length === 0) return null;

  function toggleWish(wishId: string) {
    const nextIds = checkedIds.includes(wishId)
      ? checkedIds.filter((id) => id !== wishId)
      : [...checkedIds, wishId];
    const isComplete = unconfirmedIds.every((id) => nextIds.includes(id));
    if (isComplete) enqueueTripAction(trip, { kind: 'checklist', wishIds: unconfirmedIds });
    setCheckedIds(isComplete ? [] : nextIds);
  }

  return (
    <Section title={t(hasChecklist ? 'driver.wishes.checklist' : 'driver.wishes.title')}>
      <FieldError message={hasError && hasChecklist ? t('driver.wishes.checklistRequired') : null} />
      <ListGroup>
        {trip.order.wishes.map((wish) => (
          <WishRow
            key={wish.id}
            wish={wish}
            isNew={newWishIds.includes(wish.id)}
            isConfirmed={trip.confirmedWishIds.includes(wish.id)}
            checkbox={
              unconfirmedIds.includes(wish.id)
                ? { isChecked: checkedIds.includes(wish.id), onToggle: () => toggleWish(wish.id) }
                : undefined
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  newRow: { backgroundColor: tones.warning.fill },
});
