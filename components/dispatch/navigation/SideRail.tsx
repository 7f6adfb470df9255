import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/components/core/IconButton';
import { Logo } from '@/components/core/Logo';
import { Column } from '@/components/core/Stack';
import { NoticesButton } from '@/components/notices/NoticesButton';
import { colors, space } from '@/constants/theme';
import { AccountSheet } from './AccountSheet';
import { NavigationItem } from './NavigationItem';
import { useConsoleSections } from './use-console-sections';

export function SideRail() {
  const { t } = useTranslation();
  const sections = useConsoleSections();
  const [isAccountOpen, setIsAccountOpen] = useState(false);

  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.rail}>
      <ScrollView contentContainerStyle={styles.content} showsVerticalScrollIndicator={false}>
        <Logo size={40} />
        <View role="tablist" aria-label={t('dispatch.navigation.label')} style={styles.sections}>
          {sections.map((section) => (
            <NavigationItem key={section.name} {...section} />
          ))}
        </View>
        <Column gap="sm">
          <NoticesButton />
          <IconButton
            icon="person"
            label={t('dispatch.navigation.account')}
            onPress={() => setIsAccountOpen(true)}
          />
        </Column>
      </ScrollView>
      {isAccountOpen && <AccountSheet onClose={() => setIsAccountOpen(false)} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  rail: { borderRightWidth: 1, borderRightColor: colors.line, backgroundColor: colors.page },
  content: { width: 84, flexGrow: 1, alignItems: 'center', gap: space.lg, paddingVertical: 14 },
  sections: { flexGrow: 1, alignSelf: 'stretch', gap: space.xs, paddingHorizontal: space.xs },
});
