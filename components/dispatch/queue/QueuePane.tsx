import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header } from '@/components/core/Header';
import { IconButton } from '@/components/core/IconButton';
import { PagedList } from '@/components/core/PagedList';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { NoticesButton } from '@/components/notices/NoticesButton';
import { colors, space } from '@/constants/theme';
import { useQueue } from '@/hooks/dispatch-orders';
import { useNow } from '@/hooks/use-now';
import { SearchField } from '../SearchField';
import { useColumnCount } from '../use-column-count';
import { AutoAssignButton } from './AutoAssignButton';
import { EmptyQueue } from './EmptyQueue';
import { FleetMap } from './FleetMap';
import { getQueueFilters, type QueueView } from './queue-views';
import { QueueRow } from './QueueRow';
import { QueueViewTabs } from './QueueViewTabs';

const CLOCK_INTERVAL_MS = 30_000;

interface QueuePaneProps {
  selectedOrderId: string | undefined;
  onSelectOrder: (orderId: string) => void;
}

export function QueuePane({ selectedOrderId, onSelectOrder }: QueuePaneProps) {
  const { t } = useTranslation();
  const isStacked = useColumnCount() === 1;
  const now = useNow(CLOCK_INTERVAL_MS);
  const [view, setView] = useState<QueueView>('open');
  const [searchText, setSearchText] = useState('');
  const [isMapShown, setIsMapShown] = useState(false);
  const queue = useQueue(getQueueFilters(view, searchText));

  const actions = (
    <>
      <AutoAssignButton isCompact={isStacked} />
      {isStacked && (
        <>
          <IconButton
            icon="map"
            color={isMapShown ? colors.gold : undefined}
            label={t(isMapShown ? 'dispatch.queue.hideMap' : 'dispatch.queue.showMap')}
            onPress={() => setIsMapShown(!isMapShown)}
          />
          <NoticesButton />
        </>
      )}
    </>
  );

  return (
    <Column fill gap="xxs" role="region" aria-label={t('dispatch.queue.title')}>
      <Header title={t('dispatch.queue.title')} actions={actions} />
      {isStacked && isMapShown && !selectedOrderId && <FleetMap onSelectOrder={onSelectOrder} />}
      <Column fill gap="xs">
        <Column gap="sm" style={styles.controls}>
          <SearchField
            label={t('dispatch.queue.search')}
            placeholder={t('dispatch.queue.searchHint')}
            onSearch={setSearchText}
          />
          {searchText ? (
            <Text variant="caption" color={colors.inkMuted} align="center">
              {t('dispatch.queue.searchScope')}
            </Text>
          ) : (
            <QueueViewTabs isScrollable={isStacked} value={view} onChange={setView} />
          )}
        </Column>
        <PagedList
          key={searchText || view}
          query={queue}
          getKey={(order) => order.id}
          renderItem={(order) => (
            <QueueRow
              order={order}
              now={now}
              isSelected={order.id === selectedOrderId}
              onSelect={onSelectOrder}
            />
          )}
          empty={<EmptyQueue view={searchText ? 'search' : view} />}
          contentStyle={styles.list}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.md, paddingTop: space.xs },
  list: { gap: 6, paddingHorizontal: space.md },
});
