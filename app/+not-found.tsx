import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/core/EmptyState';
import { Screen } from '@/components/core/Screen';
import { useHomePath } from '@/store/session';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  const homePath = useHomePath();
  return (
    <Screen>
      <EmptyState
        icon="map"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.replace(homePath) }}
      />
    </Screen>
  );
}
