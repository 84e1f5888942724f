import { getPacedType } from '@turnout/domain/pace/pace.ts';
import { median } from 'es-toolkit';
import type { WriteContext } from '../../core/context.ts';
import { acquireAdvisoryLock } from '../../core/transaction.ts';
import type { EventRow } from '../events/columns.ts';

const MIN_NEW_CONTRIBUTOR_COUNT = 5;
const PACE_STEP_SEC_PER_KM = 15;

/**
 * Stores a new median once enough people have linked whom no earlier one counted. This is the only
 * write to `seriesPaces`, so a change in the value can never be attributed to one person.
 */
export async function publishSeriesPace(
  ctx: WriteContext,
  { seriesId, activity }: Pick<EventRow, 'seriesId' | 'activity'>,
): Promise<void> {
  const type = getPacedType(activity);
  if (!seriesId || !type) return;
  await acquireAdvisoryLock(ctx, `series-pace:${seriesId}`);

  const contributors = await ctx.db
    .selectFrom('events')
    .innerJoin('activityLinks', 'activityLinks.eventId', 'events.id')
    .innerJoin('activities', 'activities.id', 'activityLinks.activityId')
    .innerJoin('registrations', (join) =>
      join
        .onRef('registrations.eventId', '=', 'events.id')
        .onRef('registrations.userId', '=', 'activityLinks.userId'),
    )
    .select((eb) => [
      'activityLinks.userId',
      eb.fn.avg<number>('activityLinks.paceSecPerKm').as('paceSecPerKm'),
      eb
        .exists(
          eb
            .selectFrom('seriesPaceContributors as counted')
            .select('counted.userId')
            .where('counted.seriesId', '=', seriesId)
            .whereRef('counted.userId', '=', 'activityLinks.userId'),
        )
        .as('isCounted'),
    ])
    .where('events.seriesId', '=', seriesId)
    .where('events.activity', '=', activity)
    .where('registrations.status', '=', 'going')
    .where('activities.type', '=', type)
    .where('activityLinks.paceSecPerKm', 'is not', null)
    .groupBy('activityLinks.userId')
    .execute();
  const newContributors = contributors.filter(({ isCounted }) => !isCounted);
  if (newContributors.length < MIN_NEW_CONTRIBUTOR_COUNT) return;

  const medianSecPerKm = median(contributors.map((contributor) => contributor.paceSecPerKm));
  const paceSecPerKm = Math.round(medianSecPerKm / PACE_STEP_SEC_PER_KM) * PACE_STEP_SEC_PER_KM;
  await ctx.db
    .insertInto('seriesPaces')
    .values({ seriesId, activity, paceSecPerKm })
    .onConflict((conflict) =>
      conflict.columns(['seriesId', 'activity']).doUpdateSet({ paceSecPerKm }),
    )
    .execute();
  await ctx.db
    .insertInto('seriesPaceContributors')
    .values(newContributors.map(({ userId }) => ({ seriesId, userId })))
    .execute();
}
