import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';

const WARNING_SHARE = 0.9;

export function SpendBar({ spend, limit }: { spend: number; limit: number }) {
  const { t } = useTranslation();
  const share = spend >= limit ? 1 : spend / limit;
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('companies.limit.used')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%` },
          share >= WARNING_SHARE && styles.nearLimit,
          spend > limit && styles.overLimit,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.control },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.mint },
  nearLimit: { backgroundColor: colors.amber },
  overLimit: { backgroundColor: colors.danger },
});
