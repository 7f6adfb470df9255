import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AddFavoriteFlow } from '@/components/address/AddFavoriteFlow';
import { toPlace } from '@/components/address/place-refinement';
import { Chip } from '@/components/core/Chip';
import { layout, space } from '@/constants/theme';
import type { Place } from '@/domain/contracts/place';
import { useFavorites } from '@/hooks/favorites';
import { getFavoriteIcon } from './favorite-icon';

export function FavoriteChips({ onSelect }: { onSelect: (place: Place) => void }) {
  const { t } = useTranslation();
  const favorites = useFavorites().data ?? [];
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.chips}
      >
        {favorites.map((favorite) => (
          <Chip
            key={favorite.id}
            label={favorite.label}
            icon={getFavoriteIcon(favorite.label)}
            onPress={() => onSelect(toPlace(favorite))}
            testID="favorite-chip"
          />
        ))}
        <Chip label={t('home.addPlace')} icon="add" onPress={() => setIsAdding(true)} />
      </ScrollView>
      <AddFavoriteFlow isVisible={isAdding} onClose={() => setIsAdding(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -layout.margin },
  chips: { gap: space.sm, paddingHorizontal: layout.margin },
});
