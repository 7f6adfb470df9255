import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/core/Icon';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import type { ServiceClass } from '@/domain/enums';
import { CLASS_CAPACITIES } from '@/domain/service-classes';

const CAPACITY_ITEMS = [
  { key: 'seats', icon: 'person' },
  { key: 'bags', icon: 'briefcase' },
] as const;

export function ClassCapacity({ serviceClass }: { serviceClass: ServiceClass }) {
  const { t } = useTranslation();
  if (serviceClass === 'delivery') {
    return (
      <Text variant="caption" color={colors.inkMuted}>
        {t('booking.class.parcels')}
      </Text>
    );
  }
  return (
    <Row gap="sm" wrap>
      {CAPACITY_ITEMS.map(({ key, icon }) => {
        const count = CLASS_CAPACITIES[serviceClass][key];
        return (
          <Row key={key} gap="xs" role="img" aria-label={t(`booking.class.${key}`, { count })}>
            <Icon name={icon} size={13} color={colors.inkMuted} />
            <Text variant="caption" color={colors.inkMuted}>
              {count}
            </Text>
          </Row>
        );
      })}
    </Row>
  );
}
