import { createFieldError } from '@turnout/domain/api/errors.ts';
import type { ReadContext } from '../core/context.ts';

/** Only a community's hosts may act in its name. */
export async function assertCommunityHost(ctx: ReadContext, communityId: string): Promise<void> {
  await ctx.db
    .selectFrom('memberships')
    .select('role')
    .where('communityId', '=', communityId)
    .where('userId', '=', ctx.userId)
    .where('role', '=', 'host')
    .executeTakeFirstOrThrow(() =>
      createFieldError('communityId', "Only this community's hosts can do that", 'forbidden'),
    );
}
