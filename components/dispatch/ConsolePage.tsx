import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from '@/components/core/Header';
import { Screen } from '@/components/core/Screen';
import { NoticesButton } from '@/components/notices/NoticesButton';
import { layout, space } from '@/constants/theme';
import { useColumnCount } from './use-column-count';

const MAX_CONTENT_WIDTH = 1120;

interface ConsolePageProps {
  title: string;
  subtitle?: string;
  /** Controls at the trailing edge of the header. */
  actions?: ReactNode;
  onBack?: () => void;
  footer?: ReactNode;
  /** Pass false when the content is a list that scrolls itself. */
  scroll?: boolean;
  padded?: boolean;
  children: ReactNode;
}

/** The frame of a console section. */
export function ConsolePage({
  actions,
  footer,
  scroll = true,
  padded = true,
  children,
  ...headerProps
}: ConsolePageProps) {
  const hasRail = useColumnCount() > 1;
  const headerActions = (
    <>
      {actions}
      {!hasRail && <NoticesButton />}
    </>
  );
  return (
    <Screen
      wide
      padded={false}
      scroll={scroll}
      edges={hasRail ? ['top', 'bottom'] : ['top']}
      footer={footer}
      header={
        <View style={styles.column}>
          <Header {...headerProps} actions={headerActions} />
        </View>
      }
    >
      <View style={[styles.column, scroll ? styles.scrolled : styles.fill, padded && styles.padded]}>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  fill: { flex: 1 },
  scrolled: { flexGrow: 1, paddingBottom: space.xxl },
  padded: { paddingHorizontal: layout.margin, gap: space.lg },
});
