import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatThread } from '@/components/chat/ChatThread';
import { IconButton } from '@/components/core/IconButton';
import { Sheet } from '@/components/core/Sheet';
import type { Order, Trip } from '@/domain/contracts/order';
import { describeTrip } from '../order-text';

/** Opens the trip's chat over the console, so the queue and the selection stay in place. */
export function TripChatButton({ order, trip }: { order: Order; trip: Trip }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="chatbubble" label={t('chat.title')} onPress={() => setIsOpen(true)} />
      <Sheet
        fullHeight
        visible={isOpen}
        scroll={false}
        padded={false}
        title={t('chat.title')}
        subtitle={describeTrip(t, order, trip)}
        onClose={() => setIsOpen(false)}
      >
        <ChatThread tripId={trip.id} />
      </Sheet>
    </>
  );
}
