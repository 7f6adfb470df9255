import { useLocalSearchParams } from 'expo-router';
import { DriverTripScreen } from '@/components/driver/DriverTripScreen';

export default function DriverTripRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DriverTripScreen tripId={id} />;
}
