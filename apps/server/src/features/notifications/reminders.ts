import { formatStart } from '@turnout/domain/events/schedule.ts';
import { getEventPath } from '@turnout/domain/links/screen-paths.ts';
import type { Reminder } from '@turnout/domain/notifications/notification.ts';
import { addHours } from 'date-fns/addHours';
import { sql, type RawBuilder } from 'kysely';
import type { ReadContext, SystemContext } from '../../core/context.ts';
import { runInTransaction } from '../../core/transaction.ts';
import { signalUsers } from '../../realtime/signals.ts';

const LEAD_HOURS = 2;
/** iOS keeps only 64 scheduled notifications. */
const MAX_LISTED_COUNT = 50;

interface ReminderRow {
  id: string;
  userId: string;
  remindAt: Date;
  eventId: string;
  title: string;
  placeLabel: string;
  startAt: Date;
  endAt: Date;
  timeZone: string;
}

/**
 * A subquery with one reminder for each user who is going to an upcoming event. Reminders are
 * derived, so leaving, cancelling and rescheduling need no bookkeeping. The id is also that of the
 * notification, which makes it unique for each start time and lets a phone recognise it.
 * Someone who joined less than twice the lead time before the start is reminded halfway to it.
 */
function selectReminders(ctx: SystemContext): RawBuilder<ReminderRow> {
  return sql`(
    select
      md5(concat(events.id, user_id, extract(epoch from start_at)))::uuid as id,
      user_id,
      start_at - least(
        make_interval(hours => ${LEAD_HOURS}),
        (start_at - registrations.created_at) / 2
      ) as remind_at,
      event_id, title, place_label, start_at, end_at, time_zone
    from registrations join events on events.id = registrations.event_id
    where registrations.status = 'going' and events.status = 'published' and start_at > ${ctx.now}
  )`;
}

/** For a phone to schedule, so that it reminds on time while the app is closed. */
export async function listReminders(ctx: ReadContext): Promise<Reminder[]> {
  const { rows } = await sql<ReminderRow>`
    select * from ${selectReminders(ctx)} as reminder
    where user_id = ${ctx.userId} and remind_at > ${ctx.now}
    order by remind_at, id
    limit ${MAX_LISTED_COUNT}
  `.execute(ctx.db);
  return rows.map(toReminder);
}

export function storeDueReminders(systemCtx: SystemContext): Promise<void> {
  return runInTransaction(systemCtx, async (ctx) => {
    const { rows } = await sql<ReminderRow>`
      select * from ${selectReminders(ctx)} as reminder
      where start_at <= ${addHours(ctx.now, LEAD_HOURS)}
        and remind_at <= ${ctx.now}
        and not exists (select from notifications where notifications.id = reminder.id)
    `.execute(ctx.db);
    if (rows.length === 0) return;

    const userIds = rows.map((row) => row.userId);
    const reminders = rows.map(toReminder);
    await sql`
      insert into notifications (kind, created_at, user_id, id, title, body, path)
      select 'event-reminder', ${ctx.now}, * from unnest(
        ${userIds}::uuid[],
        ${reminders.map((reminder) => reminder.id)}::uuid[],
        ${reminders.map((reminder) => reminder.title)}::text[],
        ${reminders.map((reminder) => reminder.body)}::text[],
        ${reminders.map((reminder) => reminder.path)}::text[]
      )
      on conflict (id) do nothing
    `.execute(ctx.db);
    signalUsers(ctx, 'notifications', userIds);
  });
}

function toReminder(row: ReminderRow): Reminder {
  return {
    id: row.id,
    remindAt: row.remindAt.toISOString(),
    title: `Coming up: ${row.title}`,
    body: `${formatStart(row)}, ${row.placeLabel}`,
    path: getEventPath(row.eventId),
  };
}
