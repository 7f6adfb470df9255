import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { DriverTrip } from '@/domain/contracts/driver';
import { isTripOpen } from '@/domain/trip-state';
import { useMarkTripSeen } from '@/hooks/driver';
import { useIsAppActive } from '@/hooks/use-is-app-active';
import { acknowledgeWishes, useAcknowledgedWishes } from '@/store/acknowledged-wishes';
import { useIsOnline } from '@/store/connectivity';

/** Tells dispatch that the trip is on screen. It is not queued: a late report could cover a change never seen. */
export function useSeenReport({ id, state, seenAt, updatedAt, order }: DriverTrip): void {
  const { mutate: markSeen } = useMarkTripSeen();
  const isOnline = useIsOnline();
  const isScreenFocused = useIsFocused();
  // Location updates keep the app running on a locked phone.
  const isAppActive = useIsAppActive();
  const shouldReport = seenAt === null && isTripOpen(state) && isOnline && isScreenFocused && isAppActive;

  useEffect(() => {
    if (shouldReport) markSeen(id);
  }, [shouldReport, id, updatedAt, markSeen]);

  const hasAcknowledgedWishes = useAcknowledgedWishes(({ wishesByTripId }) => id in wishesByTripId);
  useEffect(() => {
    if (!hasAcknowledgedWishes) acknowledgeWishes(id, order.wishes);
  }, [hasAcknowledgedWishes, id, order.wishes]);
}
