import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLACE_DOT_SIZE, PlaceDot, type RouteEnd } from '@/components/address/PlaceDot';
import { Text } from '@/components/core/Text';
import { colors, space } from '@/constants/theme';
import { textStyles } from '@/constants/typography';
import type { PlaceInput } from '@/domain/contracts/place';
import { getPlaceSubtitle, getPlaceTitle } from '@/lib/place-text';

/** Centers the dot on the first line of text. */
const DOT_OFFSET = (textStyles.body.lineHeight - PLACE_DOT_SIZE) / 2;

interface RouteSummaryProps {
  origin: PlaceInput;
  destination: PlaceInput;
  /** Shows only the labels. A label such as "Home" identifies the place to its booker alone. */
  isCompact?: boolean;
}

export function RouteSummary({ origin, destination, isCompact = false }: RouteSummaryProps) {
  const { t } = useTranslation();

  function renderStop(target: RouteEnd, place: PlaceInput) {
    const isOrigin = target === 'origin';
    const subtitle = isCompact ? '' : getPlaceSubtitle(place, t);
    return (
      <View style={styles.stop}>
        <View style={styles.rail}>
          <PlaceDot target={target} />
          {isOrigin && <View style={styles.connector} />}
        </View>
        <View style={[styles.texts, isOrigin && { paddingBottom: isCompact ? space.xs : space.lg }]}>
          <Text variant={isCompact ? 'body' : 'bodyStrong'} numberOfLines={isCompact ? 2 : undefined}>
            {getPlaceTitle(place)}
          </Text>
          {subtitle ? (
            <Text variant="caption" color={colors.inkMuted}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
    );
  }

  return (
    <View>
      {renderStop('origin', origin)}
      {renderStop('destination', destination)}
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', paddingTop: DOT_OFFSET },
  connector: {
    flex: 1,
    width: 2,
    marginTop: 3,
    marginBottom: -2,
    borderRadius: 1,
    backgroundColor: colors.lineStrong,
  },
  texts: { flex: 1 },
});
