import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/core/EmptyState';
import { PagedList } from '@/components/core/PagedList';
import { Tabs } from '@/components/core/Tabs';
import { ConsolePage } from '@/components/dispatch/ConsolePage';
import { ROUTE_REQUEST_STATES, type RouteRequestState } from '@/domain/enums';
import { useRoutesByState } from '@/hooks/regular-routes';
import { RouteRequestCard } from './RouteRequestCard';

export function RoutesConsole() {
  const { t } = useTranslation();
  const [state, setState] = useState<RouteRequestState>('new');
  const routesQuery = useRoutesByState(state);
  const counts: Partial<Record<RouteRequestState, number>> = routesQuery.data?.pages[0]?.counts ?? {};
  const tabs = ROUTE_REQUEST_STATES.map((value) => ({
    value,
    label: t(`routes.console.tabs.${value}`),
    count: counts[value],
  }));

  return (
    <ConsolePage title={t('routes.title')} scroll={false} padded={false}>
      <PagedList
        query={routesQuery}
        getKey={(route) => route.id}
        renderItem={(route) => <RouteRequestCard route={route} />}
        header={<Tabs label={t('routes.title')} value={state} options={tabs} onChange={setState} />}
        empty={
          <EmptyState
            icon="repeat"
            title={t(`routes.console.empty.${state}`)}
            message={t('routes.console.emptyMessage')}
          />
        }
      />
    </ConsolePage>
  );
}
