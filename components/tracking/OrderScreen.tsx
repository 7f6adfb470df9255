import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/core/Card';
import { EmptyState } from '@/components/core/EmptyState';
import { Header, navigateBack } from '@/components/core/Header';
import { IconButton } from '@/components/core/IconButton';
import { QueryState } from '@/components/core/QueryState';
import { Screen } from '@/components/core/Screen';
import { Section } from '@/components/core/Section';
import { LoadingList } from '@/components/core/Skeleton';
import { CallDispatcherButton } from '@/components/support/CallDispatcherButton';
import { PaymentSheet } from '@/components/trips/PaymentSheet';
import { PriceSection } from '@/components/trips/PriceSection';
import { ReorderButtons } from '@/components/trips/ReorderButtons';
import { TripRating } from '@/components/trips/TripRating';
import type { Order } from '@/domain/contracts/order';
import { isOrderOpen } from '@/domain/order-state';
import { useOrder } from '@/hooks/orders';
import { isMissingResourceError } from '@/lib/api-error';
import { OpenOrderActions } from './OpenOrderActions';
import { OrderAlerts } from './OrderAlerts';
import { OrderCars } from './OrderCars';
import { OrderFacts } from './OrderFacts';
import { RideLayout } from './RideLayout';
import { TripTimeline } from './TripTimeline';
import { WishesSection } from './WishesSection';

function OrderDetails({ order }: { order: Order }) {
  const { t } = useTranslation();
  const [isChangingPayment, setIsChangingPayment] = useState(false);
  const onlyTrip = order.trips.length === 1 ? order.trips[0] : undefined;
  const isOpen = isOrderOpen(order.state);
  // Up to 20 identical cards without a driver would push the route, the price and Cancel out of reach.
  const isCarListLast = !onlyTrip && order.trips.every((trip) => !trip.driver);
  const openPaymentSheet = () => setIsChangingPayment(true);
  const priceSection = <PriceSection order={order} onChangePayment={openPaymentSheet} />;

  return (
    <RideLayout
      order={order}
      leading={
        <IconButton
          icon="chevron-back"
          variant="floating"
          label={t('kit.back')}
          onPress={() => navigateBack('/trips')}
        />
      }
      actions={<CallDispatcherButton variant="floating" />}
    >
      {(selection) => (
        <>
          <OrderAlerts order={order} onChangePayment={openPaymentSheet} />
          {onlyTrip?.state === 'done' && <TripRating order={order} trip={onlyTrip} />}
          {order.state === 'completed' && priceSection}
          {!isOpen && <ReorderButtons order={order} />}
          {!isCarListLast && <OrderCars order={order} {...selection} />}
          {isOpen && <OpenOrderActions order={order} />}
          <OrderFacts order={order} />
          <WishesSection order={order} />
          {isOpen && priceSection}
          {isCarListLast && <OrderCars order={order} {...selection} />}
          {onlyTrip && (
            <Section title={t('tracking.timeline')}>
              <Card>
                <TripTimeline order={order} trip={onlyTrip} />
              </Card>
            </Section>
          )}
          {isChangingPayment && <PaymentSheet order={order} onClose={() => setIsChangingPayment(false)} />}
        </>
      )}
    </RideLayout>
  );
}

export function OrderScreen({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const query = useOrder(orderId);
  // The key discards the map and the selected car when the route moves to another order.
  if (query.data) return <OrderDetails key={orderId} order={query.data} />;

  return (
    <Screen
      header={
        <Header
          title={t('tracking.order')}
          backTo="/trips"
          actions={<CallDispatcherButton variant="icon" />}
        />
      }
    >
      {isMissingResourceError(query.error) ? (
        <EmptyState
          icon="receipt"
          title={t('tracking.missing.title')}
          message={t('tracking.missing.message')}
          action={{ label: t('tracking.missing.action'), onPress: () => router.dismissTo('/trips') }}
        />
      ) : (
        <QueryState query={query} skeleton={<LoadingList height={180} />}>
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}
