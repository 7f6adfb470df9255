import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { DriverSheet } from '@/components/fleet/DriverSheet';
import { CarIllustration } from '@/components/vehicles/CarIllustration';
import { colors, space } from '@/constants/theme';
import { useDrivers } from '@/hooks/fleet';

/** Shown until the fleet has its first order. */
export function FirstDayGuide() {
  const { t } = useTranslation();
  const hasDriver = useDrivers((drivers) => drivers.length > 0).data;
  const [isAddingDriver, setIsAddingDriver] = useState(false);

  return (
    <Column gap="lg" style={styles.guide}>
      <Column gap="xs" align="center">
        <CarIllustration serviceClass="business" width={180} />
        <Text variant="heading" align="center">
          {t('dispatch.firstDay.title')}
        </Text>
        <Text color={colors.inkMuted} align="center">
          {t('dispatch.firstDay.message')}
        </Text>
      </Column>
      <ListGroup>
        <ListRow
          icon={hasDriver ? 'checkmark' : 'person-add'}
          tone={hasDriver ? 'success' : 'gold'}
          title={t(hasDriver ? 'dispatch.firstDay.fleet.done' : 'dispatch.firstDay.fleet.title')}
          subtitle={t('dispatch.firstDay.fleet.message')}
          onPress={() => (hasDriver ? router.navigate('/dispatch/fleet') : setIsAddingDriver(true))}
        />
        <ListRow
          icon="pricetag"
          title={t('dispatch.firstDay.tariffs.title')}
          subtitle={t('dispatch.firstDay.tariffs.message')}
          onPress={() => router.navigate('/dispatch/tariffs')}
        />
        <ListRow
          icon="headset"
          title={t('dispatch.firstDay.phoneOrder.title')}
          subtitle={t('dispatch.firstDay.phoneOrder.message')}
          onPress={() => router.navigate('/dispatch/phone-order')}
        />
      </ListGroup>
      {isAddingDriver && <DriverSheet onClose={() => setIsAddingDriver(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  guide: { paddingTop: space.lg },
});
