import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, space } from '@/constants/theme';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  description?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  error?: string | null;
  disabled?: boolean;
  testID?: string;
}

interface ToggleRowProps extends ToggleProps {
  role: 'checkbox' | 'switch';
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The pressable label that a checkbox and a switch share. */
export function ToggleRow({
  label,
  description,
  checked,
  onChange,
  error,
  leading,
  trailing,
  ...props
}: ToggleRowProps) {
  return (
    <View>
      <Touchable
        {...props}
        aria-label={label}
        accessibilityHint={description}
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        {leading}
        <View style={styles.texts}>
          <Text>{label}</Text>
          {description ? (
            <Text variant="caption" color={colors.inkMuted}>
              {description}
            </Text>
          ) : null}
        </View>
        {trailing}
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
