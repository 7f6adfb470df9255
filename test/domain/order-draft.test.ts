import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, test } from 'vitest';
import { createDraftFromOrder, type OrderDraft } from '@/lib/order-draft';
import {
  createOrderAttempt,
  findPaymentMethod,
  findRetriedAttempt,
  validateOrderDraft,
} from '@/lib/order-request';
import { buildOrder, buildWish, CASH_METHOD } from '@/test/fakes/fixtures';
import { buildDraft } from '@/test/fakes/order-draft';

const NOW = new Date('2027-01-10T09:00:00Z');

function buildRequest(draft: OrderDraft) {
  const result = validateOrderDraft(draft, CASH_METHOD, NOW);
  if (!result.success) throw new Error(`The draft is invalid: ${JSON.stringify(result.fields)}`);
  return result.data;
}

function buildSentDraft(overrides: Partial<OrderDraft> = {}) {
  const draft = buildDraft(overrides);
  return { ...draft, lastAttempt: createOrderAttempt(buildRequest(draft), 'first-key', NOW) };
}

describe('the request', () => {
  test('omits the rider and passenger wishes from a delivery', () => {
    const draft = buildDraft({
      serviceClass: 'delivery',
      delivery: { recipientName: 'Игорь', recipientPhone: '9161234567', cargo: 'Документы' },
      rider: { name: '', phone: '' },
      wishes: [{ code: 'pet' }, { code: 'luggage', quantity: 2 }],
    });
    expect(buildRequest(draft)).toMatchObject({ rider: null, wishes: [{ code: 'luggage' }] });
  });

  test('omits the flight number when the pickup is not at an airport', () => {
    expect(buildRequest(buildDraft({ transferNumber: 'SU 1234' })).transferNumber).toBeNull();
  });

  test('omits the cost center from a personal ride', () => {
    expect(buildRequest(buildDraft({ costCenter: 'Sales' })).costCenter).toBeNull();
  });

  test('does not replace a removed payment method with the default', () => {
    expect(findPaymentMethod([CASH_METHOD], 'removed-method-id')).toBeUndefined();
  });
});

describe('the idempotency key', () => {
  test('is reused for unchanged content', () => {
    const draft = buildSentDraft();
    expect(findRetriedAttempt(draft, buildRequest(draft), addMinutes(NOW, 5))?.idempotencyKey).toBe(
      'first-key',
    );
  });

  test('is not reused after an edit', () => {
    const draft = { ...buildSentDraft(), carCount: 2 };
    expect(findRetriedAttempt(draft, buildRequest(draft), NOW)).toBeNull();
  });

  test('is not reused for the same immediate ride hours later', () => {
    const draft = buildSentDraft();
    expect(findRetriedAttempt(draft, buildRequest(draft), addMinutes(NOW, 180))).toBeNull();
  });

  test('lets a pre-order be retried after its time has come too close', () => {
    const draft = buildSentDraft({ scheduledAt: addMinutes(NOW, 31).toISOString() });
    expect(validateOrderDraft(draft, CASH_METHOD, addMinutes(NOW, 5)).success).toBe(true);
  });
});

test('a return trip drops the sign and the adult who meets the child', () => {
  const children = [{ name: 'Маша', age: 5 }];
  const order = buildOrder({
    wishes: [
      buildWish({ code: 'nanny', children, guardianName: 'Бабушка' }),
      buildWish({ code: 'sign_meet' }),
    ],
  });
  expect(createDraftFromOrder(order, { isReturn: true }).wishes).toEqual([{ code: 'nanny', children }]);
});
