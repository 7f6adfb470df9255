import { expect, test } from 'vitest';
import { findSeatAdvice } from '@/domain/seat-advice';

test('an eight-year-old in a toddler seat is advised category 3', () => {
  expect(findSeatAdvice([8], ['1'])).toEqual({ age: 8, category: '3', seatIndex: 0 });
});

test('children and seats may be listed in different orders', () => {
  expect(findSeatAdvice([8, 3, 2], ['1', '2', '3'])).toBeNull();
});

test('the advice keeps a seat that suits another child', () => {
  expect(findSeatAdvice([0, 9], ['3', '3'])).toEqual({ age: 0, category: '0+', seatIndex: 1 });
});

test('a child older than every category gets no advice', () => {
  expect(findSeatAdvice([14], ['1'])).toBeNull();
});
