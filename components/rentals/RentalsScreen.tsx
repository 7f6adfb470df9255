import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { Divider } from '@/components/core/Divider';
import { Header } from '@/components/core/Header';
import { PagedList } from '@/components/core/PagedList';
import { Screen } from '@/components/core/Screen';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { CarIllustration } from '@/components/vehicles/CarIllustration';
import { colors } from '@/constants/theme';
import type { RentalRequest } from '@/domain/contracts/rentals';
import { useOwnRentals, useWithdrawRental } from '@/hooks/rentals';
import { RentalSummary } from './RentalSummary';

const RentalCard = memo(function RentalCard({ rental }: { rental: RentalRequest }) {
  const { t } = useTranslation();
  const withdrawRental = useWithdrawRental(rental.id);
  const [isWithdrawing, setIsWithdrawing] = useState(false);

  return (
    <Card>
      <RentalSummary rental={rental} />
      {rental.state !== 'closed' && (
        <>
          <Divider />
          <Text variant="caption" color={colors.inkMuted}>
            {t(`profile.rentals.stateHints.${rental.state}`)}
          </Text>
          <Button
            size="small"
            variant="secondary"
            label={t('profile.rentals.withdraw')}
            onPress={() => setIsWithdrawing(true)}
          />
        </>
      )}
      {isWithdrawing && (
        <ConfirmDialog
          title={t('profile.rentals.withdrawTitle', { number: rental.number })}
          message={t('profile.rentals.withdrawMessage')}
          confirmLabel={t('profile.rentals.withdraw')}
          onConfirm={withdrawRental.mutateAsync}
          onClose={() => setIsWithdrawing(false)}
        />
      )}
    </Card>
  );
});

function RentalIntro() {
  const { t } = useTranslation();
  return (
    <Column fill align="center" justify="center">
      <CarIllustration serviceClass="business" width={240} />
      <Text variant="title" align="center">
        {t('profile.rentals.emptyTitle')}
      </Text>
      <Text color={colors.inkMuted} align="center">
        {t('profile.rentals.emptyMessage')}
      </Text>
    </Column>
  );
}

export function RentalsScreen() {
  const { t } = useTranslation();
  const rentalsQuery = useOwnRentals();
  return (
    <Screen
      scroll={false}
      padded={false}
      header={<Header title={t('profile.rentals.title')} backTo="/profile" />}
      footer={<Button label={t('profile.rentals.create')} onPress={() => router.push('/rentals/new')} />}
    >
      <PagedList
        query={rentalsQuery}
        getKey={(rental) => rental.id}
        renderItem={(rental) => <RentalCard rental={rental} />}
        empty={<RentalIntro />}
      />
    </Screen>
  );
}
