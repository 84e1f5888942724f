import type { Page } from '@turnout/domain/api/page.ts';
import type { PeopleFilters, PersonProfile } from '@turnout/domain/people/person.ts';
import type { ReadContext } from '../../core/context.ts';
import { decodeCursor, toPage, toSinglePage } from '../../core/paging.ts';
import { sealCursor, unsealCursor } from '../../core/sealed-cursor.ts';
import { loadMe } from '../users/view.ts';
import { toMatchCriteria } from './criteria.ts';
import { rankSchema } from './rank.ts';
import { rankPeople } from './ranking.ts';
import { loadProfiles } from './view.ts';

export async function listSuggestions(
  ctx: ReadContext,
  { cursor, ...filters }: PeopleFilters & { cursor?: string },
): Promise<Page<PersonProfile>> {
  if (!ctx.origin) return toSinglePage([]);
  const [me, unsealedCursor] = await Promise.all([
    loadMe(ctx, ctx.userId),
    cursor && unsealCursor(ctx, cursor),
  ]);
  const after = unsealedCursor ? decodeCursor(unsealedCursor, rankSchema) : null;
  const ranks = await rankPeople(ctx.db, toMatchCriteria(me, ctx.origin, filters), after);
  const { items, nextCursor } = toPage(ranks, (rank) => rank);
  const userIds = items.map((rank) => rank.userId);
  const [profiles, sealedCursor] = await Promise.all([
    loadProfiles(ctx, me, userIds),
    // The score tells whether the last person lives within 10 km.
    nextCursor && sealCursor(ctx, nextCursor),
  ]);
  return { items: profiles, nextCursor: sealedCursor };
}
