import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, layout, radii, space } from '@/constants/theme';
import { FieldError } from './FieldError';
import { useScrollAboveKeyboard } from './ScrollArea';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  /** Keeps `label` as the accessible name only, as in a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** The label, box, hint and error that text fields and selects share. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  style,
  focused,
  children,
}: FieldFrameProps & { focused: boolean; children: ReactNode }) {
  const viewRef = useScrollAboveKeyboard(focused);
  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      {!hideLabel && (
        <Text aria-hidden variant="caption" color={colors.inkSecondary} style={styles.caption}>
          {label}
        </Text>
      )}
      <View style={[styles.box, Boolean(error) && styles.invalid, focused && styles.focused]}>
        {children}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color={colors.inkMuted} style={styles.caption}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  caption: { paddingHorizontal: space.xs },
  box: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link, backgroundColor: colors.control },
  invalid: { borderColor: colors.danger },
});
