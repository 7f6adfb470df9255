import { StyleSheet } from 'react-native';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';

export function DetailRow({ label, value, isTotal }: { label: string; value: string; isTotal?: boolean }) {
  return (
    <Row align={isTotal ? 'center' : 'flex-start'}>
      <Text
        variant={isTotal ? 'bodyStrong' : 'caption'}
        color={isTotal ? colors.ink : colors.inkMuted}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        selectable
        variant={isTotal ? 'heading' : 'caption'}
        color={isTotal ? colors.gold : colors.ink}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
