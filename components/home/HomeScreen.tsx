import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/components/core/Logo';
import { ScrollArea } from '@/components/core/ScrollArea';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { RideMap } from '@/components/map/RideMap';
import { NoticesButton } from '@/components/notices/NoticesButton';
import { CallDispatcherButton } from '@/components/support/CallDispatcherButton';
import { colors, layout, radii, space } from '@/constants/theme';
import { useOpenOrders } from '@/hooks/orders';
import { useUserPosition } from '@/hooks/use-user-position';
import { useOrderDraft } from '@/store/order-draft';
import { OpenOrderCard } from './OpenOrderCard';
import { RouteCard } from './RouteCard';
import { ServiceLinks } from './ServiceLinks';
import { useHomeOrigin } from './use-home-origin';

const MAX_ORDER_CARD_COUNT = 2;

export function HomeScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [panelHeight, setPanelHeight] = useState(0);
  const position = useUserPosition();
  const origin = useHomeOrigin(position);
  const destination = useOrderDraft((state) => state.draft.destination);
  const openOrders = useOpenOrders() ?? [];
  const currentOrders = openOrders.filter((order) => order.state === 'in_progress' || !order.scheduledAt);
  const shownOrders =
    currentOrders.length > 0 ? currentOrders.slice(0, MAX_ORDER_CARD_COUNT) : openOrders.slice(0, 1);

  return (
    <View style={styles.screen}>
      <RideMap
        pickup={origin}
        destination={destination}
        userPosition={position}
        focusKey={origin?.address}
        padding={{ top: insets.top + layout.touchTarget, bottom: panelHeight }}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[colors.page, colors.transparent]}
        locations={[0.3, 1]}
        style={[styles.topBar, { paddingTop: insets.top + space.md }]}
      >
        <Row gap="sm" style={[styles.column, styles.topRow]}>
          <Logo size={36} />
          <Text role="heading" variant="title" style={styles.title}>
            {t('common.appName')}
          </Text>
          <NoticesButton variant="floating" />
          <CallDispatcherButton variant="floating" />
        </Row>
      </LinearGradient>
      <View
        style={[styles.column, styles.panel]}
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
      >
        <ScrollArea contentStyle={styles.panelContent}>
          {shownOrders.map((order) => (
            <OpenOrderCard key={order.id} order={order} />
          ))}
          <RouteCard origin={origin} destination={destination} />
          <ServiceLinks />
        </ScrollArea>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.page },
  column: { width: '100%', maxWidth: layout.columnWidth, alignSelf: 'center' },
  topBar: { paddingBottom: space.xxxl * 1.5, pointerEvents: 'box-none' },
  topRow: { paddingHorizontal: layout.margin },
  title: { flex: 1 },
  panel: {
    maxHeight: '62%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.page,
    boxShadow: `0 0 0 1px ${colors.lineStrong}`,
  },
  panelContent: { gap: space.md, padding: layout.margin, paddingBottom: space.lg },
});
