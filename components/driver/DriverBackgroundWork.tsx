import { useTripActionSender } from '@/hooks/driver';
import { useKeepScreenOn } from '@/hooks/use-keep-screen-on';
import { useLocationTracking } from '@/hooks/use-location-tracking';
import { useLocationSharing } from '@/store/location-sharing';
import { BackgroundLocationDialog } from './BackgroundLocationDialog';

/** Mounted above the router, so that it also runs when the app opens on a shared screen such as the chat. */
export function DriverBackgroundWork() {
  useTripActionSender();
  useLocationTracking();
  useKeepScreenOn(useLocationSharing(({ tripId }) => tripId !== null));
  return <BackgroundLocationDialog />;
}
