import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, type Tone } from '@/constants/theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; icon?: IconName; loading?: boolean };
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'info', action, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="xs" style={styles.texts}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color={colors.inkMuted} align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} variant="secondary" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxxl,
  },
  texts: { width: '100%', maxWidth: 340 },
});
