import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import { QueryState } from '@/components/core/QueryState';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { ConsolePage } from '@/components/dispatch/ConsolePage';
import { DetailRow } from '@/components/dispatch/DetailRow';
import { CarIllustration } from '@/components/vehicles/CarIllustration';
import { colors } from '@/constants/theme';
import type { Tariff } from '@/domain/contracts/tariffs';
import { useTariffs } from '@/hooks/tariffs';
import { useFormat } from '@/hooks/use-format';
import { RATE_NAMES, TariffSheet } from './TariffSheet';

function TariffCard({ tariff, onEdit }: { tariff: Tariff; onEdit: () => void }) {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormat();
  const name = t(`catalog.class.${tariff.class}`);
  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <Text role="heading" aria-level={2} variant="heading">
          {name}
        </Text>
        <CarIllustration serviceClass={tariff.class} width={140} />
      </Row>
      <Divider />
      <Column gap="sm">
        {RATE_NAMES.map((rateName) => (
          <DetailRow
            key={rateName}
            label={t(`fleet.tariffs.${rateName}`)}
            value={formatMoney(tariff[rateName])}
          />
        ))}
        <DetailRow label={t('fleet.tariffs.freeWaiting')} value={formatDuration(tariff.freeWaitingMinutes)} />
      </Column>
      <Button
        size="small"
        variant="secondary"
        label={t('fleet.tariffs.edit')}
        accessibilityLabel={t('fleet.tariffs.editLabel', { name })}
        onPress={onEdit}
      />
    </Card>
  );
}

export function TariffsScreen() {
  const { t } = useTranslation();
  const query = useTariffs();
  const [editedTariff, setEditedTariff] = useState<Tariff | null>(null);

  return (
    <ConsolePage title={t('dispatch.navigation.tariffs')}>
      <QueryState query={query}>
        {(tariffs) => (
          <Row wrap gap="lg" align="stretch">
            {tariffs.map((tariff) => (
              <TariffCard key={tariff.class} tariff={tariff} onEdit={() => setEditedTariff(tariff)} />
            ))}
            <Card tone="info" style={styles.card}>
              <Text role="heading" aria-level={2} variant="heading">
                {t('fleet.tariffs.rules.title')}
              </Text>
              {(['formula', 'waiting', 'bookedOrders'] as const).map((rule) => (
                <Text key={rule} variant="caption" color={colors.inkSecondary}>
                  {t(`fleet.tariffs.rules.${rule}`)}
                </Text>
              ))}
            </Card>
          </Row>
        )}
      </QueryState>
      {editedTariff && <TariffSheet tariff={editedTariff} onClose={() => setEditedTariff(null)} />}
    </ConsolePage>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
