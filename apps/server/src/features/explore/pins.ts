import type { Cluster, Pin } from '@turnout/domain/explore/pin.ts';
import type { BoundingBox } from '@turnout/domain/geo/coordinates.ts';
import { getMainActivity } from '@turnout/domain/interests/activity.ts';
import { selectVisibleCommunities } from '../../access/communities.ts';
import { selectVisibleEvents } from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { mergeOverlappingGroups, type PointGroup } from './clustering.ts';
import { loadGridCells } from './grid-cells.ts';

export async function listPins(ctx: ReadContext, bounds: BoundingBox): Promise<Pin[]> {
  const groups = mergeOverlappingGroups(await loadGridCells(ctx, bounds), bounds);
  const singleIds = groups.filter(({ count }) => count === 1).map(({ anyPinId }) => anyPinId);
  const clusters = groups.filter(({ count }) => count > 1).map(toCluster);
  if (singleIds.length === 0) return clusters;

  const singlePins = await Promise.all([
    loadEventPins(ctx, singleIds),
    loadCommunityPins(ctx, singleIds),
  ]);
  return [...clusters, ...singlePins.flat()];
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
