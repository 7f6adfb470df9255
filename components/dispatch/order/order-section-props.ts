import type { DispatchOrder } from '@/domain/contracts/dispatch-order';
import type { OrderAction } from '../actions/order-action';

export interface OrderSectionProps {
  order: DispatchOrder;
  onAction: (action: OrderAction) => void;
}
