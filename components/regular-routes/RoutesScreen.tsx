import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { EmptyState } from '@/components/core/EmptyState';
import { Header } from '@/components/core/Header';
import { PagedList } from '@/components/core/PagedList';
import { Screen } from '@/components/core/Screen';
import { useOwnRoutes } from '@/hooks/regular-routes';
import { RouteOverview } from './RouteOverview';

export function RoutesScreen() {
  const { t } = useTranslation();
  const routesQuery = useOwnRoutes();
  return (
    <Screen
      scroll={false}
      padded={false}
      header={<Header title={t('routes.title')} backTo="/profile" />}
      footer={<Button label={t('routes.create')} onPress={() => router.push('/routes/new')} />}
    >
      <PagedList
        query={routesQuery}
        getKey={(route) => route.id}
        renderItem={(route) => (
          <Card onPress={() => router.push(`/routes/${route.id}`)}>
            <RouteOverview route={route} />
          </Card>
        )}
        empty={<EmptyState icon="repeat" title={t('routes.emptyTitle')} message={t('routes.emptyMessage')} />}
      />
    </Screen>
  );
}
