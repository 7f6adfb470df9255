import { DarkTheme, ThemeProvider, type Theme } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastHost } from '@/components/core/ToastHost';
import { DriverBackgroundWork } from '@/components/driver/DriverBackgroundWork';
import { RealtimeConnection } from '@/components/realtime/RealtimeConnection';
import { OfflineBanner } from '@/components/support/OfflineBanner';
import { colors } from '@/constants/theme';
import { useConfig } from '@/hooks/config';
import { useProfileSync } from '@/hooks/session';
import { useConnectivityMonitor } from '@/hooks/use-connectivity-monitor';
import { useIsOnline } from '@/store/connectivity';
import { useSession } from '@/store/session';
import { usePreload } from './use-preload';

const NAVIGATION_THEME: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

function useDocumentLanguage(): void {
  const { t, i18n } = useTranslation();
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.documentElement.lang = i18n.language;
    document.title = t('common.appName');
  }, [i18n.language, t]);
}

/** What surrounds every screen: the offline banner, toasts and the connections to the server. */
export function AppFrame({ children }: { children: ReactNode }) {
  const isOnline = useIsOnline();
  const isDriver = useSession((session) => session.profile?.role === 'driver');
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  // The banner extends the top inset instead of moving the screens, which would offset keyboard avoidance.
  const top = Math.max(insets.top, isOnline ? 0 : bannerHeight);
  const screenInsets = useMemo(() => ({ ...insets, top }), [insets, top]);

  // Loaded at launch, so that the support phone is cached before the connection drops.
  useConfig();
  useConnectivityMonitor();
  useProfileSync();
  usePreload();
  useDocumentLanguage();
  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <View testID="app-frame" style={styles.frame}>
        <StatusBar style="light" />
        {!isOnline && (
          <View style={styles.banner} onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}>
            <OfflineBanner />
          </View>
        )}
        <SafeAreaInsetsContext value={screenInsets}>
          {children}
          <RealtimeConnection />
          {isDriver && <DriverBackgroundWork />}
          <ToastHost />
        </SafeAreaInsetsContext>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  banner: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
