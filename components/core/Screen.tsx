import type { ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, space } from '@/constants/theme';
import { Glow } from './Glow';
import { ScrollArea } from './ScrollArea';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays below the scroll and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a list, a map or a chat that scrolls itself. */
  scroll?: boolean;
  padded?: boolean;
  /** Uses the full window width instead of a centered column. */
  wide?: boolean;
  /** Edges to keep clear of system bars. A screen above a tab bar passes `['top']`. */
  edges?: readonly ('top' | 'bottom')[];
  onRefresh?: () => void;
  refreshing?: boolean;
  testID?: string;
}

export function Screen({
  children,
  header,
  footer,
  scroll = true,
  padded = true,
  wide = false,
  edges = ['top', 'bottom'],
  onRefresh,
  refreshing = false,
  testID,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const column = !wide && styles.column;
  const refreshControl = onRefresh && (
    <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colors.link} />
  );

  return (
    // The keyboard covers the bottom inset, so the inset is subtracted from the keyboard's height.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safeArea.paddingBottom}
      style={styles.screen}
      testID={testID}
    >
      <Glow />
      <View style={[styles.fill, safeArea]}>
        {header ? <View style={column}>{header}</View> : null}
        {scroll ? (
          <ScrollArea
            refreshControl={refreshControl}
            contentStyle={[column, padded && styles.padded, padded && styles.scrollEnd]}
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
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: layout.columnWidth, alignSelf: 'center' },
  padded: { paddingHorizontal: layout.margin, paddingTop: space.sm, gap: space.xl },
  scrollEnd: { paddingBottom: space.xxl },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.page },
  footer: { paddingHorizontal: layout.margin, paddingVertical: space.md, gap: space.sm },
});
