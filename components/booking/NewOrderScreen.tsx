import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { Header } from '@/components/core/Header';
import { QueryState } from '@/components/core/QueryState';
import { Screen } from '@/components/core/Screen';
import { ScreenBody } from '@/components/core/ScreenBody';
import { LoadingList } from '@/components/core/Skeleton';
import { CallDispatcherButton } from '@/components/support/CallDispatcherButton';
import type { OrderRequest } from '@/domain/contracts/order-request';
import { useFavorites } from '@/hooks/favorites';
import { useCreateOrder } from '@/hooks/order-creation';
import { useRecentPlaces } from '@/hooks/orders';
import { usePastDrivers } from '@/hooks/past-drivers';
import { usePaymentMethods } from '@/hooks/payment-methods';
import type { OrderDraft } from '@/lib/order-draft';
import { useOrderDraft } from '@/store/order-draft';
import { OrderBuilder } from './OrderBuilder';

export function NewOrderScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, updateDraft, resetDraft } = useOrderDraft();
  // Keeps the form filled during the transition to the status screen, after the store is reset.
  const [placedDraft, setPlacedDraft] = useState<OrderDraft | null>(null);
  const paymentMethodsQuery = usePaymentMethods();
  const favorites = useFavorites().data;
  const recentPlaces = useRecentPlaces().data;
  const pastDrivers = usePastDrivers().data;
  const createOrder = useCreateOrder();

  async function placeOrder(request: OrderRequest, idempotencyKey: string) {
    const order = await createOrder(request, idempotencyKey);
    setPlacedDraft(draft);
    resetDraft();
    if (navigation.isFocused()) router.replace(`/orders/${order.id}`);
    else router.push(`/orders/${order.id}`);
  }

  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <Header title={t('booking.title')} backTo="/" actions={<CallDispatcherButton variant="icon" />} />
      }
    >
      <QueryState
        query={paymentMethodsQuery}
        skeleton={
          <ScreenBody>
            <LoadingList height={140} />
          </ScreenBody>
        }
      >
        {(paymentMethods) => (
          <OrderBuilder
            draft={placedDraft ?? draft}
            onChange={updateDraft}
            paymentMethods={paymentMethods}
            favorites={favorites}
            recentPlaces={recentPlaces}
            pastDrivers={pastDrivers}
            canSaveFavorite
            paymentAction={
              <Button
                variant="ghost"
                size="small"
                icon="add"
                label={t('booking.payment.add')}
                onPress={() => router.push('/payment-methods')}
              />
            }
            onSubmit={placeOrder}
          />
        )}
      </QueryState>
    </Screen>
  );
}
