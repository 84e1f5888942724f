import type { PlaceKind, PlaceResult } from '@turnout/domain/places/place.ts';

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
