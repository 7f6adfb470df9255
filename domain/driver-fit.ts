import type { DriverEquipment } from './contracts/fleet';
import type { WishRequest } from './contracts/wish';
import type { ServiceClass } from './enums';
import { CLASS_CAPACITIES } from './service-classes';
import { countWishUnits } from './wishes';

interface OrderRequirements {
  class: ServiceClass;
  wishes: readonly WishRequest[];
}

function canMeetWish(driver: DriverEquipment, wish: WishRequest, childSeatCount: number): boolean {
  const capacity = CLASS_CAPACITIES[driver.class];
  switch (wish.code) {
    case 'child_seat':
      return (
        (driver.childSeats[wish.seatCategory] ?? 0) >= wish.quantity && childSeatCount <= capacity.childSeats
      );
    case 'luggage':
      return wish.quantity <= capacity.bags;
    case 'pet':
      return driver.acceptsPets;
    case 'elderly_help':
      return driver.hasElderlyTraining;
    default:
      return true;
  }
}

export function findUnmetWishes<Wish extends WishRequest>(
  driver: DriverEquipment,
  wishes: readonly Wish[],
): Wish[] {
  const childSeatCount = countWishUnits(wishes, 'child_seat');
  return wishes.filter((wish) => !canMeetWish(driver, wish, childSeatCount));
}

export function doesDriverFit(driver: DriverEquipment, order: OrderRequirements): boolean {
  return driver.class === order.class && findUnmetWishes(driver, order.wishes).length === 0;
}
