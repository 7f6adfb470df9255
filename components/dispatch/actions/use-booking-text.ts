import { useTranslation } from 'react-i18next';
import type { Booking } from '@/domain/contracts/dispatch-order';
import { getMoscowTime } from '@/domain/moscow-time';
import { useFormat } from '@/hooks/use-format';

export function useBookingText() {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  return ({ orderNumber, start, end }: Booking) =>
    t('dispatch.assign.conflict', { number: orderNumber, start: getMoscowTime(start), end: formatTime(end) });
}
