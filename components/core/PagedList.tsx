import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { layout, space } from '@/constants/theme';
import { useErrorText } from '@/hooks/use-error-text';
import { Banner } from './Banner';
import { QueryState } from './QueryState';
import { LoadingList } from './Skeleton';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
  /** The rows rendered in one pass. Tall rows need fewer than the default 10. */
  rowsPerBatch?: number;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A virtualized list over an infinite query, with its loading, error, offline and empty states. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  header,
  empty,
  rowsPerBatch,
  contentStyle,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  // An item that moved between two page requests appears in both pages.
  const loadedItems = query.data?.pages.flatMap((page) => page.items) ?? [];
  const items = [...new Map(loadedItems.map((item) => [getKey(item), item])).values()];

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <LoadingList count={1} />;
    if (!query.isFetchNextPageError) return null;
    return (
      <Banner
        tone="danger"
        message={getErrorText(query.error)}
        action={{ label: t('kit.tryAgain'), onPress: loadNextPage }}
      />
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      ListFooterComponent={renderFooter()}
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      initialNumToRender={rowsPerBatch}
      maxToRenderPerBatch={rowsPerBatch}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      contentContainerStyle={[styles.content, contentStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: layout.margin,
    paddingTop: space.sm,
    paddingBottom: space.xxl,
  },
});
