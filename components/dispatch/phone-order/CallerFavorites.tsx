import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import type { Favorite } from '@/domain/contracts/favorites';
import type { OrderDraft } from '@/lib/order-draft';

interface CallerFavoritesProps {
  favorites: readonly Favorite[];
  draft: OrderDraft;
  onChange: (patch: Partial<OrderDraft>) => void;
}

/** The first favorite pressed becomes the pickup, and the next one the destination. */
export function CallerFavorites({ favorites, draft, onChange }: CallerFavoritesProps) {
  const { t } = useTranslation();
  if (favorites.length === 0) return null;
  const target = draft.origin ? 'destination' : 'origin';
  return (
    <ListGroup title={t('dispatch.phoneOrder.favorites')}>
      {favorites.map((favorite) => (
        <ListRow
          key={favorite.id}
          icon="star"
          tone="gold"
          title={favorite.label}
          subtitle={favorite.address}
          value={t(`map.field.${target}`)}
          onPress={() => onChange({ [target]: favorite })}
        />
      ))}
    </ListGroup>
  );
}
