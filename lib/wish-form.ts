import { validateInput, type ValidationResult } from '@/domain/contracts/field-errors';
import { wishRequestSchema, type WishRequest } from '@/domain/contracts/wish';
import { SEAT_CATEGORIES, WISH_CODES, type SeatCategory, type WishCode } from '@/domain/enums';
import type { FieldErrors } from '@/domain/errors';
import { findWish } from '@/domain/wishes';

export const DEFAULT_SEAT_CATEGORY: SeatCategory = '1';

export type WishOf<Code extends WishCode> = Extract<WishRequest, { code: Code }>;
export type Child = NonNullable<WishOf<'nanny'>['children']>[number];

/** The state of the wishes sheet. An unchecked wish keeps its details, so checking it again restores them. */
export type WishForm = { [Code in Exclude<WishCode, 'child_seat'>]: WishOf<Code> } & {
  checkedCodes: WishCode[];
  /** One entry for each seat. */
  seatCategories: SeatCategory[];
};

export function createWishForm(wishes: readonly WishRequest[]): WishForm {
  const seatCategories = wishes.flatMap((wish) =>
    wish.code === 'child_seat' ? Array.from({ length: wish.quantity }, () => wish.seatCategory) : [],
  );
  return {
    checkedCodes: WISH_CODES.filter((code) => findWish(wishes, code)),
    seatCategories: seatCategories.length > 0 ? seatCategories : [DEFAULT_SEAT_CATEGORY],
    nanny: findWish(wishes, 'nanny') ?? { code: 'nanny' },
    pet: findWish(wishes, 'pet') ?? { code: 'pet' },
    luggage: findWish(wishes, 'luggage') ?? { code: 'luggage', quantity: 1 },
    elderly_help: findWish(wishes, 'elderly_help') ?? { code: 'elderly_help' },
    sign_meet: findWish(wishes, 'sign_meet') ?? { code: 'sign_meet' },
    preferred_driver: findWish(wishes, 'preferred_driver') ?? { code: 'preferred_driver' },
    silent: { code: 'silent' },
  };
}

/** Checks or unchecks `codes`. The nanny stays checked only together with a child seat. */
export function setWishesChecked(form: WishForm, codes: readonly WishCode[], isChecked: boolean): WishForm {
  const checkedCodes = WISH_CODES.filter((code) =>
    codes.includes(code) ? isChecked : form.checkedCodes.includes(code),
  );
  const hasSeat = checkedCodes.includes('child_seat');
  return { ...form, checkedCodes: checkedCodes.filter((code) => code !== 'nanny' || hasSeat) };
}

export function hasChildDetails(child: Child): boolean {
  return child.name.trim() !== '' || typeof child.age === 'number';
}

function omitBlank(text: string | null | undefined): string | null | undefined {
  return text?.trim() === '' ? undefined : text;
}

function getWishesForCode(form: WishForm, code: WishCode): WishRequest[] {
  switch (code) {
    case 'child_seat':
      return SEAT_CATEGORIES.map((seatCategory) => ({
        code,
        seatCategory,
        quantity: form.seatCategories.filter((category) => category === seatCategory).length,
      })).filter((wish) => wish.quantity > 0);
    case 'nanny': {
      const { children, guardianName, guardianPhone } = form.nanny;
      return [
        {
          code,
          children: children && children.slice(0, form.seatCategories.length).filter(hasChildDetails),
          guardianName: omitBlank(guardianName),
          guardianPhone: omitBlank(guardianPhone),
        },
      ];
    }
    case 'sign_meet':
      return [{ code, signText: omitBlank(form.sign_meet.signText) }];
    default:
      return [form[code]];
  }
}

export function getFormWishes(form: WishForm): WishRequest[] {
  return form.checkedCodes.flatMap((code) => getWishesForCode(form, code));
}

/** Error paths start with the wish code, as in `nanny.guardianPhone`. */
export function validateWishForm(form: WishForm): ValidationResult<WishRequest[]> {
  const wishes: WishRequest[] = [];
  const fields: FieldErrors = {};
  for (const wish of getFormWishes(form)) {
    const result = validateInput(wishRequestSchema, wish);
    if (result.success) {
      wishes.push(result.data);
      continue;
    }
    for (const [path, errorCode] of Object.entries(result.fields)) fields[`${wish.code}.${path}`] = errorCode;
  }
  return Object.keys(fields).length > 0 ? { success: false, fields } : { success: true, data: wishes };
}
