import { useQuery } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { getDistanceKm, type Coordinates } from '@/domain/geometry';
import { MINUTE_MS } from '@/domain/moscow-time';

/** A smaller move is GPS noise, and must not change the pickup address. */
const MIN_MOVE_KM = 0.04;
/** Without `maximumAge`, the web implementation accepts a cached position of any age. */
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, maximumAge: MINUTE_MS / 2 };

async function requestPermissionOnce(): Promise<boolean> {
  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.status !== 'undetermined') return permission.granted;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** The phone's position, or null while it is unknown or the permission is denied. */
export function useUserPosition(): Coordinates | null {
  const { data } = useQuery<Coordinates | null>({
    queryKey: ['user-position'],
    queryFn: async ({ client, queryKey }) => {
      if (!(await requestPermissionOnce())) return null;
      const { coords } = await Location.getCurrentPositionAsync(POSITION_OPTIONS);
      const position = { lat: coords.latitude, lng: coords.longitude };
      const previous = client.getQueryData<Coordinates | null>(queryKey);
      return previous && getDistanceKm(previous, position) < MIN_MOVE_KM ? previous : position;
    },
    refetchInterval: ({ state }) => (state.data ? MINUTE_MS : false),
  });
  return data ?? null;
}
