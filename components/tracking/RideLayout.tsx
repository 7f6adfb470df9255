import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DeferredContent } from '@/components/core/DeferredContent';
import { Icon } from '@/components/core/Icon';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { colors, layout, radii, space } from '@/constants/theme';
import type { OrderTracking } from '@/domain/contracts/tracking';
import { isOrderOpen } from '@/domain/order-state';
import type { TripSelection } from './CarList';
import { OrderMap } from './OrderMap';
import { StatusHero } from './StatusHero';

const PANEL_OVERLAP = radii.xl;
/** Fractions of the window height. */
const MAP_HEIGHTS = { finished: 0.36, open: 0.46, expanded: 0.82 };
const MIN_MAP_HEIGHT = 270;
const MAX_WINDOW_HEIGHT = 860;

interface RideLayoutProps {
  order: OrderTracking;
  leading: ReactNode;
  actions: ReactNode;
  children: (selection: TripSelection) => ReactNode;
}

/** A map under a floating header, with the status and the details scrolling up from below. */
export function RideLayout({ order, leading, actions, children }: RideLayoutProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowHeight = Math.min(useWindowDimensions().height, MAX_WINDOW_HEIGHT);
  const [selectedTripId, onSelectTrip] = useState<string | null>(null);
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const [isMapHidden, setIsMapHidden] = useState(false);
  const selection = { selectedTripId, onSelectTrip };

  const defaultSize = isOrderOpen(order.state) ? 'open' : 'finished';
  const mapHeight = Math.max(
    insets.top + MIN_MAP_HEIGHT,
    Math.round(windowHeight * MAP_HEIGHTS[isMapExpanded ? 'expanded' : defaultSize]),
  );
  const mapHiddenOffset = mapHeight - PANEL_OVERLAP - insets.top - layout.headerHeight;

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top }, isMapHidden && styles.solidHeader]}>
        <Row gap="sm" style={[styles.column, styles.headerRow]}>
          {leading}
          <View style={styles.titleSlot}>
            <Text role="heading" variant="bodyStrong" numberOfLines={1} style={styles.title}>
              {t('trips.orderNumber', { number: order.number })}
            </Text>
          </View>
          {actions}
        </Row>
      </View>
      <ScrollView
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={(event) => setIsMapHidden(event.nativeEvent.contentOffset.y > mapHiddenOffset)}
      >
        <View style={{ height: mapHeight }}>
          <OrderMap
            order={order}
            {...selection}
            padding={{ top: insets.top + layout.headerHeight - space.md, bottom: PANEL_OVERLAP }}
          />
          <LinearGradient colors={[colors.transparent, colors.page]} style={styles.mapEdge} />
        </View>
        <View style={[styles.column, styles.panel]}>
          <StatusHero order={order} />
          <Touchable
            aria-label={t(isMapExpanded ? 'tracking.collapseMap' : 'tracking.expandMap')}
            onPress={() => setIsMapExpanded(!isMapExpanded)}
            style={styles.mapToggle}
          >
            <Icon name={isMapExpanded ? 'chevron-up' : 'chevron-down'} color={colors.inkMuted} />
          </Touchable>
          <Column gap="xl" style={[styles.content, { paddingBottom: insets.bottom + space.xxl }]}>
            <DeferredContent>{children(selection)}</DeferredContent>
          </Column>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: layout.columnWidth, alignSelf: 'center' },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  solidHeader: {
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.page,
    pointerEvents: 'auto',
  },
  headerRow: { height: layout.headerHeight, paddingHorizontal: layout.margin, pointerEvents: 'box-none' },
  titleSlot: { flex: 1, alignItems: 'flex-start', pointerEvents: 'none' },
  title: {
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: layout.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.panel,
  },
  mapEdge: { height: PANEL_OVERLAP, marginTop: -PANEL_OVERLAP, pointerEvents: 'none' },
  mapToggle: {
    position: 'absolute',
    top: 0,
    width: 2 * layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    alignSelf: 'center',
    paddingTop: space.xxs,
  },
  panel: {
    marginTop: -PANEL_OVERLAP,
    overflow: 'hidden',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.page,
  },
  content: { paddingHorizontal: layout.margin },
});
