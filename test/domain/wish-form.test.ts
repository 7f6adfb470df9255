import { expect, test } from 'vitest';
import type { WishRequest } from '@/domain/contracts/wish';
import { createWishForm, getFormWishes, setWishesChecked, validateWishForm } from '@/lib/wish-form';

const SEAT: WishRequest = { code: 'child_seat', seatCategory: '2', quantity: 2 };
const NANNY: WishRequest = {
  code: 'nanny',
  children: [{ name: 'Маша', age: 5 }],
  guardianPhone: '+79161234567',
};

test('an unedited form returns the wishes that it was created from', () => {
  const wishes: WishRequest[] = [
    SEAT,
    NANNY,
    { code: 'luggage', quantity: 3 },
    { code: 'sign_meet', signText: null },
  ];
  expect(validateWishForm(createWishForm(wishes))).toEqual({ success: true, data: wishes });
});

test('seats of one category merge into one wish', () => {
  expect(getFormWishes({ ...createWishForm([SEAT]), seatCategories: ['3', '0+', '3'] })).toEqual([
    { code: 'child_seat', seatCategory: '0+', quantity: 1 },
    { code: 'child_seat', seatCategory: '3', quantity: 2 },
  ]);
});

test('unchecking the child seat unchecks the nanny', () => {
  expect(getFormWishes(setWishesChecked(createWishForm([SEAT, NANNY]), ['child_seat'], false))).toEqual([]);
});

test('checking a wish again restores its details', () => {
  const emptyForm = setWishesChecked(createWishForm([SEAT, NANNY]), ['child_seat'], false);
  expect(getFormWishes(setWishesChecked(emptyForm, ['child_seat', 'nanny'], true))).toEqual([SEAT, NANNY]);
});

test('blank nanny details are optional', () => {
  const form = createWishForm([
    SEAT,
    { code: 'nanny', children: [{ name: '' }], guardianName: ' ', guardianPhone: '' },
  ]);
  expect(validateWishForm(form).success).toBe(true);
});

test('an incomplete phone is reported under its wish code', () => {
  const form = createWishForm([SEAT, { code: 'nanny', guardianPhone: '8 916' }]);
  expect(validateWishForm(form)).toEqual({
    success: false,
    fields: { 'nanny.guardianPhone': 'phone_digit_count' },
  });
});
