// Limits that a contract and a form share. They stand apart so that a form can use them without zod.

export const MAX_NAME_LENGTH = 100;
export const MAX_PHONE_TEXT_LENGTH = 40;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_MESSAGE_LENGTH = 1000;
export const SIGN_IN_CODE_LENGTH = 6;

export const MAX_PLACE_LABEL_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_ENTRANCE_LENGTH = 30;

export const MAX_NOTE_LENGTH = 300;
export const MAX_COST_CENTER_LENGTH = 60;
export const MAX_CARGO_LENGTH = 200;
export const MAX_TRANSFER_NUMBER_LENGTH = 20;
export const MAX_SIGN_TEXT_LENGTH = 60;
export const MAX_CHILD_AGE = 17;

export const MAX_FAVORITE_COUNT = 50;
export const MAX_CARD_COUNT = 10;
