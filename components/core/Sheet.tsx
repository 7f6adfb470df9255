import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, layout, space } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** A sheet or dialog that opens above this one belongs among its children. */
  children: ReactNode;
  footer?: ReactNode;
  /** Pass false when the content is a list or a map that scrolls itself. */
  scroll?: boolean;
  padded?: boolean;
  fullHeight?: boolean;
}

/** A bottom sheet on a phone and a centered panel in a wide window. */
export function Sheet({
  visible,
  title,
  subtitle,
  onClose,
  children,
  footer,
  scroll = true,
  padded = true,
  fullHeight,
}: SheetProps) {
  const { t } = useTranslation();
  const isWide = useWindowDimensions().width >= layout.wideBreakpoint;
  if (!visible) return null;

  return (
    <Overlay
      label={title}
      placement={isWide ? 'center' : 'bottom'}
      maxWidth={layout.columnWidth}
      fullHeight={fullHeight}
      onClose={onClose}
    >
      <Row style={styles.header}>
        <Column fill gap="xxs">
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color={colors.inkMuted}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <IconButton icon="close" label={t('kit.close')} onPress={onClose} />
      </Row>
      {scroll ? (
        <ScrollArea contentStyle={padded && styles.padded}>{children}</ScrollArea>
      ) : (
        <View style={[fullHeight ? styles.fill : styles.shrink, padded && styles.padded]}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: layout.margin, paddingTop: space.xl, paddingBottom: space.md },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  padded: { paddingHorizontal: layout.margin, paddingTop: space.xs, paddingBottom: space.xl, gap: space.lg },
  footer: {
    paddingHorizontal: layout.margin,
    paddingTop: space.md,
    paddingBottom: space.lg,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
