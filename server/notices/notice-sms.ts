import { addSeconds } from 'date-fns/addSeconds';
import type { Executor } from '@/server/db/connection';
import { enqueueJob, type Job } from '@/server/jobs/job';
import { CONNECTION_TTL_SECONDS, isDriverConnected } from '@/server/realtime/driver-presence';
import { formatSms } from './texts/format';

/** With the worker's exponential backoff, the last attempt is about half an hour after the first. */
export const MAX_SMS_ATTEMPTS = 8;

interface NoticeSmsPayload {
  profileId: string;
  noticeId: number;
  /** Set on the second run for a driver who appeared connected on the first. */
  isRecheck?: boolean;
}

function findNotice({ db }: Executor, { profileId, noticeId }: NoticeSmsPayload) {
  return db
    .selectFrom('notices')
    .innerJoin('profiles', 'profiles.id', 'notices.profileId')
    .select(['title', 'body', 'readAt', 'phone', 'role', 'language'])
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('trips')
          .select('trips.id')
          .whereRef('trips.orderId', '=', 'notices.orderId')
          .whereRef('trips.driverId', '=', 'notices.profileId')
          .whereRef('trips.seenAt', '>', 'notices.createdAt'),
      ).as('isTripSeen'),
    )
    .where('notices.profileId', '=', profileId)
    .where('notices.id', '=', noticeId)
    .executeTakeFirst();
}

/** The payload holds ids only, so deleting an account leaves no phone or text in the queue. */
export const noticeSmsJob: Job<NoticeSmsPayload> = {
  name: 'send-notice-sms',
  maxAttempts: MAX_SMS_ATTEMPTS,
  isLowPriority: true,
  async run(context, payload) {
    const notice = await findNotice(context, payload);
    if (!notice) return;

    if (notice.role === 'driver') {
      if (notice.readAt || notice.isTripSeen) return;
      if (await isDriverConnected(context, payload.profileId)) {
        // A phone in a tunnel appears connected until its socket times out.
        const runAt = addSeconds(context.now(), CONNECTION_TTL_SECONDS);
        if (!payload.isRecheck)
          await enqueueJob(context, noticeSmsJob, { ...payload, isRecheck: true }, { runAt });
        return;
      }
    }
    await context.sms.send(notice.phone, formatSms([notice.title, notice.body], notice.language));
  },
};
