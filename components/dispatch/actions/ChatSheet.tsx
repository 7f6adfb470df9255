import { useTranslation } from 'react-i18next';
import { ChatThread } from '@/components/chat/ChatThread';
import { Sheet } from '@/components/core/Sheet';
import { describeTrip } from '../order-text';
import type { TripActionProps } from './order-action';

/** The trip's chat over the console, so the queue and the selection stay in place. */
export function ChatSheet({ order, trip, onClose }: TripActionProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible
      fullHeight
      scroll={false}
      padded={false}
      title={t('chat.title')}
      subtitle={describeTrip(t, order, trip)}
      onClose={onClose}
    >
      <ChatThread tripId={trip.id} />
    </Sheet>
  );
}
