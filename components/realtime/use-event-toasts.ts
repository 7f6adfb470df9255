import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showNoticeToast } from '@/components/notices/notice-display';
import type { Message } from '@/domain/contracts/messages';
import type { Notice, NoticeKind } from '@/domain/contracts/notices';
import { playSuccessHaptic } from '@/lib/haptics';
import { useServices } from '@/lib/services';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toast';

const MAX_PREVIEW_LENGTH = 100;
/** An order's own screen shows these as its status. */
const ORDER_STATUS_KINDS: readonly NoticeKind[] = ['order_approved', 'driver_assigned', 'arrived'];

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
    const isOrderStatus =
      pathname === `/orders/${notice.orderId}` && ORDER_STATUS_KINDS.includes(notice.kind);
    if (isOrderStatus) playSuccessHaptic();
    else if (pathname !== '/notices') showNoticeToast(notice);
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
