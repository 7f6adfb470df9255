import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/core/Avatar';
import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { CarPlateRow } from '@/components/dispatch/CarPlateRow';
import { useColumnCount } from '@/components/dispatch/use-column-count';
import { colors, radii, space } from '@/constants/theme';
import type { StaffMember } from '@/domain/contracts/fleet';
import { SEAT_CATEGORIES } from '@/domain/enums';
import type { RosterDriver } from '@/hooks/fleet';
import { useFormat } from '@/hooks/use-format';
import { formatPhone } from '@/lib/phone-text';
import { joinDetails } from '@/lib/text';

const STATUS_TONES = { blocked: 'danger', onTrip: 'info', onShift: 'success', offShift: 'neutral' } as const;

interface RosterRowProps {
  member: StaffMember | RosterDriver;
  onEdit: (selection: { memberId: string }) => void;
}

function getStatus(member: StaffMember | RosterDriver): keyof typeof STATUS_TONES | null {
  if (member.isBlocked) return 'blocked';
  if (!('plate' in member)) return null;
  if (member.activeTrip) return 'onTrip';
  return member.isOnShift ? 'onShift' : 'offShift';
}

function DriverEquipmentText({ driver }: { driver: RosterDriver }) {
  const { t } = useTranslation();
  const seatCategories = SEAT_CATEGORIES.filter((category) => driver.childSeats[category]);
  const equipment = joinDetails([
    seatCategories.length > 0 && t('fleet.equipment.seats', { categories: seatCategories.join(', ') }),
    driver.acceptsPets && t('fleet.equipment.pets'),
    driver.hasElderlyTraining && t('fleet.equipment.elderly'),
  ]);
  return equipment ? (
    <Text variant="caption" color={colors.link}>
      {equipment}
    </Text>
  ) : null;
}

/** A table row in a wide window and a stacked card on a phone. */
export const RosterRow = memo(function RosterRow({ member, onEdit }: RosterRowProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isWide = useColumnCount() > 1;
  const driver = 'plate' in member ? member : null;
  const status = getStatus(member);
  const carRow = driver && (
    <CarPlateRow car={joinDetails([t(`catalog.class.${driver.class}`), driver.car])} plate={driver.plate} />
  );
  const equipmentText = driver && <DriverEquipmentText driver={driver} />;

  return (
    <Card onPress={() => onEdit({ memberId: member.id })} style={styles.card}>
      <Row>
        {isWide && <Avatar name={member.name} size={36} tone={member.isBlocked ? 'neutral' : 'info'} />}
        <View style={styles.cell}>
          <Text variant="bodyStrong">{member.name}</Text>
          <Text variant="caption" color={colors.inkMuted}>
            {joinDetails([
              formatPhone(member.phone),
              driver?.rating ? t('fleet.rating', { rating: formatNumber(driver.rating, 1) }) : null,
            ])}
          </Text>
        </View>
        {isWide && driver && <View style={styles.carCell}>{carRow}</View>}
        {isWide && driver && <View style={styles.equipmentCell}>{equipmentText}</View>}
        {status && (
          <Badge
            dot
            tone={STATUS_TONES[status]}
            label={t(`fleet.statuses.${status}`)}
            style={isWide && styles.statusCell}
          />
        )}
        <Icon name="chevron-forward" size={16} color={colors.inkMuted} />
      </Row>
      {!isWide && carRow}
      {!isWide && equipmentText}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md, borderRadius: radii.md },
  cell: { flex: 4 },
  carCell: { flex: 5 },
  equipmentCell: { flex: 3, paddingLeft: space.md },
  statusCell: { width: 132, justifyContent: 'flex-end' },
});
