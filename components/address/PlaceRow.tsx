import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/core/Icon';
import { IconTile } from '@/components/core/IconTile';
import { useScrollIntoView } from '@/components/core/ScrollArea';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { colors, radii, space, tones } from '@/constants/theme';
import type { PlaceSuggestion } from '@/domain/contracts/places';
import type { PlaceKind } from '@/domain/enums';
import { getPlaceSubtitle } from '@/lib/place-text';

export type PlaceSource = 'current' | 'favorite' | 'recent' | 'search';

const ICONS: Record<PlaceKind | Exclude<PlaceSource, 'search'>, IconName> = {
  current: 'navigate',
  favorite: 'star-filled',
  recent: 'time',
  house: 'location',
  street: 'map',
  town: 'business',
  airport: 'airplane',
  terminal: 'airplane',
  station: 'train',
  metro: 'subway',
  landmark: 'flag',
  pin: 'pin',
};

interface PlaceRowProps {
  place: PlaceSuggestion;
  source: PlaceSource;
  isHighlighted: boolean;
  action?: ReactNode;
  onPress: () => void;
}

function Highlight() {
  return <View ref={useScrollIntoView()} style={styles.highlight} testID="highlighted-place" />;
}

export function PlaceRow({ place, source, isHighlighted, action, onPress }: PlaceRowProps) {
  const { t } = useTranslation();
  const subtitle = getPlaceSubtitle(place, t);

  return (
    <View style={styles.row} testID="place-row">
      {isHighlighted && <Highlight />}
      <Touchable onPress={onPress} style={styles.content}>
        <IconTile
          icon={ICONS[source === 'search' ? (place.kind ?? 'house') : source]}
          tone={source === 'favorite' ? 'gold' : 'neutral'}
        />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{place.label}</Text>
          {subtitle ? (
            <Text variant="caption" color={colors.inkMuted}>
              {subtitle}
            </Text>
          ) : null}
          {place.missingHouse ? (
            <Text variant="caption" color={colors.link}>
              {t('map.missingHouse', { house: place.missingHouse })}
            </Text>
          ) : null}
          {!place.inServiceArea && (
            <Text variant="caption" color={colors.amber}>
              {t('map.preorderOnly')}
            </Text>
          )}
        </View>
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.md,
    borderRadius: radii.lg,
  },
  texts: { flex: 1 },
  highlight: { position: 'absolute', inset: 0, backgroundColor: tones.info.fill },
});
