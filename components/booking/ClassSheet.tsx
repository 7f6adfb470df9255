import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { Glow } from '@/components/core/Glow';
import { Section } from '@/components/core/Section';
import { Sheet } from '@/components/core/Sheet';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { CarIllustration } from '@/components/vehicles/CarIllustration';
import { useSurchargeText } from '@/components/wishes/use-surcharge-text';
import { colors, layout, space } from '@/constants/theme';
import type { BookedTariff } from '@/domain/contracts/tariffs';
import type { ServiceClass } from '@/domain/enums';
import { CLASS_CAPACITIES } from '@/domain/service-classes';
import { getAvailableWishCodes } from '@/domain/wishes';
import { useFormat } from '@/hooks/use-format';

const RATE_KEYS = ['base', 'perKm', 'perMin', 'minFare'] as const;
const MAX_CAR_WIDTH = 380;

interface ClassSheetProps {
  visible: boolean;
  serviceClass: ServiceClass;
  tariff: BookedTariff | undefined;
  onClose: () => void;
}

export function ClassSheet({ visible, serviceClass, tariff, onClose }: ClassSheetProps) {
  const { t } = useTranslation();
  const carWidth = Math.min(MAX_CAR_WIDTH, useWindowDimensions().width - 2 * (layout.margin + space.lg));
  const { seats, bags, childSeats } = CLASS_CAPACITIES[serviceClass];

  return (
    <Sheet visible={visible} title={t(`catalog.class.${serviceClass}`)} onClose={onClose}>
      <Card padded={false} style={styles.hero}>
        <Glow />
        <CarIllustration serviceClass={serviceClass} width={carWidth} />
        <Text variant="caption" color={colors.inkSecondary} align="center">
          {t('booking.class.orSimilar', { models: t(`booking.class.models.${serviceClass}`) })}
        </Text>
      </Card>
      <Text color={colors.inkSecondary}>{t(`booking.class.description.${serviceClass}`)}</Text>
      {serviceClass === 'delivery' ? (
        <Badge icon="cube" label={t('booking.class.boxes', { max: bags })} />
      ) : (
        <Row gap="sm" wrap>
          <Badge icon="person" label={t('booking.class.seats', { count: seats })} />
          <Badge icon="briefcase" label={t('booking.class.bags', { count: bags })} />
          <Badge icon="happy" label={t('booking.class.childSeats', { max: childSeats })} />
        </Row>
      )}
      {tariff && <TariffTables serviceClass={serviceClass} tariff={tariff} />}
    </Sheet>
  );
}

function TariffTables({ serviceClass, tariff }: { serviceClass: ServiceClass; tariff: BookedTariff }) {
  const { t } = useTranslation();
  const { formatMoney, formatDuration } = useFormat();
  const formatSurcharge = useSurchargeText();
  return (
    <>
      <Section title={t('booking.tariff.title')}>
        <Card>
          {RATE_KEYS.map((key) => (
            <RateRow key={key} label={t(`booking.tariff.${key}`)} value={formatMoney(tariff[key])} />
          ))}
          <RateRow
            label={t('booking.tariff.freeWaiting')}
            value={formatDuration(tariff.freeWaitingMinutes)}
          />
          <RateRow label={t('booking.tariff.paidWaiting')} value={formatMoney(tariff.perMin)} />
        </Card>
      </Section>
      <Section title={t('wishes.title')}>
        <Card>
          {getAvailableWishCodes(serviceClass).map((code) => (
            <RateRow
              key={code}
              label={t(`catalog.wish.${code}`)}
              value={formatSurcharge(code, tariff.wishSurcharges[code])}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}

function RateRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible align="flex-start">
      <Column fill>
        <Text variant="caption" color={colors.inkSecondary}>
          {label}
        </Text>
      </Column>
      <Text variant="captionStrong">{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.sm, padding: space.lg },
});
