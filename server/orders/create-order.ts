import { hash } from 'node:crypto';
import type { OrderRequest } from '@/domain/contracts/order-request';
import { createNotFoundError, createValidationError, DomainError } from '@/domain/errors';
import { isSamePoint } from '@/domain/geometry';
import { getPurpose } from '@/domain/order-state';
import { findScheduleError } from '@/domain/schedule';
import type { ServerContext } from '@/server/context';
import { runTransaction, type Transaction } from '@/server/db/transaction';
import { needsCreationNotices } from '@/server/notices/order-notices';
import { buildOrder, type NewOrder } from './build-order';
import { assertCompanyCanPay } from './company-limit';
import { insertOrders, type OrderSubmission } from './insert-orders';
import { findOrder } from './load-orders';
import { requireUsablePaymentMethod } from './order-payment';
import type { Actor, OrderRecord, Person } from './order-record';
import { resolvePreferredDriver } from './passenger-history';
import { announceOrderChange } from './update-order';

interface CreateOrderCommand {
  passenger: Person;
  /** The passenger, or the dispatcher who takes a phone order. */
  actor: NonNullable<Actor>;
  request: OrderRequest;
  idempotencyKey: string;
}

function assertOrderingRules(order: NewOrder, acceptedEstimate: number | null, now: Date): void {
  const { originPlace, destPlace, estimate, total } = order;
  const scheduleError = findScheduleError(
    order.scheduledAt,
    originPlace.inServiceArea && destPlace.inServiceArea,
    now,
  );
  if (scheduleError) throw createValidationError({ scheduledAt: scheduleError });
  if (isSamePoint(originPlace, destPlace)) throw createValidationError({ destPlace: 'same_as_origin' });
  if (acceptedEstimate !== null && acceptedEstimate !== estimate) {
    throw new DomainError(
      'price_changed',
      `acceptedEstimate is ${acceptedEstimate}, but the estimate is ${estimate}`,
      undefined,
      { estimate, total },
    );
  }
}

/** Checks the payment, inserts the order and stores its notices. Returns null if the insert skips it. */
export async function submitOrderInTransaction(
  context: ServerContext,
  tx: Transaction,
  submission: OrderSubmission,
): Promise<OrderRecord | null> {
  const { order } = submission;
  const method = await requireUsablePaymentMethod(tx, order.profileId, order.paymentMethodId);
  if (method.companyId !== null) await assertCompanyCanPay(tx, method.companyId, order);
  const [change] = await insertOrders(tx, [submission], getPurpose(method.kind));
  if (change) await announceOrderChange(context, tx, change);
  return change?.order ?? null;
}

async function submitOrder(context: ServerContext, submission: OrderSubmission): Promise<OrderRecord | null> {
  // With no notices to store and no company limit to check, the single insert needs no transaction.
  if (!needsCreationNotices(submission.order)) {
    const change = await context.personalOrderBatcher.load(submission);
    if (change) {
      context.realtime.publishOrderChange(change);
      return change.order;
    }
  }
  return runTransaction(context, (tx) => submitOrderInTransaction(context, tx, submission));
}

async function createNewOrder(
  context: ServerContext,
  command: CreateOrderCommand,
  requestHash: string,
): Promise<OrderRecord> {
  const { passenger, actor, request } = command;
  const [tariffs, route, wishes] = await Promise.all([
    context.tariffs.getAll(),
    context.router.findRoute(request.originPlace, request.destPlace),
    resolvePreferredDriver(context, passenger.id, request.wishes ?? []),
  ]);
  const now = context.now();
  const order = buildOrder({
    request: { ...request, wishes },
    passenger,
    createdBy: actor.id,
    route,
    tariff: tariffs[request.class],
    now,
  });
  assertOrderingRules(order, request.acceptedEstimate ?? null, now);

  const createdOrder = await submitOrder(context, {
    order,
    actor,
    idempotency: { key: command.idempotencyKey, requestHash },
  });
  if (!createdOrder) throw createNotFoundError('Payment method');
  return createdOrder;
}

async function findEarlierOrder(
  context: ServerContext,
  command: CreateOrderCommand,
  requestHash: string,
): Promise<OrderRecord | undefined> {
  const earlierOrder = await context.db
    .selectFrom('orders')
    .select(['id', 'requestHash'])
    .where('profileId', '=', command.passenger.id)
    .where('idempotencyKey', '=', command.idempotencyKey)
    .executeTakeFirst();
  if (earlierOrder && earlierOrder.requestHash !== requestHash) {
    throw new DomainError(
      'idempotency_key_reused',
      'The Idempotency-Key was already used for a different order',
    );
  }
  return earlierOrder && findOrder(context, earlierOrder.id);
}

export async function createOrder(context: ServerContext, command: CreateOrderCommand): Promise<OrderRecord> {
  // A retry may carry a refreshed acceptedEstimate and is still the same order.
  const { acceptedEstimate, ...orderContent } = command.request;
  const requestHash = hash('sha256', JSON.stringify(orderContent), 'base64url');
  try {
    return await createNewOrder(context, command, requestHash);
  } catch (error) {
    // A retry returns the first order whichever rule refuses it now: the key, the limit or the time window.
    const earlierOrder =
      error instanceof DomainError && (await findEarlierOrder(context, command, requestHash));
    if (!earlierOrder) throw error;
    return earlierOrder;
  }
}
