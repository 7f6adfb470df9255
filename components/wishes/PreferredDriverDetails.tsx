import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/core/Avatar';
import { ListRow } from '@/components/core/ListRow';
import { space } from '@/constants/theme';
import type { PastDriver } from '@/domain/contracts/orders';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/text';
import type { WishOf } from '@/lib/wish-form';

const AVATAR_SIZE = 36;

interface PreferredDriverDetailsProps {
  wish: WishOf<'preferred_driver'>;
  pastDrivers: readonly PastDriver[];
  onChange: (wish: WishOf<'preferred_driver'>) => void;
}

export function PreferredDriverDetails({ wish, pastDrivers, onChange }: PreferredDriverDetailsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  function describeDriver(driver: PastDriver): string {
    const rating =
      driver.rating !== null && t('wishes.driver.rating', { rating: formatNumber(driver.rating, 1) });
    const history = joinDetails([t('wishes.driver.tripCount', { count: driver.tripCount }), rating]);
    return `${t(`catalog.class.${driver.class}`)} · ${driver.car}\n${history}`;
  }

  return (
    <View role="radiogroup" aria-label={t('catalog.wish.preferred_driver')} style={styles.list}>
      {pastDrivers.map((driver) => (
        <ListRow
          key={driver.id}
          title={driver.name}
          subtitle={describeDriver(driver)}
          leading={<Avatar name={driver.name} size={AVATAR_SIZE} />}
          selected={driver.id === wish.driverId}
          onPress={() => onChange({ code: wish.code, driverId: driver.id, driverName: driver.name })}
        />
      ))}
      <ListRow
        icon="headset"
        title={t('wishes.driver.letDispatchChoose')}
        subtitle={pastDrivers.length === 0 ? t('wishes.driver.empty') : undefined}
        selected={!wish.driverId}
        onPress={() => onChange({ code: wish.code })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.lg, marginBottom: -space.sm },
});
