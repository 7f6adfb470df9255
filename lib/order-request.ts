import { validateInput, type ValidationResult } from '@/domain/contracts/field-errors';
import { orderRequestSchema, type OrderRequest } from '@/domain/contracts/order-request';
import type { Quote } from '@/domain/contracts/orders';
import type { PaymentMethod } from '@/domain/contracts/payment-methods';
import type { WishRequest } from '@/domain/contracts/wish';
import { isAtAirport } from '@/domain/airports';
import type { ServiceClass } from '@/domain/enums';
import { calculateEstimate } from '@/domain/fare';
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

/** The price of one car of `serviceClass`, with those of `wishes` that the class offers. */
export function estimateClassFare(
  quote: Quote,
  serviceClass: ServiceClass,
  wishes: readonly WishRequest[],
): number {
  return calculateEstimate(quote.tariffs[serviceClass], quote, filterWishesForClass(wishes, serviceClass));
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
    transferNumber: (getTransferKind(draft) && draft.transferNumber.trim().toUpperCase()) || null,
    costCenter: (paymentMethod?.kind === 'corporate' && draft.costCenter.trim()) || null,
  };
}

export function createOrderAttempt(request: OrderRequest, idempotencyKey: string, now: Date): OrderAttempt {
  return { idempotencyKey, content: JSON.stringify(request), sentAt: now.toISOString() };
}

/** Returns the draft's last attempt if `request` repeats it, so that its idempotency key is sent again. */
export function findRetriedAttempt(
  { lastAttempt }: OrderDraft,
  request: OrderRequest,
  now: Date,
): OrderAttempt | null {
  if (lastAttempt?.content !== JSON.stringify(request)) return null;
  const isExpired = !request.scheduledAt && getMinutesBetween(lastAttempt.sentAt, now) > RETRY_WINDOW_MINUTES;
  return isExpired ? null : lastAttempt;
}

export function validateOrderDraft(
  draft: OrderDraft,
  paymentMethod: PaymentMethod | undefined,
  now: Date,
): ValidationResult<OrderRequest> {
  const result = validateInput(orderRequestSchema, toRequestInput(draft, paymentMethod));
  // A retry is sent even if its time is now too close, because the first attempt may have made the order.
  if (result.success && findRetriedAttempt(draft, result.data, now)) return result;

  const scheduleError = findScheduleError(draft.scheduledAt, isDraftInServiceArea(draft), now);
  if (!scheduleError) return result;
  return { success: false, fields: { ...(result.success ? {} : result.fields), scheduledAt: scheduleError } };
}
