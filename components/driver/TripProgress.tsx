import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors, layout, radii, space } from '@/constants/theme';
import { DRIVER_TRIP_STATES, type TripState } from '@/domain/enums';

export function TripProgress({ state }: { state: TripState }) {
  const { t } = useTranslation();
  const reachedCount = DRIVER_TRIP_STATES.findIndex((step) => step === state) + 1;
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('driver.progress')}
      aria-valuemin={0}
      aria-valuemax={DRIVER_TRIP_STATES.length}
      aria-valuenow={reachedCount}
      aria-valuetext={t(`driver.states.${state}`)}
      gap="xs"
      style={styles.progress}
    >
      {DRIVER_TRIP_STATES.map((step, index) => (
        <Column key={step} fill gap="xs">
          <View style={[styles.segment, index < reachedCount && styles.reachedSegment]} />
          <Text
            variant={step === state ? 'captionStrong' : 'caption'}
            color={step === state ? colors.mint : colors.inkMuted}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {t(`driver.steps.${step}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: layout.margin, paddingBottom: space.sm },
  segment: { height: 4, borderRadius: radii.pill, backgroundColor: colors.lineStrong },
  reachedSegment: { backgroundColor: colors.mint },
  label: { fontSize: 12 },
});
