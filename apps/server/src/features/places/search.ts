import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import { splitPlaceLabel, type Place, type PlaceResult } from '@turnout/domain/places/place.ts';
import type { ReadContext } from '../../core/context.ts';
import { getGazetteer } from './gazetteer/load.ts';
import { searchGazetteer } from './gazetteer/search.ts';
import { scoreNameMatch, scoreProminence, scoreProximity, type ScoredPlace } from './ranking.ts';
import { tokenizeText } from './tokenize.ts';
import { findVenueCandidates } from './venues.ts';

const MAX_RESULT_COUNT = 10;
/** Results with the same name that are closer together than this are one place. */
const DUPLICATE_DISTANCE_M = 1000;

export async function searchPlaces(ctx: ReadContext, query: string): Promise<PlaceResult[]> {
  const queryWords = tokenizeText(query);
  if (queryWords.length === 0) return [];
  const [gazetteer, venues] = await Promise.all([getGazetteer(), findVenueCandidates(ctx, query)]);

  // A gazetteer entry is added first, so it replaces the venues that were copied from it.
  const results = searchGazetteer(gazetteer, queryWords, ctx.origin, MAX_RESULT_COUNT);
  const scoredVenues = venues.flatMap((venue) => scoreVenue(venue, queryWords, ctx.origin) ?? []);
  for (const venue of sortByScore(scoredVenues)) {
    if (results.length === 2 * MAX_RESULT_COUNT) break;
    if (!results.some((result) => isSamePlace(result, venue))) results.push(venue);
  }
  return sortByScore(results).slice(0, MAX_RESULT_COUNT);
}

/** Applies the gazetteer's matching rule to a label. Returns null when it does not match. */
function scoreVenue(
  venue: Place,
  queryWords: string[],
  origin: Coordinates | null,
): ScoredPlace | null {
  const nameWords = tokenizeName(venue);
  const prefixCount = countPrefixes(queryWords, nameWords);
  if (prefixCount === 0) return null;
  if (countPrefixes(queryWords, tokenizeText(venue.label)) < queryWords.length) return null;

  const exactCount = queryWords.filter((queryWord) => nameWords.includes(queryWord)).length;
  const score =
    scoreNameMatch({ wordCount: nameWords.length, prefixCount, exactCount, isAlias: false }) +
    scoreProminence('venue', 0) +
    (origin ? scoreProximity(computeDistanceM(origin, venue)) : 0);
  return { ...venue, kind: 'venue', score };
}

/** How many of `queryWords` start one of `words`. */
function countPrefixes(queryWords: string[], words: string[]): number {
  return queryWords.filter((queryWord) => words.some((word) => word.startsWith(queryWord))).length;
}

function tokenizeName({ label }: Place): string[] {
  return tokenizeText(splitPlaceLabel(label).name);
}

function isSamePlace(left: Place, right: Place): boolean {
  return (
    computeDistanceM(left, right) < DUPLICATE_DISTANCE_M &&
    tokenizeName(left).join() === tokenizeName(right).join()
  );
}

function sortByScore(places: ScoredPlace[]): ScoredPlace[] {
  return places.toSorted((left, right) => right.score - left.score);
}
