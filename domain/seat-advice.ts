import { SEAT_CATEGORIES, type SeatCategory } from './enums';

/** Usual ages in whole years, inclusive. The child's weight decides, so a mismatch is advice and not an error. */
const SEAT_AGE_RANGES: Record<SeatCategory, { min: number; max: number }> = {
  '0+': { min: 0, max: 1 },
  '1': { min: 1, max: 4 },
  '2': { min: 3, max: 7 },
  '3': { min: 6, max: 12 },
};

interface SeatAdvice {
  age: number;
  category: SeatCategory;
  /** The seat that suits none of the children. */
  seatIndex: number;
}

function isSeatForAge(category: SeatCategory, age: number): boolean {
  const { min, max } = SEAT_AGE_RANGES[category];
  return age >= min && age <= max;
}

/** Seats the children in any order, and advises a category for the youngest one left without a suitable seat. */
export function findSeatAdvice(
  ages: readonly number[],
  seatCategories: readonly SeatCategory[],
): SeatAdvice | null {
  const freeSeats: (SeatCategory | null)[] = [...seatCategories];
  const unseatedAges: number[] = [];
  for (const age of [...ages].sort((first, second) => first - second)) {
    const seat = SEAT_CATEGORIES.find(
      (category) => freeSeats.includes(category) && isSeatForAge(category, age),
    );
    if (seat) freeSeats[freeSeats.indexOf(seat)] = null;
    else unseatedAges.push(age);
  }

  const [age] = unseatedAges;
  const seatIndex = freeSeats.findIndex((seat) => seat !== null);
  if (age === undefined || seatIndex === -1) return null;
  const category = SEAT_CATEGORIES.find((candidate) => isSeatForAge(candidate, age));
  return category ? { age, category, seatIndex } : null;
}
