import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/core/IconTile';
import { Icon } from '@/components/core/Icon';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import type { WishRequest } from '@/domain/contracts/wish';
import { getWishKey } from '@/domain/wishes';
import { useWishText } from './use-wish-text';
import { WISH_ICONS } from './wish-icons';

interface WishListProps {
  wishes: readonly (WishRequest & { id?: string })[];
  /** The wishes to mark as confirmed by the driver. */
  confirmedWishIds?: readonly string[];
}

export const WishList = memo(function WishList({ wishes, confirmedWishIds = [] }: WishListProps) {
  const { t } = useTranslation();
  const { getWishTitle, getWishDetails } = useWishText();
  return (
    <Column role="list">
      {wishes.map((wish) => {
        const details = getWishDetails(wish);
        const isConfirmed = wish.id !== undefined && confirmedWishIds.includes(wish.id);
        return (
          <Row
            key={getWishKey(wish)}
            role="listitem"
            align={details || isConfirmed ? 'flex-start' : 'center'}
          >
            <IconTile icon={WISH_ICONS[wish.code]} tone={isConfirmed ? 'success' : 'gold'} />
            <Column fill gap="xxs">
              <Text>{getWishTitle(wish)}</Text>
              {details ? (
                <Text variant="caption" color={colors.inkMuted}>
                  {details}
                </Text>
              ) : null}
              {isConfirmed && (
                <Row gap="xs">
                  <Icon name="checkmark-done" size={16} color={colors.mint} />
                  <Column fill>
                    <Text variant="caption" color={colors.mint}>
                      {t('wishes.confirmed')}
                    </Text>
                  </Column>
                </Row>
              )}
            </Column>
          </Row>
        );
      })}
    </Column>
  );
});
