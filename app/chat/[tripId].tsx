import { useLocalSearchParams } from 'expo-router';
import { ChatScreen } from '@/components/chat/ChatScreen';

export default function ChatRoute() {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <ChatScreen tripId={tripId} />;
}
