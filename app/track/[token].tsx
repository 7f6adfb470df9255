import { useLocalSearchParams } from 'expo-router';
import { TrackingScreen } from '@/components/tracking/TrackingScreen';

export default function TrackingRoute() {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <TrackingScreen token={token} />;
}
