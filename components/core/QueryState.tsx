import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/hooks/use-error-text';
import { useIsOnline } from '@/store/connectivity';
import { EmptyState } from './EmptyState';
import { LoadingList } from './Skeleton';

export interface QuerySnapshot<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QuerySnapshot<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, cached data included, or else its offline, error or loading state. */
export function QueryState<Data>({ query, skeleton = <LoadingList />, children }: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);

  const action = { label: t('kit.tryAgain'), loading: query.isFetching, onPress: () => void query.refetch() };
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title={t('kit.offlineTitle')}
        message={t('kit.offlineMessage')}
        action={action}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('kit.errorTitle')}
        message={getErrorText(query.error)}
        action={action}
      />
    );
  }
  return skeleton;
}
