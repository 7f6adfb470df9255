import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { colors, layout, space } from '@/constants/theme';
import { ScrollArea } from './ScrollArea';

export interface ScreenBodyProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays below the scroll and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a list, a map or a chat that scrolls itself. */
  scroll?: boolean;
  padded?: boolean;
  /** Uses the full width instead of a centered column. */
  wide?: boolean;
  onRefresh?: () => void;
  refreshing?: boolean;
}

/** The header, content and footer of a `Screen`. A form embedded in another screen uses it directly. */
export function ScreenBody({
  children,
  header,
  footer,
  scroll = true,
  padded = true,
  wide = false,
  onRefresh,
  refreshing = false,
}: ScreenBodyProps) {
  const column = !wide && styles.column;
  const refreshControl = onRefresh && (
    <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colors.link} />
  );

  return (
    <View style={styles.fill}>
      {header ? <View style={column}>{header}</View> : null}
      {scroll ? (
        <ScrollArea
          style={styles.fill}
          refreshControl={refreshControl}
          contentStyle={[column, padded && [styles.padded, styles.scrollEnd]]}
        >
          {children}
        </ScrollArea>
      ) : (
        <View style={[styles.fill, column, padded && styles.padded]}>{children}</View>
      )}
      {footer ? (
        <View style={styles.footerBar}>
          <View style={[column, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: layout.columnWidth, alignSelf: 'center' },
  padded: { paddingHorizontal: layout.margin, paddingTop: space.sm, gap: space.xl },
  scrollEnd: { paddingBottom: space.xxl },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.line },
  footer: { paddingHorizontal: layout.margin, paddingVertical: space.md, gap: space.sm },
});
