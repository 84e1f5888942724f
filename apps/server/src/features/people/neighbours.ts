import { MATCH_WEIGHTS } from '@turnout/domain/matching/score.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { preventIndexUse } from '../../db/expressions.ts';
import type { Placeholders } from '../../db/statement.ts';
import type { Criteria } from './criteria.ts';
import type { IdRange } from './id-range.ts';
import {
  countBits,
  PROFILE_COLUMNS,
  selectMaxInterestScore,
  sharesNoActivity,
} from './matching.ts';
import { isHomeInBox } from './region.ts';

// Neighbours are the discoverable users in the reader's region. Each subquery here finds some of
// their profiles through an index, and leaves the filters and the scores to its caller.

export type NeighbourBounds = Placeholders<IdRange & { minScore: number }>;

export function selectAllNeighbours({ region }: Criteria): RawBuilder<unknown> {
  return selectProfiles(isHomeInBox(region.outerBox));
}

/** One neighbour in 32. It starts with those around the origin, who score higher. */
export function selectNeighbourSample({ region }: Criteria, maxCount: number): RawBuilder<unknown> {
  const isSampled = sql`is_in_sample(user_id)`;
  const isInNearBox = isHomeInBox(region.nearBox);
  return sql`(
    ${selectProfiles(sql`${isSampled} and ${isInNearBox}`)}
    union all
    ${selectProfiles(sql`${isSampled} and ${isHomeInBox(region.outerBox)} and not ${isInNearBox}`)}
    limit ${sql.lit(maxCount)}
  )`;
}

/**
 * Includes everyone who matches `q`, `area` and `goal`. The index scan collects the matches of every
 * region, so it suits only text that is rare.
 */
export function selectNeighboursByText(criteria: Criteria): RawBuilder<unknown> {
  const { region, textFilter } = criteria;
  if (!textFilter) return selectAllNeighbours(criteria);
  return selectProfiles(sql`
    to_word_prefixes(name_words || area_words, 1) || goals
      @> (select to_word_prefixes(${textFilter.words}, 5) || ${textFilter.goals})
    and ${preventIndexUse(isHomeInBox(region.outerBox))}
  `);
}

/** Includes everyone within the bounds, and omits those who share too few activities for `minScore`. */
export function selectNeighboursByScore(
  criteria: Criteria,
  { minScore, minId, maxId }: NeighbourBounds,
): RawBuilder<unknown> {
  const { region, interestFilter } = criteria;
  const setBits = sql<bigint>`activity_sets.activity_bits`;
  const maxSetScore = selectMaxInterestScore(criteria, setBits);
  const hasActivity = interestFilter
    ? sql`${setBits} & ${interestFilter.activityBits} <> 0`
    : sql`true`;
  // A filter for a skill alone has the bits of every activity.
  const isFilteredByActivity = interestFilter
    ? sql`(${countBits(interestFilter.activityBits)} = 1)`
    : sql`false`;
  const isSetScanned = sql`${hasActivity} and (${maxSetScore} > 0 or ${isFilteredByActivity})`;
  // Without an activity filter, most sets share no activity with the reader, and one scan of the box
  // is faster than one for each of them.
  const isInBoxScan = sql`not ${isFilteredByActivity} and ${sharesNoActivity(criteria)}`;

  const queries = [
    { box: region.outerBox, missingScoreRange: sql`<= 0` },
    { box: region.nearBox, missingScoreRange: sql`between 1 and ${sql.lit(MATCH_WEIGHTS.near)}` },
  ].flatMap(({ box, missingScoreRange }) => {
    const isInRange = sql<SqlBool>`${isHomeInBox(box)} and user_id between ${minId} and ${maxId}`;
    return [
      selectProfilesOfSets(
        sql`${minScore} - ${maxSetScore} ${missingScoreRange} and ${isSetScanned}`,
        isInRange,
      ),
      selectProfiles(sql`${minScore} ${missingScoreRange} and ${isInBoxScan} and ${isInRange}`),
    ];
  });
  return sql`(${sql.join(queries, sql` union all `)})`;
}

/** Scans one index range for each row of `activity_sets` that meets `isSetIncluded`. */
function selectProfilesOfSets(
  isSetIncluded: RawBuilder<SqlBool>,
  isInArea: RawBuilder<SqlBool>,
): RawBuilder<unknown> {
  const profilesOfSet = selectProfiles(
    sql`activity_bits = activity_sets.activity_bits and ${isInArea}`,
  );
  // Without the `order by`, the planner would scan the whole area and join it to the sets. Unlike
  // `offset 0`, it lets the caller's conditions run inside the index scan.
  return sql`(
    select ${PROFILE_COLUMNS}
    from activity_sets, lateral (${profilesOfSet} order by lat) as profiles
    where ${isSetIncluded}
  )`;
}

function selectProfiles(condition: RawBuilder<SqlBool>): RawBuilder<unknown> {
  return sql`(select ${PROFILE_COLUMNS} from match_profiles where is_discoverable and ${condition})`;
}
