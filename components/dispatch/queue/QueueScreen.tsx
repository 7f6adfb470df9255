import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/core/Screen';
import { colors } from '@/constants/theme';
import { OrderPanel } from '../order/OrderPanel';
import { useColumnCount } from '../use-column-count';
import { FleetMap } from './FleetMap';
import { QueuePane } from './QueuePane';
import { useOrderSelection } from './use-order-selection';

/** The queue, the fleet map and the open order, which share the selection in the URL. */
export function QueueScreen() {
  const columnCount = useColumnCount();
  const { orderId, selectOrder } = useOrderSelection();
  const isStacked = columnCount === 1;
  const hasMapPane = columnCount > (orderId ? 2 : 1);

  return (
    <Screen wide scroll={false} padded={false} edges={isStacked ? ['top'] : ['top', 'bottom']}>
      <View style={styles.panes}>
        <View
          style={[isStacked ? styles.fill : styles.queue, isStacked && Boolean(orderId) && styles.hidden]}
        >
          <QueuePane selectedOrderId={orderId} onSelectOrder={selectOrder} />
        </View>
        {hasMapPane && <FleetMap orderId={orderId} onSelectOrder={selectOrder} />}
        {orderId ? (
          <View style={hasMapPane ? styles.order : styles.fill}>
            <OrderPanel
              key={orderId}
              orderId={orderId}
              map={!hasMapPane && <FleetMap isPreview orderId={orderId} onSelectOrder={selectOrder} />}
              onClose={() => selectOrder(undefined)}
            />
          </View>
        ) : null}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  queue: { width: 408, borderRightWidth: 1, borderRightColor: colors.line },
  order: { width: 420, borderLeftWidth: 1, borderLeftColor: colors.line },
});
