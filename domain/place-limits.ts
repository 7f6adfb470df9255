export const MAX_PLACE_LABEL_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_ENTRANCE_LENGTH = 30;
