import type { CommunityFields } from '@turnout/domain/communities/community.ts';
import { assertCommunityHost, assertCommunityVisible } from '../../access/communities.ts';
import { claimClientId } from '../../core/client-id.ts';
import type { WriteContext } from '../../core/context.ts';
import { consumeRateLimit, type RateLimit } from '../../core/rate-limit.ts';
import { assertNoSlurs } from '../../core/slurs.ts';
import { createThread } from '../chat/threads.ts';
import { addMembership } from './membership.ts';

const TEXT_FIELDS = ['name', 'description', 'areaLabel'] as const;

const CREATION_LIMIT: RateLimit = {
  name: 'communities',
  label: 'new communities',
  maxCount: 25,
  window: { days: 1 },
};

export async function createCommunity(
  ctx: WriteContext,
  id: string,
  fields: CommunityFields,
): Promise<void> {
  if (!(await claimClientId(ctx, { table: 'communities', ownerColumn: 'ownerId', id }))) return;
  assertNoSlurs(fields, TEXT_FIELDS);
  await consumeRateLimit(ctx, CREATION_LIMIT, ctx.userId);
  const threadId = await createThread(ctx, 'community');
  const community = { ...fields, id, ownerId: ctx.userId, threadId, createdAt: ctx.now };
  await ctx.db.insertInto('communities').values(community).execute();
  await addMembership(ctx, community, ctx.userId, 'host');
}

export async function updateCommunity(
  ctx: WriteContext,
  id: string,
  changes: Partial<CommunityFields>,
): Promise<void> {
  await assertCommunityVisible(ctx, id);
  await assertCommunityHost(ctx, id);
  assertNoSlurs(changes, TEXT_FIELDS);
  if (Object.keys(changes).length === 0) return;
  await ctx.db.updateTable('communities').set(changes).where('id', '=', id).execute();
}
