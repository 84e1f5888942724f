import { ApiError } from '@turnout/domain/api/errors.ts';
import type { SeriesScope } from '@turnout/domain/events/event-input.ts';
import { difference } from 'es-toolkit';
import { assertCommunityHost } from '../../access/communities.ts';
import { isNotBlocked } from '../../access/users.ts';
import type { WriteContext } from '../../core/context.ts';
import { consumeRateLimit, type RateLimit } from '../../core/rate-limit.ts';
import { inviteUsers } from '../events/invitations.ts';
import { assertEventOpen, getHostIds, getLaterDates, lockHostedSeries } from '../events/locks.ts';

/** Members times dates, in one request. */
const MAX_INVITATION_COUNT = 20_000;

const COMMUNITY_INVITATION_LIMIT: RateLimit = {
  name: 'community-invitations',
  label: 'invitations to a whole community',
  maxCount: 30,
  window: { days: 1 },
};

export async function inviteCommunity(
  ctx: WriteContext,
  eventId: string,
  { communityId, scope }: { communityId: string; scope: SeriesScope },
): Promise<void> {
  const series = await lockHostedSeries(ctx, eventId);
  const { event } = series;
  assertEventOpen(event, ctx.now);
  await assertCommunityHost(ctx, communityId);
  await consumeRateLimit(ctx, COMMUNITY_INVITATION_LIMIT, ctx.userId);

  const members = await ctx.db
    .selectFrom('memberships')
    .select('userId')
    .where('communityId', '=', communityId)
    .where(isNotBlocked(ctx.userId, 'memberships.userId'))
    .where(isNotBlocked(event.hostId ?? ctx.userId, 'memberships.userId'))
    .execute();
  const userIds = difference(
    members.map((member) => member.userId),
    getHostIds(event),
  );
  const dates = [event, ...getLaterDates(series, scope)];
  if (userIds.length * dates.length > MAX_INVITATION_COUNT) {
    throw new ApiError(
      'too-large',
      `You can send at most ${MAX_INVITATION_COUNT.toLocaleString('en')} invitations at once, counting each date`,
    );
  }
  await inviteUsers(ctx, dates, userIds);
}
