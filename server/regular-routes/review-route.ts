import type { RouteActivation } from '@/domain/contracts/regular-routes';
import { createValidationError } from '@/domain/errors';
import { assertPriceCoversSurcharges } from '@/server/dispatch/approve-order';
import { lockAssignableNanny } from '@/server/dispatch/assign-nanny';
import { lockAssignableDriver } from '@/server/fleet/load-drivers';
import {
  notifyRouteActivated,
  notifyRouteDeclined,
  notifyRouteDriverChanged,
} from '@/server/notices/route-notices';
import { loadTariffs } from '@/server/tariffs/tariff-cache';
import {
  assignRouteStaff,
  orderMissingRides,
  removeRouteNanny,
  replaceRouteDriver,
  updateOpenRides,
} from './ride-orders';
import { assertFreeForRoute } from './route-conflicts';
import { assertRouteState, saveRoute, type RouteEdit, type RouteRecord } from './route-record';

type RouteTerms = Pick<RouteRecord, 'driverId' | 'nannyId' | 'approvedPrice' | 'approvedSurcharges'>;

async function loadApprovedSurcharges({ tx, route }: RouteEdit, approvedPrice: number | null) {
  if (approvedPrice === null) return null;
  if (approvedPrice === route.approvedPrice) return route.approvedSurcharges;
  return (await loadTariffs(tx))[route.class].wishSurcharges;
}

async function assertRouteTerms(
  edit: RouteEdit,
  { driverId, nannyId, approvedPrice, approvedSurcharges }: RouteTerms,
): Promise<void> {
  const { tx, route } = edit;
  if (route.permanentDriver && !driverId) throw createValidationError({ driverId: 'required' });
  if (approvedPrice !== null && approvedSurcharges !== null) {
    assertPriceCoversSurcharges(approvedPrice, route.wishes, approvedSurcharges);
  } else if (!route.origin.inServiceArea || !route.dest.inServiceArea) {
    throw createValidationError({ price: 'required' });
  }
  if (driverId) {
    await lockAssignableDriver(tx, driverId);
    if (driverId !== route.driverId) await assertFreeForRoute(edit, { column: 'driverId', id: driverId });
  }
  if (nannyId && nannyId !== route.nannyId) {
    await lockAssignableNanny(tx, nannyId);
    await assertFreeForRoute(edit, { column: 'nannyId', id: nannyId });
  }
}

/** On an active route, an omitted field keeps its value, and a new price applies to rides not yet ordered. */
export async function activateRoute(edit: RouteEdit, activation: RouteActivation): Promise<void> {
  const { context, tx, route, actor } = edit;
  assertRouteState(route, 'new', 'active');
  const {
    state: previousState,
    driverId: previousDriverId,
    nannyId: previousNannyId,
    approvedPrice: previousPrice,
  } = route;
  const {
    driverId = route.driverId,
    nannyId = route.nannyId,
    price: approvedPrice = route.approvedPrice,
  } = activation;
  const approvedSurcharges = await loadApprovedSurcharges(edit, approvedPrice);
  const terms = { driverId, nannyId, approvedPrice, approvedSurcharges };
  await assertRouteTerms(edit, terms);
  await saveRoute(edit, { ...terms, state: 'active', decidedBy: actor?.id ?? null });

  if (previousState === 'new' || approvedPrice !== previousPrice)
    await notifyRouteActivated(context, tx, route.id);
  if (previousState === 'active' && driverId !== previousDriverId)
    await notifyRouteDriverChanged(context, tx, route.id);

  await updateOpenRides(edit, async (orderEdit) => {
    if (previousDriverId && driverId !== previousDriverId)
      await replaceRouteDriver(orderEdit, route, previousDriverId);
    if (previousNannyId && nannyId !== previousNannyId) removeRouteNanny(orderEdit, previousNannyId);
    await assignRouteStaff(orderEdit, route);
  });
  await orderMissingRides(edit);
}

export async function declineRoute(edit: RouteEdit, declineReason: string): Promise<void> {
  assertRouteState(edit.route, 'new');
  await saveRoute(edit, { state: 'declined', declineReason, decidedBy: edit.actor?.id ?? null });
  await notifyRouteDeclined(edit.context, edit.tx, edit.route.id);
}
