import type { Order } from '@/domain/contracts/order';
import type { PastDriver } from '@/domain/contracts/orders';
import type { WishRequest } from '@/domain/contracts/wish';
import { repriceForWishes } from '@/domain/fare';
import { listUncancelledTrips } from '@/domain/trip-state';
import { WishesSheet } from './WishesSheet';

interface OrderWishesSheetProps {
  order: Order;
  pastDrivers: readonly PastDriver[] | undefined;
  onSave: (wishes: WishRequest[]) => Promise<unknown>;
  onClose: () => void;
}

/** Edits the wishes of an existing order, priced on its booked tariff. */
export function OrderWishesSheet({ order, ...props }: OrderWishesSheetProps) {
  return (
    <WishesSheet
      {...props}
      visible
      wishes={order.wishes}
      serviceClass={order.class}
      tariff={order.tariff}
      carCount={listUncancelledTrips(order.trips).length}
      getEstimate={(wishes) => repriceForWishes(order, wishes)}
    />
  );
}
