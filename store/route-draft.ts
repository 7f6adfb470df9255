import type { RouteRequest, WeeklySchedule } from '@/domain/contracts/regular-routes';
import { createOrderDraft, getReturnWishes, type OrderDraft } from '@/lib/order-draft';
import { createAccountStore } from './persisted-store';

export interface RouteDraft extends OrderDraft, WeeklySchedule {
  permanentDriver: boolean;
}

interface RouteDraftState {
  draft: RouteDraft;
  updateDraft(changes: Partial<RouteDraft>): void;
  startReturnRoute(route: RouteRequest): void;
  resetDraft(): void;
}

function createRouteDraft(): RouteDraft {
  return { ...createOrderDraft(), weekdays: [1, 2, 3, 4, 5], time: '08:00', permanentDriver: true };
}

function createReturnDraft(route: RouteRequest): RouteDraft {
  return {
    ...createRouteDraft(),
    origin: route.dest,
    destination: route.origin,
    weekdays: route.weekdays,
    time: '17:00',
    permanentDriver: route.permanentDriver,
    serviceClass: route.class,
    wishes: getReturnWishes(route.wishes),
    rider: route.rider,
    paymentMethodId: route.paymentMethodId,
    costCenter: route.costCenter ?? '',
  };
}

export const useRouteDraft = createAccountStore<RouteDraftState>('route-draft', (set) => ({
  draft: createRouteDraft(),
  updateDraft: (changes) => set(({ draft }) => ({ draft: { ...draft, ...changes } })),
  startReturnRoute: (route) => set({ draft: createReturnDraft(route) }),
  resetDraft: () => set({ draft: createRouteDraft() }),
}));
