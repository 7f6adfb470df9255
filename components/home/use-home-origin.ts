import { useState } from 'react';
import { getDistanceKm, type Coordinates } from '@/domain/geometry';
import { useNearestPlace } from '@/hooks/places';
import { useOrderDraft } from '@/store/order-draft';

const RELOCATION_DISTANCE_KM = 0.3;

/**
 * The pickup that Home offers. The draft's pickup holds while the user stays where they set it. After a
 * relaunch or a move the current address replaces it, so that a quick order never starts from an old place.
 */
export function useHomeOrigin(position: Coordinates | null) {
  const draftOrigin = useOrderDraft((state) => state.draft.origin);
  const currentPlace = useNearestPlace(position).data ?? null;
  const [choice, setChoice] = useState({ origin: draftOrigin, position, isRestored: true });
  if (choice.origin !== draftOrigin) setChoice({ origin: draftOrigin, position, isRestored: false });

  const hasMoved =
    position && choice.position && getDistanceKm(position, choice.position) > RELOCATION_DISTANCE_KM;
  return choice.isRestored || hasMoved ? (currentPlace ?? draftOrigin) : (draftOrigin ?? currentPlace);
}
