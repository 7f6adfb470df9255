import { Stack } from 'expo-router';
import { useTripActionSender } from '@/hooks/driver';
import { useKeepScreenOn } from '@/hooks/use-keep-screen-on';
import { useLocationTracking } from '@/hooks/use-location-tracking';
import { useLocationSharing } from '@/store/location-sharing';

export default function DriverLayout() {
  useTripActionSender();
  useLocationTracking();
  useKeepScreenOn(useLocationSharing(({ tripId }) => tripId !== null));
  return <Stack screenOptions={{ headerShown: false }} />;
}
