import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/core/EmptyState';
import { Screen } from '@/components/core/Screen';
import { CallDispatcherButton } from '@/components/support/CallDispatcherButton';
import { clearAccountQueries } from '@/lib/query-cache';
import { useIsOnline } from '@/store/connectivity';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  // Cached data that crashes a screen would crash it again on every retry and launch. Offline, it is all there is.
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) clearAccountQueries(queryClient);
  }, [isOnline, queryClient]);

  return (
    <Screen>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('kit.tryAgain'), onPress: () => void retry() }}
      >
        <CallDispatcherButton variant="ghost" />
      </EmptyState>
    </Screen>
  );
}
