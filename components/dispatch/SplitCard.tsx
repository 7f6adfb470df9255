import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/core/Card';
import { Column } from '@/components/core/Stack';
import { colors, space, type Tone } from '@/constants/theme';
import { useColumnCount } from './use-column-count';

/** A card whose `aside` is a trailing column in a wide console and follows the content on a phone. */
export function SplitCard({ tone, aside, children }: { tone?: Tone; aside: ReactNode; children: ReactNode }) {
  const isWide = useColumnCount() > 1;
  return (
    <Card tone={tone} style={isWide && styles.wideCard}>
      <Column fill={isWide}>{children}</Column>
      <Column style={isWide ? styles.trailingAside : styles.stackedAside}>{aside}</Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  wideCard: { flexDirection: 'row', gap: space.xl },
  trailingAside: { width: 340, paddingLeft: space.xl, borderLeftWidth: 1, borderLeftColor: colors.line },
  stackedAside: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.line },
});
