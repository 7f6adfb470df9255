import { useLocalSearchParams } from 'expo-router';
import { deferScreen } from '@/components/app/defer-screen';

const DriverTripScreen = deferScreen('DriverTripScreen');

export default function DriverTripRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DriverTripScreen tripId={id} />;
}
