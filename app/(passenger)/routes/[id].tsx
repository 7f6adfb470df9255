import { useLocalSearchParams } from 'expo-router';
import { RouteScreen } from '@/components/regular-routes/RouteScreen';

export default function RegularRouteRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RouteScreen routeId={id} />;
}
