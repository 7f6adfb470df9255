import type { TFunction } from 'i18next';
import type { PriceLine } from '@/domain/contracts/price';

export function getPriceLineLabel(line: PriceLine, t: TFunction, isDelivery: boolean): string {
  switch (line.kind) {
    case 'ride':
      return t(isDelivery ? 'trips.lines.delivery' : 'trips.lines.ride');
    case 'waiting':
      return t('trips.lines.waiting', { minutes: line.minutes });
    case 'correction':
      return [t(`trips.lines.correction.${line.reason}`), line.comment].filter(Boolean).join(': ');
    case 'wish': {
      const name = line.seatCategory
        ? t('trips.lines.childSeat', { category: line.seatCategory })
        : t(`catalog.wish.${line.code}`);
      return line.quantity > 1 ? `${name}\u00A0×\u00A0${line.quantity}` : name;
    }
  }
}
