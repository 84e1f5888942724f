import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { SystemContext } from '../../core/context.ts';
import type { Mail } from '../../core/services.ts';
import { createUnsubscribeUrl } from './unsubscribe.ts';

const BATCH_SIZE = 5;
/** Longer than one SMTP exchange. An e-mail whose sender was killed is due again after it. */
const LEASE_MINUTES = 2;
const FIRST_RETRY_DELAY_SEC = 15;
const MAX_RETRY_DELAY_SEC = 1800;
const MAX_AGE_DAYS = 3;

interface OwedEmail {
  notificationId: string;
  attemptCount: number;
  userId: string;
  /** Null when the user has turned e-mail off since the notification was stored. */
  address: string | null;
  title: string;
  body: string;
  path: string;
  createdAt: Date;
}

/** Sends until nothing is due or `signal` aborts, or a whole batch fails because SMTP is down. */
export async function sendOwedEmails(ctx: SystemContext, signal?: AbortSignal): Promise<void> {
  while (!signal?.aborted) {
    const batchCtx = { ...ctx, now: ctx.services.clock.getNow() };
    const emails = await leaseDueEmails(batchCtx);
    const outcomes = await Promise.all(emails.map((email) => attemptEmail(batchCtx, email)));
    if (!outcomes.includes('done')) return;
  }
}

/** First attempts come first, so that addresses which keep failing cannot delay new e-mails. */
async function leaseDueEmails(ctx: SystemContext): Promise<OwedEmail[]> {
  const { rows } = await sql<OwedEmail>`
    with due as (
      select notification_id from notification_emails
      where next_attempt_at <= ${ctx.now}
      order by attempt_count, next_attempt_at
      limit ${BATCH_SIZE}
      for update skip locked
    )
    update notification_emails as owed
    set attempt_count = attempt_count + 1, next_attempt_at = ${addMinutes(ctx.now, LEASE_MINUTES)}
    from due
      join notifications on notifications.id = due.notification_id
      join users on users.id = notifications.user_id
    where owed.notification_id = due.notification_id
    returning
      owed.notification_id, attempt_count, user_id, title, body, path, notifications.created_at,
      case when users.receives_email then users.email end as address
  `.execute(ctx.db);
  return rows;
}

async function attemptEmail(ctx: SystemContext, email: OwedEmail): Promise<'done' | 'failed'> {
  try {
    if (email.address) {
      await ctx.services.mailer.sendMail({ to: email.address, ...(await composeMail(ctx, email)) });
    }
  } catch (error) {
    await recordFailure(ctx, email, error);
    return 'failed';
  }
  await deleteOwedEmail(ctx, email);
  return 'done';
}

async function composeMail(ctx: SystemContext, email: OwedEmail): Promise<Omit<Mail, 'to'>> {
  const { publicUrl } = ctx.services.settings;
  const unsubscribeUrl = await createUnsubscribeUrl(ctx.services, email.userId);
  return {
    subject: email.title,
    text: [
      email.title,
      email.body,
      `Open in Turnout:\n${publicUrl}${email.path}`,
      `Stop these e-mails:\n${unsubscribeUrl}`,
    ].join('\n\n'),
    headers: {
      // The same on every attempt, so that a mailbox can drop a duplicate.
      'Message-ID': `<${email.notificationId}@${new URL(publicUrl).hostname}>`,
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}

async function recordFailure(ctx: SystemContext, email: OwedEmail, error: unknown): Promise<void> {
  const { notificationId, attemptCount } = email;
  const logFields = { err: error, notificationId, attemptCount };
  if (email.createdAt < subDays(ctx.now, MAX_AGE_DAYS)) {
    ctx.services.logger.error(logFields, 'Notification e-mail failed and is abandoned');
    await deleteOwedEmail(ctx, email);
    return;
  }
  ctx.services.logger.warn(logFields, 'Notification e-mail failed and will be retried');
  const delaySec = Math.min(FIRST_RETRY_DELAY_SEC * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_SEC);
  await ctx.db
    .updateTable('notificationEmails')
    .set({ nextAttemptAt: addSeconds(ctx.now, delaySec) })
    .where('notificationId', '=', notificationId)
    .execute();
}

async function deleteOwedEmail(ctx: SystemContext, { notificationId }: OwedEmail): Promise<void> {
  await ctx.db
    .deleteFrom('notificationEmails')
    .where('notificationId', '=', notificationId)
    .execute();
}
