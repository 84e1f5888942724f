import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import { scoreNameMatch, scoreProminence, scoreProximity, type ScoredPlace } from '../ranking.ts';
import type { Gazetteer } from './load.ts';
import { MAX_QUERY_WORD_COUNT } from './word-index.ts';

/** Large cities have dozens of aliases, so a shorter prefix would match one of them by chance. */
const MIN_ALIAS_PREFIX_LENGTH = 4;

interface Candidate {
  placeIndex: number;
  score: number;
}

/** The `limit` best matches for `queryWords`, best first. */
export function searchGazetteer(
  gazetteer: Gazetteer,
  queryWords: string[],
  origin: Coordinates | null,
  limit: number,
): ScoredPlace[] {
  const { places } = gazetteer;
  const maxProximityScore = origin ? scoreProximity(0) : 0;
  let best: Candidate[] = [];

  forEachMatch(gazetteer, queryWords.slice(0, MAX_QUERY_WORD_COUNT), (placeIndex, nameScore) => {
    const threshold = best[limit - 1]?.score ?? -Infinity;
    let score =
      nameScore + scoreProminence(places.getKind(placeIndex), places.getPopulation(placeIndex));
    // One letter matches tens of thousands of names, and most need no distance.
    if (score + maxProximityScore <= threshold) return;
    if (origin)
      score += scoreProximity(computeDistanceM(origin, places.getCoordinates(placeIndex)));
    if (score > threshold) best = insertCandidate(best, { placeIndex, score }).slice(0, limit);
  });

  return best.map(({ placeIndex, score }) => ({ ...places.getPlace(placeIndex), score }));
}

/**
 * Visits each name for which every query word starts a word of the name or of its region, and at
 * least one starts a word of the name.
 */
function forEachMatch(
  { places, names, matchNames, matchRegions }: Gazetteer,
  queryWords: string[],
  visit: (placeIndex: number, nameScore: number) => void,
): void {
  const { prefixMasks, exactMasks } = matchNames(queryWords);
  const aliasMasks =
    queryWords.join('').length < MIN_ALIAS_PREFIX_LENGTH ? exactMasks : prefixMasks;
  const regionMasks = matchRegions(queryWords).prefixMasks;
  const allWordsMask = (1 << queryWords.length) - 1;

  for (let nameIndex = 0; nameIndex < prefixMasks.length; nameIndex++) {
    if (prefixMasks[nameIndex] === 0) continue;
    const aliasIndex = nameIndex - places.rowCount;
    const prefixMask = aliasIndex < 0 ? prefixMasks[nameIndex] : aliasMasks[nameIndex];
    if (!prefixMask) continue;
    const placeIndex = aliasIndex < 0 ? nameIndex : (names.aliasPlaceIndexes[aliasIndex] ?? 0);
    const regionMask = regionMasks[places.getRegionIndex(placeIndex)] ?? 0;
    if ((prefixMask | regionMask) !== allWordsMask) continue;
    const nameScore = scoreNameMatch({
      wordCount: names.wordCounts[nameIndex] ?? 0,
      prefixCount: countSetBits(prefixMask),
      exactCount: countSetBits(exactMasks[nameIndex] ?? 0),
      isAlias: aliasIndex >= 0,
    });
    visit(placeIndex, nameScore);
  }
}

/** Keeps the list sorted by score, with each place once although several of its names may match. */
function insertCandidate(candidates: Candidate[], candidate: Candidate): Candidate[] {
  const duplicate = candidates.find(({ placeIndex }) => placeIndex === candidate.placeIndex);
  if (duplicate && duplicate.score >= candidate.score) return candidates;
  return [...candidates.filter((other) => other !== duplicate), candidate].sort(
    (left, right) => right.score - left.score,
  );
}

function countSetBits(mask: number): number {
  let bitCount = 0;
  for (let rest = mask; rest !== 0; rest >>>= 1) bitCount += rest & 1;
  return bitCount;
}
