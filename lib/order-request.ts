import { validateInput, type ValidationResult } from '@/domain/contracts/field-errors';
import { orderRequestSchema, type OrderRequest } from '@/domain/contracts/order-request';
import type { PaymentMethod } from '@/domain/contracts/payment-methods';
import type { WishRequest } from '@/domain/contracts/wish';
import { isAtAirport } from '@/domain/airports';
import type { ServiceClass } from '@/domain/enums';
import { getMinutesBetween } from '@/domain/moscow-time';
import { findScheduleError } from '@/domain/schedule';
import { getAvailableWishCodes } from '@/domain/wishes';
import type { OrderAttempt, OrderDraft } from './order-draft';

/** After this time, an identical immediate order is a new ride and not a retry. */
const RETRY_WINDOW_MINUTES = 60;

export function filterWishesForClass(
  wishes: readonly WishRequest[],
  serviceClass: ServiceClass,
): WishRequest[] {
  return wishes.filter((wish) => getAvailableWishCodes(serviceClass).includes(wish.code));
}

export function isDraftInServiceArea({ origin, destination }: OrderDraft): boolean {
  return origin?.inServiceArea !== false && destination?.inServiceArea !== false;
}

/** Returns what the passenger arrives on, when the pickup is at an airport or a railway station. */
export function getTransferKind({ origin, serviceClass }: OrderDraft): 'flight' | 'train' | null {
  if (!origin || serviceClass === 'delivery') return null;
  if (origin.kind === 'airport' || origin.kind === 'terminal' || isAtAirport(origin)) return 'flight';
  return origin.kind === 'station' ? 'train' : null;
}

/** A chosen method that no longer exists is not replaced, because that would change who pays. */
export function findPaymentMethod(
  methods: readonly PaymentMethod[],
  paymentMethodId: string | null,
): PaymentMethod | undefined {
  if (paymentMethodId !== null) return methods.find((method) => method.id === paymentMethodId);
  return methods.find((method) => method.isDefault) ?? methods[0];
}

/** Leaves out the fields that the builder hides for this class, pickup and payment. */
function toRequestInput(draft: OrderDraft, paymentMethod: PaymentMethod | undefined) {
  const isDelivery = draft.serviceClass === 'delivery';
  return {
    class: draft.serviceClass,
    originPlace: draft.origin,
    destPlace: draft.destination,
    scheduledAt: draft.scheduledAt,
    carCount: draft.carCount,
    wishes: filterWishesForClass(draft.wishes, draft.serviceClass),
    paymentMethodId: paymentMethod?.id,
    note: draft.note,
    delivery: isDelivery ? draft.delivery : null,
    rider: isDelivery ? null : draft.rider,
    transferNumber: (getTransferKind(draft) && draft.transferNumber.trim()) || null,
    costCenter: (paymentMethod?.kind === 'corporate' && draft.costCenter.trim()) || null,
  };
}

function findRetriedAttempt(
  { lastAttempt, scheduledAt }: OrderDraft,
  content: string,
  now: Date,
): OrderAttempt | null {
  if (lastAttempt?.content !== content) return null;
  const isExpired = scheduledAt === null && getMinutesBetween(lastAttempt.sentAt, now) > RETRY_WINDOW_MINUTES;
  return isExpired ? null : lastAttempt;
}

interface PrepareOptions {
  paymentMethod: PaymentMethod | undefined;
  now: Date;
  /** Used unless the draft's content was already sent. */
  newIdempotencyKey: string;
}

/** Validates `draft` and returns its request with the attempt whose idempotency key must be sent. */
export function prepareOrderRequest(
  draft: OrderDraft,
  { paymentMethod, now, newIdempotencyKey }: PrepareOptions,
): ValidationResult<{ request: OrderRequest; attempt: OrderAttempt }> {
  const result = validateInput(orderRequestSchema, toRequestInput(draft, paymentMethod));
  const scheduleError = findScheduleError(draft.scheduledAt, isDraftInServiceArea(draft), now);
  const scheduleFields = scheduleError && { scheduledAt: scheduleError };
  if (!result.success) return { success: false, fields: { ...result.fields, ...scheduleFields } };

  const content = JSON.stringify(result.data);
  const retriedAttempt = findRetriedAttempt(draft, content, now);
  // A retry is sent even if its time is now too close, because the first attempt may have made the order.
  if (scheduleFields && !retriedAttempt) return { success: false, fields: scheduleFields };

  const attempt = retriedAttempt ?? { idempotencyKey: newIdempotencyKey, content, sentAt: now.toISOString() };
  return { success: true, data: { request: result.data, attempt } };
}
