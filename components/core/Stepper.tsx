import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { playSelectionHaptic } from '@/lib/haptics';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { StepperInput } from './StepperInput';
import { Text } from './Text';
import { useLiveAnnouncement } from './use-live-announcement';

/** With a larger `max`, the value can also be typed. */
const MAX_TAPPED_VALUE = 5;

interface StepperProps {
  label: string;
  description?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  error?: string | null;
}

/** A labeled row with minus and plus buttons. */
export function Stepper({ label, description, value, min, max, onChange, error }: StepperProps) {
  const { t } = useTranslation();
  useLiveAnnouncement(String(value));

  function changeValue(step: number) {
    playSelectionHaptic();
    onChange(value + step);
  }

  return (
    <Column role="group" aria-label={label} gap="xs">
      <Row>
        <View style={styles.texts}>
          <Text>{label}</Text>
          {description ? (
            <Text variant="caption" color={colors.inkMuted}>
              {description}
            </Text>
          ) : null}
        </View>
        <View style={styles.control}>
          <IconButton
            icon="remove"
            variant="plain"
            label={t('kit.decrease', { label })}
            disabled={value <= min}
            onPress={() => changeValue(-1)}
          />
          {max > MAX_TAPPED_VALUE ? (
            <StepperInput label={label} value={value} min={min} max={max} onChange={onChange} />
          ) : (
            <Text
              aria-live="polite"
              variant="heading"
              color={value > 0 ? colors.ink : colors.inkMuted}
              align="center"
              tabular
              style={styles.value}
            >
              {value}
            </Text>
          )}
          <IconButton
            icon="add"
            variant="plain"
            label={t('kit.increase', { label })}
            disabled={value >= max}
            onPress={() => changeValue(1)}
          />
        </View>
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  value: { minWidth: 24 },
});
