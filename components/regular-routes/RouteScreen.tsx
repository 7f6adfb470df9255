import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { Card } from '@/components/core/Card';
import { Header } from '@/components/core/Header';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { QueryState } from '@/components/core/QueryState';
import { Screen } from '@/components/core/Screen';
import { Section } from '@/components/core/Section';
import { CallDispatcherButton } from '@/components/support/CallDispatcherButton';
import { ContactRow } from '@/components/support/ContactRow';
import { DriverDetails } from '@/components/tracking/DriverDetails';
import { WishList } from '@/components/wishes/WishList';
import type { RouteRequest } from '@/domain/contracts/regular-routes';
import { useRegularRoute } from '@/hooks/regular-routes';
import { useRouteDraft } from '@/store/route-draft';
import { PauseBanner } from './PauseBanner';
import { RideList } from './RideList';
import { RouteActions } from './RouteActions';
import { RouteOverview } from './RouteOverview';
import { RoutePaymentSheet } from './RoutePaymentSheet';

function RouteDetails({ route }: { route: RouteRequest }) {
  const { t } = useTranslation();
  const startReturnRoute = useRouteDraft((state) => state.startReturnRoute);
  const [isChangingPayment, setIsChangingPayment] = useState(false);
  const openPaymentSheet = () => setIsChangingPayment(true);
  const { driver, nanny, rider, paymentKind } = route;

  function openReturnRoute() {
    startReturnRoute(route);
    router.push('/routes/new');
  }

  return (
    <>
      {route.state === 'new' && <Banner icon="hourglass" message={t('routes.detail.inReview')} />}
      {route.declineReason ? (
        <Banner tone="danger" title={t('routes.detail.declined')} message={route.declineReason} />
      ) : null}
      {route.rides.some((ride) => ride.status === 'failed') && (
        <Banner
          tone="danger"
          message={t('routes.rides.failed')}
          action={{ label: t('routes.rides.changePayment'), onPress: openPaymentSheet }}
        />
      )}
      <PauseBanner route={route} />
      <Card>
        <RouteOverview route={route} />
      </Card>
      {driver && route.state === 'active' && (
        <Section title={t('routes.form.permanentDriver')}>
          <Card>
            <DriverDetails
              trip={{ driver, car: driver.car, plate: driver.plate }}
              serviceClass={route.class}
            />
          </Card>
        </Section>
      )}
      {(nanny || rider) && (
        <Card>
          {nanny && <ContactRow caption={t('routes.detail.nanny')} name={nanny.name} phone={nanny.phone} />}
          {rider && <ContactRow caption={t('routes.detail.rider')} {...rider} />}
        </Card>
      )}
      <RideList route={route} onOpenOrder={(orderId) => router.push(`/orders/${orderId}`)} />
      {route.wishes.length > 0 && (
        <Section title={t('wishes.title')}>
          <Card>
            <WishList wishes={route.wishes} />
          </Card>
        </Section>
      )}
      {(route.state === 'new' || route.state === 'active') && (
        <ListGroup title={t('routes.detail.settings')}>
          {route.note ? (
            <ListRow icon="document-text" title={t('booking.details.note')} subtitle={route.note} />
          ) : null}
          <ListRow
            icon="wallet"
            title={t('routes.detail.payment')}
            subtitle={
              paymentKind ? t(`catalog.paymentKind.${paymentKind}`) : t('routes.detail.paymentMissing')
            }
            onPress={openPaymentSheet}
          />
          <ListRow icon="swap-vertical" title={t('routes.detail.returnRoute')} onPress={openReturnRoute} />
        </ListGroup>
      )}
      <RouteActions route={route} />
      {isChangingPayment && <RoutePaymentSheet route={route} onClose={() => setIsChangingPayment(false)} />}
    </>
  );
}

export function RouteScreen({ routeId }: { routeId: string }) {
  const { t } = useTranslation();
  const routeQuery = useRegularRoute(routeId);
  const title = routeQuery.data ? t('routes.number', { number: routeQuery.data.number }) : t('routes.title');
  return (
    <Screen
      header={<Header title={title} backTo="/routes" actions={<CallDispatcherButton variant="icon" />} />}
    >
      <QueryState query={routeQuery}>{(route) => <RouteDetails route={route} />}</QueryState>
    </Screen>
  );
}
