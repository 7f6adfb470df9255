import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldError } from '@/components/core/FieldError';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors, radii } from '@/constants/theme';
import { SIGN_IN_CODE_LENGTH } from '@/domain/limits';
import { extractDigits } from '@/domain/phone';

interface CodeInputProps {
  label: string;
  value: string;
  error?: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** One invisible input lies over the cells, so that paste, SMS autofill and screen readers work as usual. */
export function CodeInput({ label, value, error, onChange, onSubmit }: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, SIGN_IN_CODE_LENGTH - 1) : -1;
  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                Boolean(error) && styles.invalidCell,
                index === activeIndex && styles.activeCell,
              ]}
            >
              <Text variant="title" tabular>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          keyboardType="number-pad"
          keyboardAppearance="dark"
          value={value}
          onChangeText={(text) => onChange(extractDigits(text).slice(0, SIGN_IN_CODE_LENGTH))}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.control,
  },
  activeCell: { borderColor: colors.gold },
  invalidCell: { borderColor: colors.danger },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, fontSize: 16, color: colors.transparent },
});
