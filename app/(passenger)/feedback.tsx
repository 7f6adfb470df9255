import { useLocalSearchParams } from 'expo-router';
import { AppFeedbackScreen } from '@/components/feedback/AppFeedbackScreen';
import { TripFeedbackScreen } from '@/components/feedback/TripFeedbackScreen';

export default function FeedbackRoute() {
  const { orderId, tripId } = useLocalSearchParams<{ orderId?: string; tripId?: string }>();
  return orderId && tripId ? <TripFeedbackScreen orderId={orderId} tripId={tripId} /> : <AppFeedbackScreen />;
}
