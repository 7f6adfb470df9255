import { AmendSheet } from './AmendSheet';
import { ApproveSheet } from './ApproveSheet';
import { AssignDriverSheet } from './AssignDriverSheet';
import { AssignNannySheet } from './AssignNannySheet';
import { CancelSheet } from './CancelSheet';
import { ChatSheet } from './ChatSheet';
import { CloseTripSheet } from './CloseTripSheet';
import { EditPaymentSheet } from './EditPaymentSheet';
import { EditWishesSheet } from './EditWishesSheet';
import { FareCorrectionSheet } from './FareCorrectionSheet';
import { FillDialog } from './FillDialog';
import { HandoverSheet } from './HandoverSheet';
import { KeepCarDialog } from './KeepCarDialog';
import type { OrderAction, OrderActionProps } from './order-action';

const ORDER_MODALS = {
  approve: ApproveSheet,
  fill: FillDialog,
  amend: AmendSheet,
  editWishes: EditWishesSheet,
  editPayment: EditPaymentSheet,
  cancelOrder: CancelSheet,
};

const TRIP_MODALS = {
  assign: AssignDriverSheet,
  replace: AssignDriverSheet,
  override: KeepCarDialog,
  assignNanny: AssignNannySheet,
  replaceNanny: AssignNannySheet,
  handover: HandoverSheet,
  close: CloseTripSheet,
  correctFare: FareCorrectionSheet,
  cancel: CancelSheet,
  chat: ChatSheet,
};

export function OrderActionModal({ action, ...props }: OrderActionProps & { action: OrderAction }) {
  if (action.trip) {
    const TripModal = TRIP_MODALS[action.kind];
    return <TripModal {...props} trip={action.trip} />;
  }
  const OrderModal = ORDER_MODALS[action.kind];
  return <OrderModal {...props} />;
}
