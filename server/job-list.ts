import type { Job } from './jobs/job';
import { unlockAbandonedJobsJob, deleteFailedJobsJob } from './jobs/maintenance';
import { deleteOldNoticesJob } from './notices/jobs';
import { noticeSmsJob } from './notices/notice-sms';
import { reminderJob } from './notices/reminder';
import { regularRidesJob } from './regular-routes/jobs';
import { deleteExpiredSessionsJob } from './sessions/jobs';
import { deleteOldTrackingMessagesJob } from './tracking/jobs';
import { trackingSmsJob } from './tracking/tracking-sms';

export const jobList: Job[] = [
  unlockAbandonedJobsJob,
  deleteFailedJobsJob,
  deleteOldNoticesJob,
  noticeSmsJob,
  reminderJob,
  regularRidesJob,
  deleteExpiredSessionsJob,
  deleteOldTrackingMessagesJob,
  trackingSmsJob,
];
