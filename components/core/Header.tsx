import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { useHardwareBack } from './use-hardware-back';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back button. The route is used when there is no history, as after a deep link. */
  backTo?: Href;
  /** Shows a back button with a custom action, which Android's back button also runs. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function navigateBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function Header({ title, subtitle, backTo, onBack, actions }: HeaderProps) {
  const { t } = useTranslation();
  const handleBack = onBack ?? (backTo ? () => navigateBack(backTo) : undefined);
  useHardwareBack(onBack);
  return (
    <Row style={styles.header}>
      {handleBack && <IconButton icon="chevron-back" label={t('kit.back')} onPress={handleBack} />}
      <View style={styles.titles}>
        <Text role="heading" variant={handleBack ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={colors.inkMuted} numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <Row gap="sm">{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: layout.headerHeight, paddingHorizontal: layout.margin, paddingVertical: space.md },
  titles: { flex: 1 },
});
