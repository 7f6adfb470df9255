import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOutboxSender } from '@/hooks/messages';
import { useSocketConnection } from '@/hooks/use-socket-connection';
import { startLiveQueries } from '@/lib/live-queries';
import { useServices } from '@/lib/services';
import { useEventToasts } from './use-event-toasts';
import { usePushChannel } from './use-push-channel';

/** The one owner of the socket. Screens never subscribe to it: they read the queries that it keeps current. */
export function RealtimeConnection() {
  const { realtime } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => startLiveQueries(realtime, queryClient), [realtime, queryClient]);
  useOutboxSender();
  useEventToasts();
  usePushChannel();
  useSocketConnection();
  return null;
}
