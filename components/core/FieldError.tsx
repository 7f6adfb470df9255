import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { Icon } from './Icon';
import { useScrollIntoView } from './ScrollArea';
import { Text } from './Text';

/** Renders nothing without a message. A message is announced and scrolled into view. */
export function FieldError({ message }: { message?: string | null }) {
  return message ? <ErrorMessage message={message} /> : null;
}

function ErrorMessage({ message }: { message: string }) {
  const viewRef = useScrollIntoView();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View ref={viewRef} collapsable={false} role="alert" style={styles.error}>
      <Icon name="alert-circle" size={18} color={colors.danger} />
      <Text variant="caption" color={colors.danger} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.xxs },
  message: { flex: 1 },
});
