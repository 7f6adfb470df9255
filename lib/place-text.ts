import type { TFunction } from 'i18next';
import type { PlaceInput } from '@/domain/contracts/place';
import { capitalizeText, joinDetails } from './text';

type PlaceText = Pick<PlaceInput, 'label' | 'address' | 'entrance'>;

function splitParts(text: string): string[] {
  return text.split(',').map((part) => part.trim());
}

/** A bare number gets the word "entrance"; other text, such as "from the yard", stands as typed. */
export function getEntranceText(entrance: string, t: TFunction): string {
  return /^\d+\S?$/.test(entrance) ? t('map.entranceNumber', { entrance }) : entrance;
}

/** The capitalized label, with a no-break space before a short last word such as a house number. */
export function getPlaceTitle({ label }: Pick<PlaceText, 'label'>): string {
  return capitalizeText(label).replace(/ (\S{1,3})$/, '\u00A0$1');
}

/** The parts of the address that the label does not already show, and the entrance. */
export function getPlaceSubtitle({ label, address, entrance }: PlaceText, t: TFunction): string {
  const labelParts = splitParts(label.toLowerCase());
  const otherParts = splitParts(address).filter((part) => !labelParts.includes(part.toLowerCase()));
  return joinDetails([otherParts.join(', '), entrance && getEntranceText(entrance, t)]);
}
