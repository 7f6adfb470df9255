import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryState } from '@/components/core/QueryState';
import { layout } from '@/constants/theme';
import { loadMessageList } from './load-message-list';
import type { MessageList } from './MessageList';

// Unlike React.lazy, a query retries a chunk that failed to load once the connection is back.
const messageListQuery = queryOptions({
  queryKey: ['modules', 'message-list'],
  queryFn: loadMessageList,
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
});

/** Loads the chat library ahead of use, so that a thread still opens if the connection drops. */
export function usePreloadMessageList(): void {
  const queryClient = useQueryClient();
  useEffect(() => void queryClient.prefetchQuery(messageListQuery), [queryClient]);
}

export function LazyMessageList(props: ComponentProps<typeof MessageList>) {
  const query = useQuery(messageListQuery);
  return (
    <View style={[styles.list, !query.data && styles.placeholder]}>
      <QueryState query={query}>{(module) => <module.MessageList {...props} />}</QueryState>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  placeholder: { paddingHorizontal: layout.margin, overflow: 'hidden' },
});
