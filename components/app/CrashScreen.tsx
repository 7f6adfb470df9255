import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { EmptyState } from '@/components/core/EmptyState';
import { Screen } from '@/components/core/Screen';
import { CallDispatcherButton } from '@/components/support/CallDispatcherButton';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  // React caches a route chunk that failed to load, so only a page reload fetches it again.
  const handleRetry = () => void (Platform.OS === 'web' ? reloadAppAsync() : retry());
  return (
    <Screen>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('kit.tryAgain'), onPress: handleRetry }}
      >
        <CallDispatcherButton variant="ghost" />
      </EmptyState>
    </Screen>
  );
}
