import type { NewRouteRequest } from '@/domain/contracts/regular-routes';
import { createValidationError } from '@/domain/errors';
import { isSamePoint } from '@/domain/geometry';
import type { ServerContext } from '@/server/context';
import { toNullableJson } from '@/server/db/tables/columns';
import { requireUsablePaymentMethod } from '@/server/orders/order-payment';
import { resolvePreferredDriver } from '@/server/orders/passenger-history';
import { resolvePlace } from '@/server/orders/quote';
import { listPaymentMethods } from '@/server/payments/payment-methods';
import { publishRouteChange, type RouteRecord } from './route-record';

async function findDefaultPaymentMethodId(context: ServerContext, profileId: string): Promise<string | null> {
  return (await listPaymentMethods(context, profileId)).find((method) => method.isDefault)?.id ?? null;
}

export async function requestRoute(
  context: ServerContext,
  profileId: string,
  request: NewRouteRequest,
  idempotencyKey?: string,
): Promise<RouteRecord> {
  if (isSamePoint(request.origin, request.dest)) throw createValidationError({ dest: 'same_as_origin' });
  const paymentMethodId = request.paymentMethodId ?? (await findDefaultPaymentMethodId(context, profileId));
  await requireUsablePaymentMethod(context, profileId, paymentMethodId);
  const wishes = await resolvePreferredDriver(context, profileId, request.wishes ?? []);
  const roadRoute = await context.router.findRoute(request.origin, request.dest);

  const route = await context.db
    .insertInto('routeRequests')
    .values({
      ...roadRoute,
      routePath: toNullableJson(roadRoute.routePath),
      profileId,
      idempotencyKey,
      origin: JSON.stringify(resolvePlace(request.origin)),
      dest: JSON.stringify(resolvePlace(request.dest)),
      weekdays: [...new Set(request.weekdays)].sort(),
      time: request.time,
      permanentDriver: request.permanentDriver,
      class: request.class,
      wishes: JSON.stringify(wishes),
      rider: toNullableJson(request.rider),
      paymentMethodId,
      costCenter: request.costCenter || null,
      note: request.note ?? '',
      createdAt: context.now(),
    })
    // The no-op update makes a retry return the first request's row.
    .onConflict((conflict) => conflict.columns(['profileId', 'idempotencyKey']).doUpdateSet({ profileId }))
    .returningAll()
    .executeTakeFirstOrThrow();
  publishRouteChange(context, route);
  return route;
}
