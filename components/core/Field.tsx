import { useContext, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, space } from '@/constants/theme';
import { fontFamilies, MAX_FONT_SCALE } from '@/constants/typography';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { EnterKeyContext } from './Form';
import { Icon, type IconName } from './Icon';

interface FieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  trailing?: ReactNode;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  style,
  icon,
  trailing,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: FieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const handleEnterKey = useContext(EnterKeyContext);
  return (
    <FieldFrame
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={error}
      style={style}
      focused={isFocused}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={colors.inkMuted} />
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.inkMuted}
        selectionColor={colors.link}
        onSubmitEditing={handleEnterKey}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, icon && styles.afterIcon, inputProps.multiline && styles.multiline, inputStyle]}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    color: colors.ink,
    fontFamily: fontFamilies.regular,
    // Mobile Safari zooms the page when a focused input's text is smaller.
    fontSize: 16,
    // The frame draws the focus state.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterIcon: { paddingLeft: space.sm },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  icon: { paddingLeft: space.lg },
  trailing: { minWidth: 44, alignItems: 'center', marginRight: space.xs },
});
