import { router, type Href } from 'expo-router';
import type { IconName } from '@/components/core/Icon';
import type { Tone } from '@/constants/theme';
import type { NoticeKind } from '@/domain/contracts/notices';
import { getQueueOrderPath } from '@/lib/console-paths';
import { preventPhoneWrapping } from '@/lib/phone-text';
import type { PushMessage } from '@/lib/push-channel';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toast';

export const NOTICE_STYLES: Record<NoticeKind, { icon: IconName; tone: Tone }> = {
  order_created: { icon: 'headset', tone: 'info' },
  order_approved: { icon: 'checkmark-circle', tone: 'success' },
  price_approved: { icon: 'pricetag', tone: 'gold' },
  price_changed: { icon: 'pricetag', tone: 'gold' },
  time_changed: { icon: 'time', tone: 'warning' },
  address_changed: { icon: 'location', tone: 'warning' },
  payment_changed: { icon: 'wallet', tone: 'gold' },
  wishes_changed: { icon: 'sparkles', tone: 'info' },
  wishes_need_attention: { icon: 'sparkles', tone: 'warning' },
  driver_assigned: { icon: 'car', tone: 'info' },
  driver_replaced: { icon: 'swap-horizontal', tone: 'warning' },
  driver_substituted: { icon: 'swap-horizontal', tone: 'warning' },
  driver_removed: { icon: 'person-remove', tone: 'warning' },
  nanny_assigned: { icon: 'heart', tone: 'info' },
  reminder: { icon: 'alarm', tone: 'info' },
  arrived: { icon: 'car', tone: 'success' },
  handed_over: { icon: 'shield-checkmark', tone: 'success' },
  nobody_came: { icon: 'warning', tone: 'danger' },
  handover_missing: { icon: 'warning', tone: 'danger' },
  fare_corrected: { icon: 'receipt', tone: 'gold' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
  company_unavailable: { icon: 'business', tone: 'warning' },
  route_activated: { icon: 'repeat', tone: 'success' },
  route_declined: { icon: 'repeat', tone: 'danger' },
  route_driver_changed: { icon: 'swap-horizontal', tone: 'warning' },
  route_ride_failed: { icon: 'alert-circle', tone: 'danger' },
  rental_contacted: { icon: 'key', tone: 'info' },
  rental_closed: { icon: 'key', tone: 'neutral' },
};

/** The server's text has plain spaces, because it is also sent by SMS. */
export function formatNoticeBody(body: string): string {
  return preventPhoneWrapping(body).replace(/(№|No\.) (?=\d)/g, '$1\u00A0');
}

function getNoticeHref({ orderId, routeRequestId }: PushMessage): Href {
  const role = useSession.getState().profile?.role;
  // A driver's notice may be about a trip that they no longer have.
  if (role === 'driver') return '/driver';
  if (role === 'dispatcher') return orderId ? getQueueOrderPath(orderId) : '/dispatch/routes';
  if (orderId) return `/orders/${orderId}`;
  return routeRequestId ? `/routes/${routeRequestId}` : '/rentals';
}

export function openNotice(notice: PushMessage): void {
  const href = getNoticeHref(notice);
  // A driver's or dispatcher's target is the bottom of the stack, and `navigate` would mount a second copy of it.
  const isInStack = useSession.getState().profile?.role !== 'passenger' && router.canDismiss();
  if (isInStack) router.dismissTo(href);
  else router.navigate(href);
}

export function showNoticeToast(notice: PushMessage): void {
  const tone = notice.kind && NOTICE_STYLES[notice.kind].tone;
  const toastTone = tone === 'success' || tone === 'danger' ? tone : 'info';
  showToast(`${notice.title}. ${formatNoticeBody(notice.body)}`, toastTone, () => openNotice(notice));
}
