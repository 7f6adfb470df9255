import { useTranslation } from 'react-i18next';
import { Card } from '@/components/core/Card';
import { Section } from '@/components/core/Section';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import type { Tariff, TariffUpdate } from '@/domain/contracts/tariffs';
import { calculateEstimate } from '@/domain/fare';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/text';

const SAMPLE_RIDES = [
  { name: 'short', km: 3, minutes: 10, wishes: [] },
  { name: 'city', km: 15, minutes: 35, wishes: [] },
  { name: 'airport', km: 35, minutes: 50, wishes: [{ code: 'luggage', quantity: 2 }] },
] as const;

interface SampleFaresProps {
  tariff: Tariff;
  /** Undefined while the form is invalid. */
  update: TariffUpdate | undefined;
}

export function SampleFares({ tariff, update }: SampleFaresProps) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatMoney } = useFormat();
  const newRates = update && {
    ...update,
    wishSurcharges: { ...tariff.wishSurcharges, ...update.wishSurcharges },
  };

  return (
    <Section title={t('fleet.tariffs.samples.title')}>
      <Card>
        {SAMPLE_RIDES.map((ride) => {
          const currentFare = calculateEstimate(tariff, ride, ride.wishes);
          const newFare = newRates && calculateEstimate(newRates, ride, ride.wishes);
          return (
            <Row key={ride.name}>
              <Column fill gap="xxs">
                <Text variant="captionStrong">{t(`fleet.tariffs.samples.${ride.name}`)}</Text>
                <Text variant="caption" color={colors.inkMuted}>
                  {joinDetails([formatDistance(ride.km), formatDuration(ride.minutes)])}
                </Text>
              </Column>
              <Column gap="xxs" align="flex-end">
                <Text variant="captionStrong" color={colors.gold} tabular>
                  {newFare === undefined ? '—' : formatMoney(newFare)}
                </Text>
                {newFare !== currentFare && (
                  <Text variant="caption" color={colors.inkMuted}>
                    {t('fleet.tariffs.samples.previous', { fare: formatMoney(currentFare) })}
                  </Text>
                )}
              </Column>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}
