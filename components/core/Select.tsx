import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { fontFamilies } from '@/constants/typography';
import { Button } from './Button';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectProps<Value> extends FieldFrameProps {
  value: Value | null;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
  testID?: string;
}

/** Opens the platform's own picker: a wheel on iOS, a dialog on Android and a select list on the web. */
export function Select<Value extends string | number>({
  value,
  options,
  onChange,
  placeholder,
  disabled,
  testID,
  ...frameProps
}: SelectProps<Value>) {
  const { t } = useTranslation();
  const [isActive, setIsActive] = useState(false);
  const { label } = frameProps;
  const hasWheel = Platform.OS === 'ios';
  const selected = options.find((option) => option.value === value);
  const valueText = selected?.label ?? placeholder ?? t('kit.choose');

  function handleValueChange(pickerValue: string) {
    const option = options.find((candidate) => String(candidate.value) === pickerValue);
    if (option) onChange(option.value);
  }

  function openWheel() {
    Keyboard.dismiss();
    setIsActive(true);
  }
  const closePicker = () => setIsActive(false);

  const summary = (
    <>
      <Text color={selected && !disabled ? colors.ink : colors.inkMuted} style={styles.value}>
        {valueText}
      </Text>
      <Icon name="chevron-down" size={16} color={colors.inkMuted} />
    </>
  );
  const pickerOptions = selected ? options : [{ value: '', label: valueText }, ...options];
  const picker = (
    <Picker
      // The native pickers do not map `aria-label`.
      {...(Platform.OS === 'web' ? { 'aria-label': label } : { accessibilityLabel: label })}
      prompt={label}
      enabled={!disabled}
      selectedValue={String(selected?.value ?? '')}
      onValueChange={handleValueChange}
      onFocus={() => setIsActive(true)}
      onBlur={closePicker}
      itemStyle={styles.wheelItem}
      style={!hasWheel && styles.transparentPicker}
      testID={testID}
    >
      {pickerOptions.map((option) => (
        <Picker.Item key={option.value} value={String(option.value)} label={option.label} />
      ))}
    </Picker>
  );

  if (!hasWheel) {
    return (
      <FieldFrame {...frameProps} focused={isActive}>
        <View aria-hidden style={styles.summary}>
          {summary}
        </View>
        {picker}
      </FieldFrame>
    );
  }
  return (
    <FieldFrame {...frameProps} focused={isActive}>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        disabled={disabled}
        onPress={openWheel}
        style={styles.summary}
      >
        {summary}
      </Touchable>
      <Sheet
        visible={isActive}
        title={label}
        scroll={false}
        onClose={closePicker}
        footer={<Button label={t('common.done')} onPress={closePicker} />}
      >
        {picker}
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  value: { flex: 1, fontSize: 16 },
  wheelItem: { color: colors.ink, fontFamily: fontFamilies.regular },
  // The picker lies over the summary and takes its presses. The colors apply to the browser's option list.
  transparentPicker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // TalkBack skips a fully transparent view.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
    fontSize: 16,
    color: colors.ink,
    backgroundColor: colors.sheet,
    cursor: 'pointer',
  },
});
