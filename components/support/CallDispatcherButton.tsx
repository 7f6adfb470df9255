import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { useCallPhone, useSupportPhone } from '@/hooks/use-call-phone';

type ButtonProps = ComponentProps<typeof Button>;

interface CallDispatcherButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  /** `icon` is a round button for a header, and `floating` is the same over a map. */
  variant?: ButtonProps['variant'] | 'icon' | 'floating';
}

export function CallDispatcherButton({ variant = 'secondary', size, style }: CallDispatcherButtonProps) {
  const { t } = useTranslation();
  const supportPhone = useSupportPhone();
  const callPhone = useCallPhone();
  if (!supportPhone) return null;

  const props = { label: t('common.callDispatcher'), onPress: () => void callPhone(supportPhone), style };
  if (variant === 'icon' || variant === 'floating') {
    return <IconButton {...props} icon="headset" variant={variant === 'icon' ? 'filled' : variant} />;
  }
  return <Button {...props} icon="headset" variant={variant} size={size} />;
}
