import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '@/domain/contracts/place';
import { useAddFavorite } from '@/hooks/favorites';
import { showToast } from '@/store/toast';
import { EntranceField } from './EntranceField';
import { FavoriteNameSheet } from './FavoriteNameSheet';

interface SaveFavoriteSheetProps {
  place: Place;
  onSaved: () => void;
  onClose: () => void;
}

export function SaveFavoriteSheet({ place, onSaved, onClose }: SaveFavoriteSheetProps) {
  const { t } = useTranslation();
  const addFavorite = useAddFavorite();
  const [entrance, setEntrance] = useState(place.entrance ?? '');

  async function saveFavorite(label: string) {
    await addFavorite.mutateAsync({ ...place, label, entrance: entrance.trim() || null });
    showToast(t('map.favorite.saved', { label }));
    onSaved();
  }

  return (
    <FavoriteNameSheet
      title={t('map.favorite.title')}
      address={place.address}
      onSubmit={saveFavorite}
      onClose={onClose}
    >
      {place.kind !== 'terminal' && <EntranceField value={entrance} onChangeText={setEntrance} />}
    </FavoriteNameSheet>
  );
}
