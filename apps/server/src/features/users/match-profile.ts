import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { sql, type NotNull } from 'kysely';
import type { SystemContext } from '../../core/context.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { getGazetteer, type Gazetteer } from '../places/gazetteer/load.ts';
import { findNearestArea } from '../places/gazetteer/spatial.ts';
import { tokenizeText } from '../places/tokenize.ts';
import { encodeSkillBits } from './skill-bits.ts';
import { selectInterests } from './view.ts';

/** Normalising can lengthen text, and an index row that also has the goals must fit 2,704 bytes. */
const MAX_SEARCH_WORDS_LENGTH = 100;

/**
 * Derives these users' rows of `match_profiles` again. The lock on `users` orders concurrent calls,
 * so that a change of interests cannot restore the row that a suspension deletes.
 */
export async function refreshMatchProfiles(
  { db }: Pick<SystemContext, 'db'>,
  userIds: string[],
): Promise<void> {
  const users = await db
    .selectFrom('users')
    .select(['id as userId', 'homeLat as lat', 'homeLon as lon', 'isDiscoverable'])
    .select(['displayName', 'goals', 'sharesLocation'])
    .select((eb) => selectInterests(eb).as('interests'))
    .where(isAnyOf('id', userIds))
    .where('homeLat', 'is not', null)
    .where('suspendedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .$narrowType<{ lat: NotNull; lon: NotNull }>()
    .execute();
  await db.deleteFrom('matchProfiles').where(isAnyOf('userId', userIds)).execute();
  if (users.length === 0) return;

  const gazetteer = await getGazetteer();
  const profiles = users.map(({ displayName, goals, sharesLocation, interests, ...user }) => {
    const areaName = sharesLocation ? findAreaName(gazetteer, user) : null;
    return {
      ...user,
      skillBits: sql<number>`${encodeSkillBits(interests)}`,
      goals: goals.map(normalizeGoal),
      nameWords: toSearchWords(displayName),
      areaWords: toSearchWords(areaName ?? ''),
      areaName,
    };
  });
  await db.insertInto('matchProfiles').values(profiles).execute();
}

export function normalizeGoal(goal: string): string {
  return goal.toLowerCase();
}

/** One `like` pattern for each word of `searchText`, matching the start of a stored word. */
export function toWordPatterns(searchText = ''): string[] {
  return tokenizeText(searchText).map((word) => `% ${word}%`);
}

function toSearchWords(text: string): string {
  return ` ${tokenizeText(text).join(' ')}`.slice(0, MAX_SEARCH_WORDS_LENGTH);
}

/** "Otley" for a town, and "Headingley, Leeds" for a neighbourhood. */
function findAreaName(gazetteer: Gazetteer, home: Coordinates): string | null {
  const area = findNearestArea(gazetteer, home);
  if (!area) return null;
  const partCount = area.kind === 'neighbourhood' ? 2 : 1;
  return area.label.split(',').slice(0, partCount).join(',');
}
