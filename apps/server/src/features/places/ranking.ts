import lookUpTimeZone from '@photostructure/tz-lookup';
import type { PlaceKind, PlaceResult } from '@turnout/domain/places/place.ts';
import { findTimeZone } from '@turnout/domain/time/time-zone.ts';

export interface ScoredPlace extends PlaceResult {
  /** The sum of the name, prominence and proximity scores. One point is a tenfold population. */
  score: number;
}

export interface NameMatch {
  wordCount: number;
  /** How many query words are a prefix of a word of the name. */
  prefixCount: number;
  /** How many query words are equal to a word of the name. */
  exactCount: number;
  isAlias: boolean;
}

const EXACT_NAME_SCORE = 2.5;
const ALIAS_PENALTY = 1;

export function scoreNameMatch(match: NameMatch): number {
  const coverage = Math.min(1, match.prefixCount / match.wordCount);
  const score = match.exactCount >= match.wordCount ? EXACT_NAME_SCORE : coverage;
  return match.isAlias ? score - ALIAS_PENALTY : score;
}

/** Parks and venues have no population. They rank high because events take place there. */
const MIN_POPULATION: Record<PlaceKind, number> = {
  town: 500,
  neighbourhood: 500,
  park: 100_000,
  venue: 10_000,
};

export function scoreProminence(kind: PlaceKind, population: number): number {
  return Math.log10(Math.max(population, MIN_POPULATION[kind]));
}

/** 3 at the origin, 1.5 at 45 km, and 0 from about 500 km. */
export function scoreProximity(distanceM: number): number {
  return Math.max(0, 1.5 * Math.log10(500_000 / (distanceM + 5000)));
}

const SAME_TIME_ZONE_SCORE = 2;

/** Replaces the proximity score for a searcher who has neither a home nor a position. */
export function addTimeZoneScores(places: ScoredPlace[], timeZone: string): ScoredPlace[] {
  // A zone can have several names, such as Asia/Calcutta and Asia/Kolkata.
  const canonicalName = findTimeZone(timeZone);
  return places.map((place) =>
    findTimeZone(lookUpTimeZone(place.lat, place.lon)) === canonicalName
      ? { ...place, score: place.score + SAME_TIME_ZONE_SCORE }
      : place,
  );
}
