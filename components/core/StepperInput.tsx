import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, layout, radii } from '@/constants/theme';
import { fontFamilies, MAX_FONT_SCALE, textStyles } from '@/constants/typography';
import { extractDigits } from '@/domain/phone';

interface StepperInputProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** The typed value of a `Stepper`. While the text is below `min`, the input is blank and `value` is kept. */
export function StepperInput({ label, value, min, max, onChange }: StepperInputProps) {
  const [erasedValue, setErasedValue] = useState<number | null>(null);
  if (erasedValue !== null && erasedValue !== value) setErasedValue(null);

  function handleChangeText(text: string) {
    const typedValue = parseInt(extractDigits(text), 10);
    const isValid = typedValue >= min;
    setErasedValue(isValid ? null : value);
    if (isValid) onChange(Math.min(typedValue, max));
  }

  return (
    <TextInput
      aria-label={label}
      inputMode="numeric"
      returnKeyType="done"
      keyboardAppearance="dark"
      selectTextOnFocus
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      selectionColor={colors.link}
      value={erasedValue === null ? String(value) : ''}
      onChangeText={handleChangeText}
      onBlur={() => setErasedValue(null)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    width: layout.touchTarget,
    minHeight: layout.touchTarget,
    padding: 0,
    borderRadius: radii.sm,
    outlineColor: colors.link,
    backgroundColor: colors.card,
    color: colors.ink,
    fontFamily: fontFamilies.strong,
    fontSize: textStyles.heading.fontSize,
    textAlign: 'center',
  },
});
