import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/core/Divider';
import { Header } from '@/components/core/Header';
import { Screen } from '@/components/core/Screen';
import { useChat } from '@/hooks/messages';
import { hasErrorCode } from '@/lib/api-error';
import { useHomePath, useSession } from '@/store/session';
import { ChatThread } from './ChatThread';

function ChatHeader({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const homePath = useHomePath();
  const isPassenger = useSession((session) => session.profile?.role === 'passenger');
  const { data: chat, error } = useChat(tripId);
  if (!chat || hasErrorCode(error, 'not_found')) return <Header title={t('chat.title')} backTo={homePath} />;

  const name = isPassenger ? chat.driverName : chat.passengerName;
  return (
    <Header
      title={name || t('chat.title')}
      subtitle={
        isPassenger && chat.car
          ? `${chat.car} · ${chat.plate}`
          : t('chat.order', { number: chat.orderNumber })
      }
      backTo={isPassenger ? `/orders/${chat.orderId}` : homePath}
    />
  );
}

export function ChatScreen({ tripId }: { tripId: string }) {
  const isFocused = useIsFocused();
  return (
    <Screen scroll={false} padded={false} header={<ChatHeader tripId={tripId} />}>
      <Divider />
      <ChatThread key={tripId} tripId={tripId} isVisible={isFocused} />
    </Screen>
  );
}
