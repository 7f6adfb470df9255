import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/core/EmptyState';
import { Header } from '@/components/core/Header';
import { PagedList } from '@/components/core/PagedList';
import { Screen } from '@/components/core/Screen';
import { useMarkNoticesRead, useNotices } from '@/hooks/notices';
import { useHomePath } from '@/store/session';
import { NoticeCard } from './NoticeCard';

export function NoticesScreen() {
  const { t } = useTranslation();
  const homePath = useHomePath();
  const query = useNotices();
  const { mutate: markNoticesRead } = useMarkNoticesRead();
  const lastUnreadId = query.data?.pages[0]?.items.find((notice) => notice.readAt === null)?.id;

  useFocusEffect(
    useCallback(() => {
      if (lastUnreadId) markNoticesRead(lastUnreadId);
    }, [lastUnreadId, markNoticesRead]),
  );

  return (
    <Screen scroll={false} padded={false} header={<Header title={t('notices.title')} backTo={homePath} />}>
      <PagedList
        query={query}
        getKey={(notice) => String(notice.id)}
        renderItem={(notice) => <NoticeCard notice={notice} />}
        empty={
          <EmptyState
            icon="notifications"
            title={t('notices.emptyTitle')}
            message={t('notices.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
