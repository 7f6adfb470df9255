import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { colors, shadows, space } from '@/constants/theme';
import { useCallPhone, useSupportPhone } from '@/hooks/use-call-phone';

/** A narrower header has no room for the label. */
const MIN_LABELED_WINDOW_WIDTH = 375;

type ButtonProps = ComponentProps<typeof Button>;

interface CallDispatcherButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  /** `icon` is a round button for a header, and `floating` is opaque, for a header over a map. */
  variant?: ButtonProps['variant'] | 'icon' | 'floating';
}

export function CallDispatcherButton({ variant = 'secondary', size, style }: CallDispatcherButtonProps) {
  const { t } = useTranslation();
  const supportPhone = useSupportPhone();
  const callPhone = useCallPhone();
  const { width, fontScale } = useWindowDimensions();
  if (!supportPhone) return null;

  const props = { label: t('common.callDispatcher'), onPress: () => void callPhone(supportPhone), style };
  if (variant === 'floating' && width / fontScale >= MIN_LABELED_WINDOW_WIDTH) {
    return (
      <Button
        {...props}
        label={t('common.callDispatcherShort')}
        accessibilityLabel={props.label}
        icon="call"
        variant="secondary"
        size="small"
        style={[styles.floating, style]}
      />
    );
  }
  if (variant === 'icon' || variant === 'floating') {
    return <IconButton {...props} icon="headset" variant={variant === 'icon' ? 'filled' : variant} />;
  }
  return <Button {...props} icon="headset" variant={variant} size={size} />;
}

const styles = StyleSheet.create({
  floating: {
    maxWidth: 160,
    paddingHorizontal: space.md,
    paddingVertical: 0,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
});
