import type { PlaceInput } from '@/domain/contracts/place';
import { isInServiceArea } from '@/domain/service-area';
import { createOrderDraft, type OrderDraft } from '@/lib/order-draft';
import { PLACES } from '@/test/server/support/places';

export function buildPlace(place: PlaceInput) {
  return { ...place, inServiceArea: isInServiceArea(place) };
}

/** Comfort+, now, from Тверская 7 to Шереметьево. */
export function buildDraft(overrides: Partial<OrderDraft> = {}): OrderDraft {
  return {
    ...createOrderDraft(),
    origin: buildPlace(PLACES.tverskaya),
    destination: buildPlace(PLACES.sheremetyevo),
    ...overrides,
  };
}

/** The storage entries of a device that holds the draft. */
export function buildStoredDraft(overrides?: Partial<OrderDraft>) {
  return {
    'kareta.account.order-draft': JSON.stringify({ state: { draft: buildDraft(overrides) }, version: 0 }),
  };
}
