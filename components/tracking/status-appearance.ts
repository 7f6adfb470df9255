import type { TFunction } from 'i18next';
import type { IconName } from '@/components/core/Icon';
import type { Tone } from '@/constants/theme';
import type { ServiceClass } from '@/domain/enums';
import type { OrderStatus } from '@/lib/order-status';

export const STATUS_APPEARANCES: Record<OrderStatus, { tone: Tone; icon: IconName }> = {
  needs_dispatch: { tone: 'warning', icon: 'hourglass' },
  booked: { tone: 'info', icon: 'calendar' },
  searching: { tone: 'info', icon: 'search' },
  assigned: { tone: 'info', icon: 'car-sport' },
  en_route: { tone: 'success', icon: 'navigate' },
  arrived: { tone: 'gold', icon: 'car-sport' },
  on_trip: { tone: 'success', icon: 'navigate' },
  done: { tone: 'success', icon: 'checkmark' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

/** Selects the texts that speak of a passenger or of a parcel. */
export function getWording(serviceClass: ServiceClass): 'ride' | 'parcel' {
  return serviceClass === 'delivery' ? 'parcel' : 'ride';
}

export function getStatusTitle(status: OrderStatus, serviceClass: ServiceClass, t: TFunction): string {
  return t(`tracking.${getWording(serviceClass)}.status.${status}`);
}
