import { subHours } from 'date-fns/subHours';
import type { Job } from '@/server/jobs/job';
import { LIMIT_WINDOW_HOURS } from './tracking-sms';

export const deleteOldTrackingMessagesJob: Job = {
  name: 'delete-old-tracking-messages',
  cron: '25 * * * *',
  run: ({ db, now }) =>
    db
      .deleteFrom('trackingMessages')
      .where('createdAt', '<', subHours(now(), LIMIT_WINDOW_HOURS).toISOString())
      .execute(),
};
