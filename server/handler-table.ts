import type { Endpoints } from '@/domain/contracts/endpoints';
import { companyHandlers } from './companies/handlers';
import { favoriteHandlers } from './favorites/handlers';
import { feedbackHandlers } from './feedback/handlers';
import type { Handlers } from './http/handlers';
import { systemHandlers } from './http/system-handlers';
import { noticeHandlers } from './notices/handlers';
import { paymentMethodHandlers } from './payments/handlers';
import { profileHandlers } from './profiles/handlers';
import { rentalHandlers } from './rentals/handlers';
import { sessionHandlers } from './sessions/handlers';

/** The type makes a contract without a handler a compile error. */
export const handlerTable: Handlers<Endpoints> = {
  ...companyHandlers,
  ...favoriteHandlers,
  ...feedbackHandlers,
  ...systemHandlers,
  ...noticeHandlers,
  ...paymentMethodHandlers,
  ...profileHandlers,
  ...rentalHandlers,
  ...sessionHandlers,
};
