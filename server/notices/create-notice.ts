import type { Notice, NoticeKind } from '@/domain/contracts/notices';
import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/transaction';
import { enqueueJob } from '@/server/jobs/job';
import { noticeSmsJob } from './notice-sms';
import { NOTICE_COLUMNS } from './notices';
import type { NoticeText } from './texts/format';

export const DISPATCHERS = Symbol('dispatchers');

export interface NoticeDraft {
  /** A profile id, or every dispatcher. */
  recipient: string | typeof DISPATCHERS;
  kind: NoticeKind;
  text: NoticeText;
  orderId?: string;
  routeRequestId?: string | null;
  /** A recipient gets at most one notice with the same key. */
  deduplicationKey?: string;
  /** A driver gets the SMS only if not connected. */
  hasSms?: boolean;
}

function loadRecipients({ db }: Transaction, recipient: NoticeDraft['recipient']) {
  const query = db
    .selectFrom('profiles')
    .select(['id', 'language', 'pushToken'])
    .where('isBlocked', '=', false);
  return recipient === DISPATCHERS
    ? query.where('role', '=', 'dispatcher').execute()
    : query.where('id', '=', recipient).execute();
}

function deliverNotice(context: ServerContext, profileId: string, pushToken: string | null, notice: Notice) {
  context.realtime.publishEvent({ profileIds: [profileId] }, 'notice:new', notice);
  if (!pushToken) return;
  context.push
    ?.sendNotice(pushToken, notice)
    .catch((error) => context.logger.warn({ err: error, noticeId: notice.id }, 'Push delivery failed'));
}

const routeSmsKeysByTransaction = new WeakMap<Transaction, Set<string>>();

/** One change to a regular route affects a week of rides. Only the first of them gets an SMS. */
async function enqueueNoticeSms(tx: Transaction, profileId: string, notice: Notice): Promise<void> {
  if (notice.routeRequestId) {
    const key = `${notice.kind}-${notice.routeRequestId}-${profileId}`;
    const enqueuedKeys = routeSmsKeysByTransaction.get(tx) ?? new Set();
    if (enqueuedKeys.has(key)) return;
    routeSmsKeysByTransaction.set(tx, enqueuedKeys.add(key));
  }
  await enqueueJob(tx, noticeSmsJob, { profileId, noticeId: notice.id });
}

/** Stores a notice in the recipient's language. It is delivered only if `tx` commits. */
export async function createNotice(
  context: ServerContext,
  tx: Transaction,
  draft: NoticeDraft,
): Promise<void> {
  const { recipient, text, hasSms, ...columns } = draft;
  for (const { id: profileId, language, pushToken } of await loadRecipients(tx, recipient)) {
    const [title, body] = text[language];
    const notice = await tx.db
      .insertInto('notices')
      .values({ ...columns, profileId, title, body, createdAt: context.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning(NOTICE_COLUMNS)
      .executeTakeFirst();
    if (!notice) continue;

    tx.afterCommit(() => deliverNotice(context, profileId, pushToken, notice));
    if (hasSms) await enqueueNoticeSms(tx, profileId, notice);
  }
}
