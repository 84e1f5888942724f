import { randomUUID } from 'node:crypto';
import type { MemberCard } from '@turnout/domain/card/card.ts';
import type { ReadContext, WriteContext } from '../../core/context.ts';
import { signalUsers } from '../../realtime/signals.ts';

export const MEMBER_PAGE_PATH = '/cards';

export async function loadMemberCard(ctx: ReadContext): Promise<MemberCard> {
  const { cardToken, createdAt } = await ctx.db
    .selectFrom('users')
    .select(['cardToken', 'createdAt'])
    .where('id', '=', ctx.userId)
    .executeTakeFirstOrThrow();
  return {
    url: `${ctx.services.settings.publicUrl}${MEMBER_PAGE_PATH}/${cardToken}`,
    memberSince: createdAt.toISOString(),
  };
}

export async function replaceCardToken(ctx: WriteContext): Promise<void> {
  await ctx.db
    .updateTable('users')
    .set({ cardToken: randomUUID() })
    .where('id', '=', ctx.userId)
    .execute();
  signalUsers(ctx, 'card', [ctx.userId]);
}
