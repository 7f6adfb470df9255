import { useQuery } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { getDistanceKm, type Coordinates } from '@/domain/geometry';
import { MINUTE_MS } from '@/domain/moscow-time';
import { ensureLocationPermission } from '@/lib/location-permission';

/** A smaller move is GPS noise, and must not change the pickup address. */
const MIN_MOVE_KM = 0.04;
/** An approximate location, which the user may choose in the system prompt, would give a wrong pickup address. */
const MAX_ERROR_METERS = 500;
const POSITION_OPTIONS = {
  accuracy: Location.Accuracy.High,
  // Without it, the web implementation accepts a cached position of any age.
  maximumAge: MINUTE_MS / 2,
  // Declining Android's dialog resumes the app, which would refetch and show the dialog again.
  mayShowUserSettingsDialog: false,
};

/** The phone's position, or null while it is unknown or the permission is denied. */
export function useUserPosition(): Coordinates | null {
  const { data } = useQuery<Coordinates | null>({
    queryKey: ['user-position'],
    queryFn: async ({ client, queryKey }) => {
      if (!(await ensureLocationPermission()).isGranted) return null;
      const { coords } = await Location.getCurrentPositionAsync(POSITION_OPTIONS);
      if ((coords.accuracy ?? 0) > MAX_ERROR_METERS) return null;
      const position = { lat: coords.latitude, lng: coords.longitude };
      const previous = client.getQueryData<Coordinates | null>(queryKey);
      return previous && getDistanceKm(previous, position) < MIN_MOVE_KM ? previous : position;
    },
    refetchInterval: ({ state }) => (state.data ? MINUTE_MS : false),
  });
  return data ?? null;
}
