import { type Page } from '@turnout/domain/api/page.ts';
import { memberSchema, type Member } from '@turnout/domain/communities/community.ts';
import { instantSchema } from '@turnout/domain/time/instant.ts';
import { idSchema } from '@turnout/domain/validation/id.ts';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { assertCommunityVisible, canSeeMember } from '../../access/communities.ts';
import type { QueryContext } from '../../access/users.ts';
import type { ReadContext } from '../../core/context.ts';
import { decodeCursor, PAGE_QUERY_LIMIT, toPage } from '../../core/paging.ts';
import { compareRow } from '../../db/expressions.ts';
import type { DB } from '../../db/tables.ts';
import { USER_SUMMARY_COLUMNS } from '../users/view.ts';

const cursorSchema = z.tuple([memberSchema.shape.role, instantSchema, idSchema]);

/** Hosts first, and then the newest members. */
export function selectVisibleMembers(
  { db, userId }: QueryContext,
  communityId: string | Expression<string>,
): SelectQueryBuilder<DB, 'memberships', Member & { joinedAt: Date }> {
  // The limit forces a nested loop in index order. With a plain join, the planner expects a small
  // community and sorts every member.
  const visibleUser = db
    .selectFrom('users')
    .select(USER_SUMMARY_COLUMNS)
    .where('users.id', '=', sql.ref<string>('memberships.userId'))
    .where(canSeeMember(userId))
    .limit(sql.lit(1));
  return db
    .selectFrom('memberships')
    .crossJoinLateral(visibleUser.as('member'))
    .select(['member.id', 'member.displayName', 'member.photoUrl', 'role', 'joinedAt'])
    .where('memberships.communityId', '=', communityId)
    .orderBy('memberships.role', 'desc')
    .orderBy('memberships.joinedAt', 'desc')
    .orderBy('memberships.userId', 'desc');
}

export async function listMembers(
  ctx: ReadContext,
  communityId: string,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<Member>> {
  await assertCommunityVisible(ctx, communityId);
  let query = selectVisibleMembers(ctx, communityId).limit(PAGE_QUERY_LIMIT);
  if (q)
    query = query.where(
      sql<boolean>`strpos(lower(unaccent(display_name)), lower(unaccent(${q}))) > 0`,
    );
  if (cursor) {
    const columns = ['memberships.role', 'memberships.joinedAt', 'memberships.userId'];
    query = query.where(compareRow(columns, '<', decodeCursor(cursor, cursorSchema)));
  }
  return toPage(await query.execute(), (row) => [row.role, row.joinedAt, row.id]);
}
