import type { PlaceResult } from '@turnout/domain/places/place.ts';
import { sql } from 'kysely';
import type { ReadContext } from '../../core/context.ts';
import { selectPlanarDistance } from './geometry.ts';
import { hasWordPrefixes } from './word-prefixes.ts';

/** How many rows each branch of the query reads, and how many of those it returns. */
const SCAN_LIMIT = 1000;
const CANDIDATE_COUNT = 50;

const COLUMNS = ['label', 'kind', 'lat', 'lon', 'population'] as const;

/**
 * Returns the places from `places import` that may match the query. The text index finds rare
 * words anywhere. The nearest rows cover the first letters, and words that are too common.
 */
export function findImportedCandidates(
  { db, origin }: ReadContext,
  query: string,
  queryWords: string[],
): Promise<(PlaceResult & { population: number })[]> {
  const places = db
    .selectFrom('importedPlaces')
    .select([...COLUMNS, 'nameKey'])
    .limit(sql.lit(SCAN_LIMIT));
  const matches = db
    .selectFrom(places.where(hasWordPrefixes('label', query)).as('matches'))
    .select(COLUMNS)
    .orderBy((eb) => eb('nameKey', '=', queryWords.join(' ')), 'desc')
    .limit(sql.lit(CANDIDATE_COUNT));
  if (!origin) return matches.orderBy('population', 'desc').execute();

  const distance = selectPlanarDistance(origin);
  // A token has only letters and digits, so it holds no wildcard.
  const patterns = queryWords.map((word) => `% ${word}%`);
  const nearbyMatches = db
    .selectFrom(places.orderBy(distance).as('nearest'))
    .select(COLUMNS)
    .where(sql<boolean>`' ' || name_key || ' ' || lower(label) like all(${patterns})`)
    .orderBy(distance)
    .limit(sql.lit(CANDIDATE_COUNT));
  return db
    .selectFrom(matches.orderBy(distance).as('indexMatches'))
    .select(COLUMNS)
    .union((eb) => eb.parens(nearbyMatches))
    .execute();
}
