import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showNoticeToast } from '@/components/notices/notice-display';
import type { Message } from '@/domain/contracts/messages';
import type { Notice } from '@/domain/contracts/notices';
import { useServices } from '@/lib/services';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toast';

const MAX_PREVIEW_LENGTH = 100;

function formatPreview(body: string): string {
  const characters = [...body.replace(/\s+/g, ' ')];
  return (
    characters.slice(0, MAX_PREVIEW_LENGTH).join('') + (characters.length > MAX_PREVIEW_LENGTH ? '…' : '')
  );
}

/** Announces a new notice or message, unless the screen that lists it is open. */
export function useEventToasts(): void {
  const { t } = useTranslation();
  const { realtime } = useServices();
  const pathname = usePathname();

  const onNotice = useEffectEvent((notice: Notice) => {
    if (pathname !== '/notices') showNoticeToast(notice);
  });

  const onMessage = useEffectEvent(({ tripId, senderId, senderRole, body }: Message) => {
    const { profile } = useSession.getState();
    const chatPath = `/chat/${tripId}` as const;
    // Dispatchers receive the messages of every trip.
    if (profile?.role === 'dispatcher' || senderId === profile?.id || pathname === chatPath) return;
    showToast(`${t(`chat.roles.${senderRole}`)}: ${formatPreview(body)}`, 'info', () =>
      router.navigate(chatPath),
    );
  });

  useEffect(() => realtime.subscribe('notice:new', (notice) => onNotice(notice)), [realtime]);
  useEffect(() => realtime.subscribe('message:new', (message) => onMessage(message)), [realtime]);
}
