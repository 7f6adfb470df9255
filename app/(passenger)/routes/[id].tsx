import { useLocalSearchParams } from 'expo-router';
import { deferScreen } from '@/components/app/defer-screen';

const RouteScreen = deferScreen('RouteScreen');

export default function RegularRouteRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RouteScreen routeId={id} />;
}
