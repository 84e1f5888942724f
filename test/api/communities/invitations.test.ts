import { afterAll, describe, expect, test } from 'vitest';
import { createClub } from '../../support/clubs.ts';
import { createPublishedEvent } from '../../support/events.ts';
import { listNotificationsOfKind } from '../../support/notifications.ts';
import { blockUser } from '../../support/people.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

const FORBIDDEN = { code: 'forbidden' };

describe('inviting a community', () => {
  test('notifies each member once, except hosts and blocked people', async () => {
    const { owner, cohost, members, community, publishEvent } = await createClub(server, 2);
    await blockUser(members[1], owner);
    const params = await publishEvent({
      visibility: 'invite',
      recurrence: { everyWeeks: 1, count: 3 },
    });
    const body = { communityId: community.id, scope: 'later' };
    await cohost.api.inviteCommunity({ params, body });
    await owner.api.inviteCommunity({ params, body });
    const inboxes = await Promise.all(
      [...members, owner].map((user) => listNotificationsOfKind(user, 'event-invitation')),
    );
    expect(inboxes.map((inbox) => inbox.length)).toEqual([1, 0, 0]);
  });

  test('is refused to a member who only hosts the event', async () => {
    const {
      members: [member],
      community,
    } = await createClub(server);
    const input = {
      params: await createPublishedEvent(member),
      body: { communityId: community.id },
    };
    await expect(member.api.inviteCommunity(input)).rejects.toMatchObject(FORBIDDEN);
  });
});
