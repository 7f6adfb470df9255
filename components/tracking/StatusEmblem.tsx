import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Logo } from '@/components/core/Logo';
import { Text } from '@/components/core/Text';
import { radii, tones } from '@/constants/theme';
import type { OrderStatus } from '@/lib/order-status';
import { SearchPulse } from './SearchPulse';
import { STATUS_APPEARANCES } from './status-appearance';

interface StatusEmblemProps {
  status: OrderStatus;
  etaMinutes: number | null;
  isStale: boolean;
}

/** The ETA while the car is moving, and otherwise a picture of the status. */
export function StatusEmblem({ status, etaMinutes, isStale }: StatusEmblemProps) {
  const { t } = useTranslation();
  const { tone, icon } = STATUS_APPEARANCES[status];
  const hasEta = etaMinutes !== null && (status === 'en_route' || status === 'on_trip');
  const { ink, fill, line } = tones[hasEta && isStale ? 'neutral' : tone];
  const style = [styles.emblem, { backgroundColor: fill, borderColor: line }];

  if (hasEta) {
    return (
      <View
        accessible
        role="timer"
        aria-label={t('tracking.etaLabel', { minutes: etaMinutes })}
        style={style}
        testID="eta"
      >
        <Text variant="title" color={ink} tabular>
          {etaMinutes}
        </Text>
        <Text variant="caption" color={ink} style={styles.unit}>
          {t('tracking.minutesUnit')}
        </Text>
      </View>
    );
  }
  return (
    <View style={style}>
      {status === 'searching' && <SearchPulse color={ink} />}
      {status === 'arrived' ? <Logo size={42} /> : <Icon name={icon} size={26} color={ink} />}
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    minWidth: 64,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  unit: { marginTop: -6 },
});
