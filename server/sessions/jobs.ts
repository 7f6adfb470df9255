import type { Job } from '@/server/jobs/job';
import { SESSION_IDLE_TIMEOUT_MS } from './session-store';

export const deleteExpiredSessionsJob: Job = {
  name: 'delete-expired-sessions',
  cron: '17 * * * *',
  async run({ db, now }) {
    const idleSince = new Date(now().getTime() - SESSION_IDLE_TIMEOUT_MS);
    await db.deleteFrom('sessions').where('renewedAt', '<', idleSince.toISOString()).execute();
    await db.deleteFrom('signInCodes').where('expiresAt', '<', now().toISOString()).execute();
    await db.deleteFrom('rateLimits').where('expire', '<', now().getTime()).execute();
  },
};
