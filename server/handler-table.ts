import type { Endpoints } from '@/domain/contracts/endpoints';
import { autoAssignHandlers } from './auto-assign/handlers';
import { callerHandlers } from './callers/handlers';
import { messageHandlers } from './chat/handlers';
import { companyHandlers } from './companies/handlers';
import { dispatchHandlers } from './dispatch/handlers';
import { favoriteHandlers } from './favorites/handlers';
import { feedbackHandlers } from './feedback/handlers';
import { fleetHandlers } from './fleet/handlers';
import type { Handlers } from './http/handlers';
import { systemHandlers } from './http/system-handlers';
import { noticeHandlers } from './notices/handlers';
import { orderHandlers } from './orders/handlers';
import { paymentMethodHandlers } from './payments/handlers';
import { placeHandlers } from './places/handlers';
import { positionHandlers } from './positions/handlers';
import { profileHandlers } from './profiles/handlers';
import { regularRouteHandlers } from './regular-routes/handlers';
import { rentalHandlers } from './rentals/handlers';
import { sessionHandlers } from './sessions/handlers';
import { tariffHandlers } from './tariffs/handlers';
import { trackingHandlers } from './tracking/handlers';
import { driverHandlers } from './trips/handlers';

/** The type makes a contract without a handler a compile error. */
export const handlerTable: Handlers<Endpoints> = {
  ...autoAssignHandlers,
  ...callerHandlers,
  ...messageHandlers,
  ...companyHandlers,
  ...dispatchHandlers,
  ...favoriteHandlers,
  ...feedbackHandlers,
  ...fleetHandlers,
  ...systemHandlers,
  ...noticeHandlers,
  ...orderHandlers,
  ...paymentMethodHandlers,
  ...placeHandlers,
  ...positionHandlers,
  ...profileHandlers,
  ...regularRouteHandlers,
  ...rentalHandlers,
  ...sessionHandlers,
  ...tariffHandlers,
  ...trackingHandlers,
  ...driverHandlers,
};
