import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import { splitPlaceLabel } from '@turnout/domain/places/label.ts';
import type { Place, PlaceKind, PlaceResult } from '@turnout/domain/places/place.ts';
import type { ReadContext } from '../../core/context.ts';
import { getGazetteer } from './gazetteer/load.ts';
import { searchGazetteer } from './gazetteer/search.ts';
import { findImportedCandidates } from './imported.ts';
import {
  addTimeZoneScores,
  scoreNameMatch,
  scoreProminence,
  scoreProximity,
  type ScoredPlace,
} from './ranking.ts';
import { tokenizeText } from './tokenize.ts';
import { findVenueCandidates } from './venues.ts';

const MAX_RESULT_COUNT = 10;
/** Results with the same name that are closer together than this are one place. */
const DUPLICATE_DISTANCE_M = 1000;

/** A place from the database. One with no `kind` is a venue. */
interface Candidate extends Place {
  kind?: PlaceKind;
  population?: number;
}

export async function searchPlaces(
  ctx: ReadContext,
  query: string,
  timeZone?: string,
): Promise<PlaceResult[]> {
  const queryWords = tokenizeText(query);
  if (queryWords.length === 0) return [];
  const [gazetteer, importedPlaces, venues] = await Promise.all([
    getGazetteer(),
    findImportedCandidates(ctx, query, queryWords),
    findVenueCandidates(ctx, query),
  ]);

  // Gazetteer and imported entries are added first, so they replace the venues copied from them.
  const results = searchGazetteer(gazetteer, queryWords, ctx.origin, MAX_RESULT_COUNT);
  const rankCandidates = (candidates: Candidate[]): ScoredPlace[] =>
    sortByScore(candidates.flatMap((place) => scoreCandidate(place, queryWords, ctx.origin) ?? []));
  results.push(...rankCandidates(importedPlaces).slice(0, MAX_RESULT_COUNT));
  const maxResultCount = results.length + MAX_RESULT_COUNT;
  for (const venue of rankCandidates(venues)) {
    if (results.length === maxResultCount) break;
    if (!results.some((result) => isSamePlace(result, venue))) results.push(venue);
  }
  const scoredResults = timeZone && !ctx.origin ? addTimeZoneScores(results, timeZone) : results;
  return sortByScore(scoredResults).slice(0, MAX_RESULT_COUNT);
}

/** Applies the gazetteer's matching rule to a label. Returns null when it does not match. */
function scoreCandidate(
  { kind = 'venue', population = 0, ...place }: Candidate,
  queryWords: string[],
  origin: Coordinates | null,
): ScoredPlace | null {
  const nameWords = tokenizeName(place);
  const prefixCount = countPrefixes(queryWords, nameWords);
  if (prefixCount === 0) return null;
  if (countPrefixes(queryWords, tokenizeText(place.label)) < queryWords.length) return null;

  const exactCount = queryWords.filter((queryWord) => nameWords.includes(queryWord)).length;
  const score =
    scoreNameMatch({ wordCount: nameWords.length, prefixCount, exactCount, isAlias: false }) +
    // The gazetteer's parks are well known, whereas an import brings every small one.
    scoreProminence(kind === 'park' ? 'venue' : kind, population) +
    (origin ? scoreProximity(computeDistanceM(origin, place)) : 0);
  return { ...place, kind, score };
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
