import { useLocalSearchParams } from 'expo-router';
import { deferScreen } from '@/components/app/defer-screen';

const ChatScreen = deferScreen('ChatScreen');

export default function ChatRoute() {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <ChatScreen tripId={tripId} />;
}
