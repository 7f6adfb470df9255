import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OrderBuilder } from '@/components/booking/OrderBuilder';
import { ScrollArea } from '@/components/core/ScrollArea';
import { Tabs } from '@/components/core/Tabs';
import { RideMap } from '@/components/map/RideMap';
import { layout, radii, space } from '@/constants/theme';
import type { Caller } from '@/domain/contracts/callers';
import type { OrderRequest } from '@/domain/contracts/order-request';
import { useCreatePhoneOrder } from '@/hooks/callers';
import { createOrderDraft, type OrderDraft } from '@/lib/order-draft';
import { useColumnCount } from '../use-column-count';
import { CallerFavorites } from './CallerFavorites';
import { CallerOrders } from './CallerOrders';
import { FocusOnMount } from './FocusOnMount';
import { PlacedOrder } from './PlacedOrder';

interface CallerWorkspaceProps {
  caller: Caller;
  draft: OrderDraft;
  onChangeDraft: (changes: Partial<OrderDraft>) => void;
  onEndCall: () => void;
}

/** The order builder beside what is known about the caller. On a phone they are two tabs. */
export function CallerWorkspace({ caller, draft, onChangeDraft, onEndCall }: CallerWorkspaceProps) {
  const { t } = useTranslation();
  const isStacked = useColumnCount() === 1;
  const [tab, setTab] = useState<'newOrder' | 'openOrders'>(
    caller.openOrders.length > 0 ? 'openOrders' : 'newOrder',
  );
  const creation = useCreatePhoneOrder(caller.id);

  async function placeOrder(request: OrderRequest, idempotencyKey: string) {
    await creation.mutateAsync({ request, idempotencyKey });
    onChangeDraft(createOrderDraft());
  }

  return (
    <>
      {isStacked && (
        <View style={styles.tabs}>
          <Tabs
            label={t('dispatch.phoneOrder.title')}
            value={tab}
            options={[
              { value: 'newOrder', label: t('dispatch.phoneOrder.newOrder') },
              {
                value: 'openOrders',
                label: t('dispatch.phoneOrder.openOrders'),
                count: caller.openOrders.length,
              },
            ]}
            onChange={setTab}
          />
        </View>
      )}
      <View style={styles.panes}>
        {(!isStacked || tab === 'newOrder') && (
          <FocusOnMount key={creation.data?.id} style={styles.pane}>
            {creation.data ? (
              <PlacedOrder
                order={creation.data}
                phone={caller.phone}
                onEndCall={onEndCall}
                onAnotherOrder={creation.reset}
              />
            ) : (
              <OrderBuilder
                draft={draft}
                paymentMethods={caller.paymentMethods}
                favorites={caller.favorites}
                recentPlaces={caller.recentPlaces}
                pastDrivers={caller.pastDrivers}
                onChange={onChangeDraft}
                onSubmit={placeOrder}
              />
            )}
          </FocusOnMount>
        )}
        {(!isStacked || tab === 'openOrders') && (
          <View style={styles.pane}>
            <ScrollArea contentStyle={styles.detailsContent}>
              <CallerOrders orders={caller.openOrders} />
              {!isStacked && !creation.data && (
                <CallerFavorites favorites={caller.favorites} draft={draft} onChange={onChangeDraft} />
              )}
              {!isStacked && (
                <RideMap
                  isInteractive={false}
                  pickup={creation.data?.originPlace ?? draft.origin}
                  destination={creation.data?.destPlace ?? draft.destination}
                  style={styles.map}
                />
              )}
            </ScrollArea>
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: layout.margin, paddingBottom: space.sm },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  detailsContent: {
    gap: space.lg,
    paddingHorizontal: layout.margin,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  map: { minHeight: 240, borderRadius: radii.lg },
});
