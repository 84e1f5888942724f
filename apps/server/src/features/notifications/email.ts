import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { SystemContext, SystemWriteContext } from '../../core/context.ts';
import type { Mail } from '../../core/services.ts';
import { publishAfterCommit } from '../../realtime/signals.ts';
import { createUnsubscribeUrl } from './unsubscribe.ts';

const BATCH_SIZE = 5;
/** Longer than one SMTP exchange. An e-mail whose sender was killed is due again after it. */
const LEASE_MINUTES = 2;
const FIRST_RETRY_DELAY_SEC = 15;
const MAX_RETRY_DELAY_SEC = 1800;
const MAX_AGE_DAYS = 3;

interface EmailedNotification {
  userId: string;
  address: string;
  title: string;
  body: string;
  path: string;
}

interface OwedEmail {
  id: string;
  attemptCount: number;
  createdAt: Date;
  mail: Mail | null;
  /** Also null when the user has turned e-mail off since the notification was stored. */
  notification: EmailedNotification | null;
}

/** Stores `mail` in the current transaction. It is sent after the commit, and retried on failure. */
export async function queueMail(
  ctx: SystemWriteContext,
  mail: Omit<Mail, 'headers'>,
): Promise<void> {
  const { id } = await ctx.db
    .insertInto('owedEmails')
    .values({ mail: JSON.stringify(mail), nextAttemptAt: ctx.now, createdAt: ctx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  publishAfterCommit(ctx, 'mail-queued', [id]);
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
      select id from owed_emails
      where next_attempt_at <= ${ctx.now}
      order by attempt_count, next_attempt_at
      limit ${BATCH_SIZE}
      for update skip locked
    )
    update owed_emails as owed
    set attempt_count = attempt_count + 1, next_attempt_at = ${addMinutes(ctx.now, LEASE_MINUTES)}
    from due
    where owed.id = due.id
    returning owed.id, attempt_count, created_at, mail, (
      select json_build_object('userId', user_id, 'address', email, 'title', title, 'body', body, 'path', path)
      from notifications join users on users.id = notifications.user_id
      where notifications.id = owed.notification_id and receives_email and email is not null
    ) as notification
  `.execute(ctx.db);
  return rows;
}

async function attemptEmail(ctx: SystemContext, email: OwedEmail): Promise<'done' | 'failed'> {
  try {
    const mail = email.notification ? await composeMail(ctx, email.notification) : email.mail;
    if (mail) await ctx.services.mailer.sendMail(addDeliveryHeaders(ctx, email.id, mail));
  } catch (error) {
    await recordFailure(ctx, email, error);
    return 'failed';
  }
  await deleteOwedEmail(ctx, email);
  return 'done';
}

async function composeMail(ctx: SystemContext, email: EmailedNotification): Promise<Mail> {
  const { publicUrl } = ctx.services.settings;
  const unsubscribeUrl = await createUnsubscribeUrl(ctx.services, email.userId);
  return {
    to: email.address,
    subject: email.title,
    text: [
      email.title,
      email.body,
      `Open in Turnout:\n${publicUrl}${email.path}`,
      `Stop these e-mails:\n${unsubscribeUrl}`,
    ].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}

function addDeliveryHeaders(ctx: SystemContext, emailId: string, mail: Mail): Mail {
  const headers = {
    ...mail.headers,
    // The same on every attempt, so that a mailbox can drop a duplicate.
    'Message-ID': `<${emailId}@${new URL(ctx.services.settings.publicUrl).hostname}>`,
    'Auto-Submitted': 'auto-generated',
  };
  return { ...mail, headers };
}

async function recordFailure(ctx: SystemContext, email: OwedEmail, error: unknown): Promise<void> {
  const { id, attemptCount } = email;
  const logFields = { err: error, emailId: id, attemptCount };
  if (email.createdAt < subDays(ctx.now, MAX_AGE_DAYS)) {
    ctx.services.logger.error(logFields, 'E-mail failed and is abandoned');
    await deleteOwedEmail(ctx, email);
    return;
  }
  ctx.services.logger.warn(logFields, 'E-mail failed and will be retried');
  const delaySec = Math.min(FIRST_RETRY_DELAY_SEC * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_SEC);
  await ctx.db
    .updateTable('owedEmails')
    .set({ nextAttemptAt: addSeconds(ctx.now, delaySec) })
    .where('id', '=', id)
    .execute();
}

async function deleteOwedEmail(ctx: SystemContext, { id }: OwedEmail): Promise<void> {
  await ctx.db.deleteFrom('owedEmails').where('id', '=', id).execute();
}
