import { subDays } from 'date-fns/subDays';
import type { Job } from '@/server/jobs/job';

const NOTICE_RETENTION_DAYS = 90;

export const deleteOldNoticesJob: Job = {
  name: 'delete-old-notices',
  cron: '20 * * * *',
  run: ({ db, now }) =>
    db
      .deleteFrom('notices')
      .where('createdAt', '<', subDays(now(), NOTICE_RETENTION_DAYS).toISOString())
      .execute(),
};
