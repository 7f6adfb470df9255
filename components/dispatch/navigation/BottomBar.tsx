import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, space } from '@/constants/theme';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { AccountSheet } from './AccountSheet';
import { NavigationItem } from './NavigationItem';
import { useConsoleSections } from './use-console-sections';

export function BottomBar() {
  const { t } = useTranslation();
  const sections = useConsoleSections();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) return null;

  const primarySections = sections.filter((section) => section.isPrimary);
  const menuSections = sections.filter((section) => !section.isPrimary);

  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.bar}>
      <View role="tablist" aria-label={t('dispatch.navigation.label')} style={styles.sections}>
        {primarySections.map((section) => (
          <NavigationItem key={section.name} {...section} style={styles.item} />
        ))}
        <NavigationItem
          icon="menu"
          label={t('dispatch.navigation.more')}
          count={menuSections.reduce((total, section) => total + section.count, 0)}
          isActive={menuSections.some((section) => section.isActive)}
          onPress={() => setIsMenuOpen(true)}
          style={styles.item}
        />
      </View>
      {isMenuOpen && <AccountSheet sections={menuSections} onClose={() => setIsMenuOpen(false)} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.page },
  sections: { flexDirection: 'row', paddingTop: space.xs },
  item: { flex: 1 },
});
