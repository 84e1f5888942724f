import type { Cluster, Pin } from '@turnout/domain/explore/pin.ts';
import type { BoundingBox } from '@turnout/domain/geo/coordinates.ts';
import { getMainActivity } from '@turnout/domain/interests/activity.ts';
import { sql } from 'kysely';
import { selectVisibleCommunities } from '../../access/communities.ts';
import { selectVisibleEvents } from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { isRowInBounds } from '../places/geometry.ts';
import { getCellSize, mergeOverlappingGroups, type PointGroup } from './clustering.ts';
import { selectEventsInBounds } from './events-in-bounds.ts';

interface GridCell extends PointGroup {
  /** The id of one member, which identifies a cell that has no other. */
  memberId: string;
}

export async function listPins(ctx: ReadContext, bounds: BoundingBox): Promise<Pin[]> {
  const groups = mergeOverlappingGroups(await loadGridCells(ctx, bounds), bounds);
  const singleIds = groups.filter(({ count }) => count === 1).map(({ memberId }) => memberId);
  const clusters = groups.filter(({ count }) => count > 1).map(toCluster);
  const singlePins = await Promise.all([
    loadEventPins(ctx, singleIds),
    loadCommunityPins(ctx, singleIds),
  ]);
  return [...clusters, ...singlePins.flat()];
}

function loadGridCells(ctx: ReadContext, bounds: BoundingBox): Promise<GridCell[]> {
  const { width, height } = getCellSize(bounds);
  const communityPoints = selectVisibleCommunities(ctx)
    .where(isRowInBounds(bounds))
    .select(['id', 'lat', 'lon']);
  const points = selectEventsInBounds(ctx, bounds)
    .select(['id', 'lat', 'lon'])
    .unionAll(communityPoints);
  // One integer sorts faster than a pair of columns.
  const cellKey = sql`(floor(points.lon / ${width})::bigint << 32) + floor(points.lat / ${height})::bigint`;
  return ctx.db
    .selectFrom(points.as('points'))
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.avg<number>('lat').as('lat'),
      fn.avg<number>('lon').as('lon'),
      fn.min('lon').as('west'),
      fn.min('lat').as('south'),
      fn.max('lon').as('east'),
      fn.max('lat').as('north'),
      sql<string>`(array_agg(id))[1]`.as('memberId'),
    ])
    .groupBy(cellKey)
    .execute();
}

async function loadEventPins(ctx: ReadContext, eventIds: string[]): Promise<Pin[]> {
  const events = await selectVisibleEvents(ctx)
    .select(['id', 'title', 'activity', 'lat', 'lon'])
    .where(isAnyOf('id', eventIds))
    .orderBy('startAt')
    .execute();
  return events.map((event) => ({ kind: 'event', ...event }));
}

async function loadCommunityPins(ctx: ReadContext, communityIds: string[]): Promise<Pin[]> {
  const communities = await selectVisibleCommunities(ctx)
    .select(['id', 'name', 'activities', 'lat', 'lon'])
    .where(isAnyOf('id', communityIds))
    .execute();
  return communities.map((community) => ({
    ...community,
    kind: 'community',
    activity: getMainActivity(community),
  }));
}

function toCluster({ lat, lon, count, west, south, east, north }: PointGroup): Cluster {
  return { kind: 'cluster', lat, lon, count, bounds: { west, south, east, north } };
}
