import { isEqual, omit } from 'es-toolkit';
import { MAX_ID, MIN_ID } from '../../db/id-bounds.ts';
import type { MatchCriteria } from './criteria.ts';
import type { Rank } from './rank.ts';

/** Both ends are included. */
export interface IdRange {
  minId: string;
  maxId: string;
}

/**
 * Holds the id of every neighbour who ranks between `after` and `threshold`. Where thousands tie, both
 * ranks usually lie within the tie, and the range is narrow.
 */
export function getNeighbourIdRange(
  { maxProfileScore, goals }: MatchCriteria,
  after: Rank | null,
  threshold: Rank,
): IdRange {
  const topRank = {
    score: maxProfileScore,
    eventCount: 0,
    goalCount: goals.length,
    userId: MIN_ID,
  };
  const tiedRank = [after, topRank].find((rank) => rank && areTied(rank, threshold));
  return tiedRank
    ? { minId: tiedRank.userId, maxId: threshold.userId }
    : { minId: MIN_ID, maxId: MAX_ID };
}

function areTied(first: Rank, second: Rank): boolean {
  return isEqual(omit(first, ['userId']), omit(second, ['userId']));
}
