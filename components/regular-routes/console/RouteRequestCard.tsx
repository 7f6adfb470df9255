import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/core/Badge';
import { Banner } from '@/components/core/Banner';
import { Button } from '@/components/core/Button';
import { Sheet } from '@/components/core/Sheet';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { DetailRow } from '@/components/dispatch/DetailRow';
import { SplitCard } from '@/components/dispatch/SplitCard';
import { ContactRow } from '@/components/support/ContactRow';
import { WishList } from '@/components/wishes/WishList';
import { colors } from '@/constants/theme';
import type { RouteRequest } from '@/domain/contracts/regular-routes';
import { useFormat } from '@/hooks/use-format';
import { getQueueOrderPath } from '@/lib/console-paths';
import { PauseBanner } from '../PauseBanner';
import { RideList } from '../RideList';
import { RouteActions } from '../RouteActions';
import { RouteOverview } from '../RouteOverview';
import { ActivationSheet } from './ActivationSheet';
import { DeclineSheet } from './DeclineSheet';
import { DriverWeek } from './DriverWeek';

type RouteAction = 'activate' | 'decline' | 'manage' | 'week' | 'edit';

function listRouteActions({ state, driverId }: RouteRequest): RouteAction[] {
  if (state === 'new') return ['activate', 'decline'];
  if (state !== 'active') return [];
  return driverId ? ['manage', 'week', 'edit'] : ['manage', 'edit'];
}

function RouteActionSheet({
  action,
  route,
  onClose,
}: {
  action: RouteAction;
  route: RouteRequest;
  onClose: () => void;
}) {
  const { t } = useTranslation();

  function openOrder(orderId: string) {
    onClose();
    router.navigate(getQueueOrderPath(orderId));
  }

  switch (action) {
    case 'activate':
    case 'edit':
      return <ActivationSheet route={route} onClose={onClose} />;
    case 'decline':
      return <DeclineSheet route={route} onClose={onClose} />;
    case 'week':
      return (
        <Sheet visible title={t('routes.console.week')} subtitle={route.driver?.name} onClose={onClose}>
          {route.driverId && <DriverWeek driverId={route.driverId} />}
        </Sheet>
      );
    case 'manage':
      return (
        <Sheet
          visible
          title={t('routes.number', { number: route.number })}
          subtitle={route.passenger.name}
          onClose={onClose}
        >
          <PauseBanner route={route} />
          <RideList route={route} onOpenOrder={openOrder} />
          <RouteActions route={route} />
        </Sheet>
      );
  }
}

export const RouteRequestCard = memo(function RouteRequestCard({ route }: { route: RouteRequest }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const [openAction, setOpenAction] = useState<RouteAction | null>(null);
  const { passenger, rider, driver, nanny, paymentKind } = route;
  const isNew = route.state === 'new';
  const failureReason = route.rides.find((ride) => ride.failureReason)?.failureReason;

  const aside = (
    <>
      <ContactRow caption={t('routes.console.booker')} {...passenger} />
      {rider && <ContactRow caption={t('routes.detail.rider')} {...rider} />}
      {driver && (
        <ContactRow caption={t('routes.form.permanentDriver')} name={driver.name} phone={driver.phone} />
      )}
      {nanny && <ContactRow caption={t('routes.detail.nanny')} name={nanny.name} phone={nanny.phone} />}
      {listRouteActions(route).map((action) => (
        <Button
          key={action}
          size="small"
          variant={action === 'activate' ? 'primary' : 'secondary'}
          label={t(`routes.console.${action}`)}
          onPress={() => setOpenAction(action)}
        />
      ))}
    </>
  );

  return (
    <SplitCard aside={aside}>
      <Text variant="captionStrong" color={colors.inkSecondary}>
        {`${t('routes.number', { number: route.number })} · ${formatDateTime(route.createdAt)}`}
      </Text>
      <RouteOverview route={route} />
      {route.wishes.length > 0 && <WishList wishes={route.wishes} />}
      {paymentKind && (
        <DetailRow label={t('routes.detail.payment')} value={t(`catalog.paymentKind.${paymentKind}`)} />
      )}
      {route.note ? <DetailRow label={t('booking.details.note')} value={route.note} /> : null}
      {route.declineReason ? (
        <DetailRow label={t('routes.console.declineReason')} value={route.declineReason} />
      ) : null}
      {isNew && (
        <Row wrap gap="sm">
          {route.permanentDriver && (
            <Badge tone="gold" icon="heart" label={t('routes.console.driverNeeded')} />
          )}
          {!(route.origin.inServiceArea && route.dest.inServiceArea) && (
            <Badge tone="warning" icon="pricetag" label={t('routes.console.priceNeeded')} />
          )}
        </Row>
      )}
      {failureReason && <Banner tone="danger" message={t(`routes.rides.failures.${failureReason}`)} />}
      {openAction && (
        <RouteActionSheet action={openAction} route={route} onClose={() => setOpenAction(null)} />
      )}
    </SplitCard>
  );
});
