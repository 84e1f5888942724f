import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import type { Place } from '@turnout/domain/places/place.ts';
import { sql } from 'kysely';
import { selectVisibleCommunities } from '../../access/communities.ts';
import { canSeeEvent, selectVisibleEvents } from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import { hideFromPlanner } from '../../db/expressions.ts';
import { selectPlanarDistance } from './geometry.ts';
import { hasWordPrefixes } from './word-prefixes.ts';

const NEARBY_CANDIDATE_COUNT = 100;
const MATCHING_CANDIDATE_COUNT = 200;

/**
 * Returns the visible places that users named and that may match `query`. The text index finds
 * rare words anywhere. The nearest places cover the first letters, and words that are too common.
 */
export async function findVenueCandidates(ctx: ReadContext, query: string): Promise<Place[]> {
  const candidateLists = await Promise.all([
    ctx.origin ? findNearbyEventPlaces(ctx, ctx.origin) : [],
    findMatchingEventPlaces(ctx, query),
    findCommunityAreas(ctx, query),
  ]);
  return candidateLists.flat();
}

function findNearbyEventPlaces(ctx: ReadContext, origin: Coordinates): Promise<Place[]> {
  return selectVisibleEvents(ctx)
    .select(['placeLabel as label', 'lat', 'lon'])
    .where('status', '=', sql.lit('published'))
    .orderBy(selectPlanarDistance(origin))
    .limit(sql.lit(NEARBY_CANDIDATE_COUNT))
    .execute();
}

function findMatchingEventPlaces(ctx: ReadContext, query: string): Promise<Place[]> {
  const matches = ctx.db
    .selectFrom('events')
    .select(['placeLabel as label', 'lat', 'lon'])
    .where(canSeeEvent(hideFromPlanner(ctx.userId, 'uuid')))
    .where(hasWordPrefixes('placeLabel', query));
  const publishedMatches = matches.where('status', '=', sql.lit('published'));
  // Each branch has its own index, larger than the one before, and runs only until the limit is met.
  return publishedMatches
    .where(sql<boolean>`is_in_sample(id)`)
    .unionAll(publishedMatches.where(sql<boolean>`not is_in_sample(id)`))
    .unionAll(matches.where('status', '<>', sql.lit('published')))
    .limit(sql.lit(MATCHING_CANDIDATE_COUNT))
    .execute();
}

function findCommunityAreas(ctx: ReadContext, query: string): Promise<Place[]> {
  const areas = selectVisibleCommunities(ctx).select(['areaLabel as label', 'lat', 'lon']);
  const matchingAreas = areas
    .where(hasWordPrefixes('areaLabel', query))
    .limit(sql.lit(MATCHING_CANDIDATE_COUNT));
  if (!ctx.origin) return matchingAreas.execute();
  const nearbyAreas = areas
    .orderBy(selectPlanarDistance(ctx.origin))
    .limit(sql.lit(NEARBY_CANDIDATE_COUNT));
  return ctx.db
    .selectFrom(sql<Place>`(${matchingAreas} union all ${nearbyAreas})`.as('areas'))
    .select(['label', 'lat', 'lon'])
    .execute();
}
