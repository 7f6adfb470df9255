import type { feedbackEndpoints } from '@/domain/contracts/feedback';
import type { Handlers } from '@/server/http/handlers';
import { listFeedback } from './list-feedback';
import { saveAppFeedback, saveTripFeedback } from './save-feedback';

export const feedbackHandlers: Handlers<typeof feedbackEndpoints> = {
  'PUT /trips/:id/feedback': (context, { user, params, body }) =>
    saveTripFeedback(context, user.id, params.id, body),
  'POST /feedback': (context, { user, body }) => saveAppFeedback(context, user.id, body),
  'GET /dispatch/feedback': (context, { query }) => listFeedback(context, query),
};
