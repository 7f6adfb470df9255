import type { Job } from './jobs/job';
import { unlockAbandonedJobsJob, deleteFailedJobsJob } from './jobs/maintenance';
import { noticeSmsJob } from './notices/notice-sms';
import { reminderJob } from './notices/reminder';
import { deleteExpiredSessionsJob } from './sessions/jobs';
import { trackingSmsJob } from './tracking/tracking-sms';

export const jobList: Job[] = [
  unlockAbandonedJobsJob,
  deleteFailedJobsJob,
  noticeSmsJob,
  reminderJob,
  deleteExpiredSessionsJob,
  trackingSmsJob,
];
