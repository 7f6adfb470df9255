// Amounts cross module boundaries as roubles with at most two decimals.
// All arithmetic runs on integer kopecks, so no sum accumulates floating-point error.
const KOPECKS_PER_ROUBLE = 100;

export function toKopecks(roubles: number): number {
  return Math.round(roubles * KOPECKS_PER_ROUBLE);
}

export function toRoubles(kopecks: number): number {
  return kopecks / KOPECKS_PER_ROUBLE;
}

export function sumMoney(amounts: readonly number[]): number {
  return toRoubles(amounts.reduce((kopecks, amount) => kopecks + toKopecks(amount), 0));
}

export function subtractMoney(minuend: number, subtrahend: number): number {
  return toRoubles(toKopecks(minuend) - toKopecks(subtrahend));
}

export function multiplyMoney(amount: number, count: number): number {
  return toRoubles(toKopecks(amount) * count);
}

/**
 * Parses a typed amount such as `18,50` or `1 500 ₽`. Returns null for other text,
 * including `1,500`, where the comma could be a decimal or a thousands separator.
 */
export function parseMoney(text: string): number | null {
  const normalized = text
    .replace(/\s/g, '')
    .replace(/(₽|руб\.?|р\.?)$/i, '')
    .replace(/^[−–]/, '-')
    .replace(',', '.');
  return /^[+-]?\d+(\.\d{1,2})?$/.test(normalized) ? Number(normalized) : null;
}
