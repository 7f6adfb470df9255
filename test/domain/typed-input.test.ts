import { describe, expect, test } from 'vitest';
import { parseMoney } from '@/domain/money';
import { normalizeAccountPhone, normalizePhone } from '@/domain/phone';
import { parsePlate } from '@/domain/plate';

describe('phones', () => {
  test.each([
    '8 916 123-45-67',
    '+7 (916) 123 45 67',
    '9161234567',
    '7 916 123.45.67',
    '\u202a+7\u00a0916\u00a0123‑45‑67\u202c',
  ])('reads %s as +79161234567', (text) => {
    expect(normalizeAccountPhone(text)).toBe('+79161234567');
  });

  test.each(['+7 916 123-45-6', '8 916 123-45-678', '91612345678', '+8 916 123-45-67', '8 916 123-45-6'])(
    'refuses the mistyped account phone %s',
    (text) => {
      expect(normalizeAccountPhone(text)).toBeNull();
    },
  );

  test('accepts a foreign account phone with a plus', () => {
    expect(normalizeAccountPhone('+44 7911 123456')).toBe('+447911123456');
  });

  test.each(['123456789', '1234567890123456', '8 495 123-45-67 доб. 12'])(
    'refuses the contact phone %s',
    (text) => {
      expect(normalizePhone(text)).toBeNull();
    },
  );
});

describe('money', () => {
  test.each([
    ['18,50', 18.5],
    ['18.5', 18.5],
    ['1\u00a0500 ₽', 1500],
    ['300 руб.', 300],
    ['−200', -200],
  ])('reads %s as %d', (text, expected) => {
    expect(parseMoney(text)).toBe(expected);
  });

  test.each(['1,500', '1.234,50', '1e3', ''])('refuses "%s"', (text) => {
    expect(parseMoney(text)).toBeNull();
  });
});

describe('plates', () => {
  test.each(['А123ВС777', 'a123bc777', 'а 123 вс 777 RUS'])('reads %s as a standard plate', (text) => {
    expect(parsePlate(text)).toEqual({
      format: 'standard',
      prefix: 'А',
      digits: '123',
      suffix: 'ВС',
      region: '777',
    });
  });

  test('reads a taxi plate', () => {
    expect(parsePlate('ab 123 77')).toEqual({
      format: 'taxi',
      prefix: 'АВ',
      digits: '123',
      suffix: '',
      region: '77',
    });
  });

  test('refuses a letter that plates do not use', () => {
    expect(parsePlate('Ж123ВС777')).toBeNull();
  });
});
