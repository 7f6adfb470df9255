import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" aria-level={2} variant="label" color={colors.inkMuted} style={styles.label}>
      {children}
    </Text>
  );
}

interface SectionProps {
  title: string;
  /** Shown at the trailing edge of the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <SectionLabel>{title}</SectionLabel>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, paddingHorizontal: space.xs },
});
