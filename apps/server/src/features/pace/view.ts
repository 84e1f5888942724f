import {
  getPacedType,
  NO_EVENT_PACE,
  type EventPace,
  type PacedType,
} from '@turnout/domain/pace/pace.ts';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import { createEventNotFoundError, selectVisibleEvents } from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import { MIN_PACED_DISTANCE_M } from './measure.ts';

const RECENT_DAY_COUNT = 60;

export async function loadEventPace(ctx: ReadContext, eventId: string): Promise<EventPace> {
  const { activity, keptPaceSecPerKm } = await selectVisibleEvents(ctx)
    .where('events.id', '=', eventId)
    .select((eb) => [
      'activity',
      eb
        .selectFrom('seriesPaces')
        .select('paceSecPerKm')
        .whereRef('seriesPaces.seriesId', '=', 'events.seriesId')
        .whereRef('seriesPaces.activity', '=', 'events.activity')
        .as('keptPaceSecPerKm'),
    ])
    .executeTakeFirstOrThrow(createEventNotFoundError);
  const type = getPacedType(activity);
  return type ? { keptPaceSecPerKm, ...(await loadOwnFigures(ctx, type)) } : NO_EVENT_PACE;
}

function loadOwnFigures(
  ctx: ReadContext,
  type: PacedType,
): Promise<Omit<EventPace, 'keptPaceSecPerKm'>> {
  const medianPace = sql<number | null>`
    percentile_cont(0.5) within group (order by duration_sec / (distance_m / 1000))
  `;
  return ctx.db
    .selectFrom('activities')
    .select((eb) => [
      medianPace.as('ownPaceSecPerKm'),
      eb.fn.max<number | null>('distanceM').as('ownLongestDistanceM'),
    ])
    .where('userId', '=', ctx.userId)
    .where('startedAt', '>', subDays(ctx.now, RECENT_DAY_COUNT))
    .where('type', '=', type)
    .where('distanceM', '>=', MIN_PACED_DISTANCE_M)
    .executeTakeFirstOrThrow();
}
