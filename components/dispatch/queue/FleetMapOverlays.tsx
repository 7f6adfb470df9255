import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/core/Card';
import { IconButton } from '@/components/core/IconButton';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { ContactRow } from '@/components/support/ContactRow';
import { carColors } from '@/constants/map-colors';
import { colors, radii, shadows, space } from '@/constants/theme';
import type { FleetDriver } from '@/domain/contracts/fleet';
import { CarPlateRow } from '../CarPlateRow';

export function FleetLegend({ drivers }: { drivers: readonly FleetDriver[] }) {
  const { t } = useTranslation();
  const counts = {
    free: drivers.filter((driver) => driver.isOnShift && !driver.isBlocked && !driver.activeTrip).length,
    busy: drivers.filter((driver) => driver.activeTrip).length,
  };
  return (
    <Row gap="lg" style={[styles.overlay, styles.legend]}>
      {(['free', 'busy'] as const).map((tone) => (
        <Row key={tone} gap="sm">
          <View style={[styles.dot, { backgroundColor: carColors[tone] }]} />
          <Text variant="caption" color={colors.inkSecondary}>
            {t(`dispatch.map.${tone}`)}
          </Text>
          <Text variant="captionStrong" tabular>
            {counts[tone]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function FreeDriverCard({ driver, onClose }: { driver: FleetDriver; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Card style={[styles.overlay, styles.driverCard]}>
      <Row gap="sm">
        <Column fill>
          <ContactRow caption={t(`catalog.class.${driver.class}`)} name={driver.name} phone={driver.phone} />
        </Column>
        <IconButton icon="close" label={t('kit.close')} onPress={onClose} />
      </Row>
      <CarPlateRow car={driver.car} plate={driver.plate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: space.lg,
    left: space.lg,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.panel,
  },
  legend: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: radii.pill },
  driverCard: { right: space.lg, maxWidth: 380, boxShadow: shadows.floating },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
