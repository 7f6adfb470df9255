import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/core/Button';
import { QueryState } from '@/components/core/QueryState';
import { ScrollArea } from '@/components/core/ScrollArea';
import { LoadingList } from '@/components/core/Skeleton';
import { layout, space } from '@/constants/theme';
import { isBeforeBoarding } from '@/domain/trip-state';
import { useDispatchOrder } from '@/hooks/dispatch-orders';
import type { OrderAction } from '../actions/order-action';
import { OrderActionModal } from '../actions/OrderActionModal';
import { AttentionBanners } from './AttentionBanners';
import { CarsSection } from './CarsSection';
import { ContactsSection } from './ContactsSection';
import { HistorySection } from './HistorySection';
import { NextActionBar } from './NextActionBar';
import { OrderHeader } from './OrderHeader';
import { OrderPaymentSection, OrderRouteSection, OrderWishesSection } from './OrderSections';

interface OrderPanelProps {
  orderId: string;
  /** Shown above the order where the map has no pane of its own. */
  map?: ReactNode;
  onClose: () => void;
}

export function OrderPanel({ orderId, map, onClose }: OrderPanelProps) {
  const { t } = useTranslation();
  const query = useDispatchOrder(orderId);
  const [action, setAction] = useState<OrderAction | null>(null);
  const needsUrgentCall = query.data?.alerts.includes('nobody_came');

  return (
    <View role="region" aria-label={t('dispatch.order.label')} style={styles.panel}>
      <OrderHeader order={query.data} onClose={onClose} />
      <ScrollArea contentStyle={styles.content}>
        <QueryState query={query} skeleton={<LoadingList height={140} />}>
          {(order) => (
            <>
              <AttentionBanners order={order} />
              {needsUrgentCall && <ContactsSection order={order} />}
              {map}
              <OrderRouteSection order={order} onAction={setAction} />
              <CarsSection order={order} onAction={setAction} />
              {!needsUrgentCall && <ContactsSection order={order} />}
              <OrderWishesSection order={order} onAction={setAction} />
              <OrderPaymentSection order={order} onAction={setAction} />
              <HistorySection order={order} />
              {order.state !== 'needs_dispatch' &&
                order.trips.some((trip) => isBeforeBoarding(trip.state)) && (
                  <Button
                    size="small"
                    variant="danger"
                    label={t('dispatch.cancel.order.confirm')}
                    onPress={() => setAction({ kind: 'cancelOrder' })}
                  />
                )}
            </>
          )}
        </QueryState>
      </ScrollArea>
      {query.data && <NextActionBar order={query.data} onAction={setAction} />}
      {query.data && action && (
        <OrderActionModal order={query.data} action={action} onClose={() => setAction(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: layout.margin, paddingTop: 14, paddingBottom: space.xxl },
});
