import type { IconName } from '@/components/core/Icon';
import { IconTile } from '@/components/core/IconTile';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';

export function StepIntro({ icon, title, message }: { icon: IconName; title: string; message: string }) {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Column gap="lg">
      {!isKeyboardVisible && <IconTile icon={icon} tone="gold" size={56} />}
      <Column gap="sm">
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text color={colors.inkSecondary}>{message}</Text>
      </Column>
    </Column>
  );
}
