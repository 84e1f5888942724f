import { NO_SHOW_PERIOD_DAYS, type EntrantHistory } from '@turnout/domain/events/draw.ts';
import { subDays } from 'date-fns/subDays';
import { sql, type RawBuilder } from 'kysely';
import type { SystemWriteContext } from '../../core/context.ts';
import type { LockedEvent } from './locks.ts';

/** Those who wait for the event's draw, with the history that decides their group. */
export async function loadEntrants(
  ctx: SystemWriteContext,
  event: LockedEvent,
): Promise<EntrantHistory[]> {
  // `draw_priority` is set for those who asked in the window, until they withdraw.
  const { rows } = await sql<EntrantHistory>`
    select
      entry.user_id,
      exists (
        select from registrations as absence join events on events.id = absence.event_id
        where absence.user_id = entry.user_id
          and absence.is_no_show
          and (events.community_id = ${event.communityId} or events.series_id = ${event.seriesId})
          and events.status <> 'cancelled'
          and events.start_at >= ${subDays(ctx.now, NO_SHOW_PERIOD_DAYS)}
      ) as has_recent_no_show,
      exists (
        select from registrations as previous
        where previous.event_id = ${selectPreviousDrawId(event)}
          and previous.user_id = entry.user_id
          and previous.status = 'waitlist'
          and previous.draw_priority is not null
      ) as has_missed_out_last_time
    from registrations as entry
    where entry.event_id = ${event.id} and entry.status = 'entered'
  `.execute(ctx.db);
  return rows;
}

/** The latest earlier date of the series that had a draw, or else the community's latest such event. */
function selectPreviousDrawId({ seriesId, communityId, startAt }: LockedEvent): RawBuilder<string> {
  return sql`(
    select id from events
    where (series_id = ${seriesId} or community_id = ${communityId})
      and drawn_at is not null
      and status <> 'cancelled'
      and start_at < ${startAt}
    order by (series_id = ${seriesId}) is true desc, start_at desc, id
    limit 1
  )`;
}
