export const MAX_FAVORITE_COUNT = 50;
export const MAX_CARD_COUNT = 10;
