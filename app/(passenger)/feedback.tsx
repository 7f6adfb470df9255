import { useLocalSearchParams } from 'expo-router';
import { deferScreen } from '@/components/app/defer-screen';

const AppFeedbackScreen = deferScreen('AppFeedbackScreen');
const TripFeedbackScreen = deferScreen('TripFeedbackScreen');

export default function FeedbackRoute() {
  const { orderId, tripId } = useLocalSearchParams<{ orderId?: string; tripId?: string }>();
  return orderId && tripId ? <TripFeedbackScreen orderId={orderId} tripId={tripId} /> : <AppFeedbackScreen />;
}
