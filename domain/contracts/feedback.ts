import { z } from 'zod';
import { MAX_FEEDBACK_COMMENT_LENGTH, MAX_STARS } from '../feedback';
import type { EndpointTable } from './endpoint';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './primitives';

export const feedbackRequestSchema = z.object({
  stars: z.int().min(1).max(MAX_STARS),
  comment: createTextSchema(MAX_FEEDBACK_COMMENT_LENGTH).default(''),
});
export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;

const feedbackSchema = z.object({
  id: idSchema,
  /** Null after account deletion. */
  profileId: idSchema.nullable(),
  /** Null for feedback on the app. */
  tripId: idSchema.nullable(),
  stars: z.int(),
  comment: z.string(),
  createdAt: instantSchema,
});
export type Feedback = z.infer<typeof feedbackSchema>;

const dispatchFeedbackSchema = feedbackSchema.extend({
  passengerName: z.string().nullable(),
  passengerPhone: z.string().nullable(),
  orderId: idSchema.nullable(),
  orderNumber: z.int().nullable(),
  driverName: z.string().nullable(),
  driverRating: z.number().nullable(),
});
export type DispatchFeedback = z.infer<typeof dispatchFeedbackSchema>;

const feedbackQuerySchema = pageQuerySchema.extend({ subject: z.enum(['trip', 'app']).default('trip') });
export type FeedbackQuery = z.infer<typeof feedbackQuerySchema>;

const submission = { access: ['passenger'], body: feedbackRequestSchema, response: feedbackSchema } as const;

export const feedbackEndpoints = {
  'PUT /trips/:id/feedback': {
    ...submission,
    summary: 'Rate a finished trip, or edit the rating within 24 hours of the first one',
    params: idParamsSchema,
  },
  'POST /feedback': { ...submission, summary: 'Rate the app', status: 201 },
  'GET /dispatch/feedback': {
    summary: 'List trip or app feedback, low ratings first and then newest first',
    access: ['dispatcher'],
    query: feedbackQuerySchema,
    response: createPageSchema(dispatchFeedbackSchema),
  },
} as const satisfies EndpointTable;
