import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddFavoriteFlow } from '@/components/address/AddFavoriteFlow';
import { FavoriteNameSheet } from '@/components/address/FavoriteNameSheet';
import { Button } from '@/components/core/Button';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { EmptyState } from '@/components/core/EmptyState';
import { Header } from '@/components/core/Header';
import { IconButton } from '@/components/core/IconButton';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { QueryState } from '@/components/core/QueryState';
import { Screen } from '@/components/core/Screen';
import { colors } from '@/constants/theme';
import type { Favorite } from '@/domain/contracts/favorites';
import { useDeleteFavorite, useFavorites, useRenameFavorite } from '@/hooks/favorites';
import { showToast } from '@/store/toast';

function FavoriteRow({ favorite }: { favorite: Favorite }) {
  const { t } = useTranslation();
  const renameFavorite = useRenameFavorite();
  const deleteFavorite = useDeleteFavorite();
  const [action, setAction] = useState<'rename' | 'delete' | null>(null);
  const { id, label, address } = favorite;

  async function handleDelete() {
    await deleteFavorite.mutateAsync(id);
    showToast(t('profile.favorites.deleted'));
  }

  return (
    <>
      <ListRow
        title={label}
        subtitle={address}
        actions={
          <>
            <IconButton
              icon="create"
              variant="plain"
              color={colors.link}
              label={t('profile.favorites.rename', { label })}
              onPress={() => setAction('rename')}
            />
            <IconButton
              icon="trash"
              variant="plain"
              color={colors.inkMuted}
              label={t('profile.favorites.delete', { label })}
              onPress={() => setAction('delete')}
            />
          </>
        }
      />
      {action === 'rename' && (
        <FavoriteNameSheet
          title={t('profile.favorites.renameTitle')}
          address={address}
          initialLabel={label}
          onSubmit={(newLabel) => renameFavorite.mutateAsync({ id, label: newLabel })}
          onClose={() => setAction(null)}
        />
      )}
      {action === 'delete' && (
        <ConfirmDialog
          title={t('profile.favorites.deleteTitle', { label })}
          message={address}
          confirmLabel={t('common.delete')}
          onConfirm={handleDelete}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
}

export function FavoritesScreen() {
  const { t } = useTranslation();
  const favoritesQuery = useFavorites();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen
      header={<Header title={t('profile.favorites.title')} backTo="/profile" />}
      footer={<Button icon="add" label={t('profile.favorites.add')} onPress={() => setIsAdding(true)} />}
    >
      <QueryState query={favoritesQuery}>
        {(favorites) =>
          favorites.length === 0 ? (
            <EmptyState
              icon="star"
              tone="gold"
              title={t('profile.favorites.none')}
              message={t('profile.favorites.emptyMessage')}
            />
          ) : (
            <ListGroup>
              {favorites.map((favorite) => (
                <FavoriteRow key={favorite.id} favorite={favorite} />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
      <AddFavoriteFlow isVisible={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}
