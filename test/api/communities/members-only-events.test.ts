import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { createClub, getRegistration, toUserInput } from '../../support/clubs.ts';
import { createDraftEvent, joinInOrder } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

const NOT_FOUND = { code: 'not-found' };

describe('a members-only event', () => {
  test("reaches a member's feed and map", async () => {
    const {
      members: [member],
      publishEvent,
    } = await createClub(server);
    const { id } = await publishEvent({
      visibility: 'members',
      activity: 'tennis',
      lat: 10,
      lon: 10,
    });
    const feed = await member.api.listFeed({ query: { activity: 'tennis' } });
    const map = await member.api.listEventsInBounds({ query: { bbox: '9.9,9.9,10.1,10.1' } });
    expect(feed.items.map((item) => item.event?.id)).toContain(id);
    expect(map.items).toMatchObject([{ id }]);
  });

  test.each(['getEvent', 'joinEvent', 'listAttendees'])(
    'answers an outsider as a missing one does in %s',
    async (name) => {
      const { publishEvent } = await createClub(server);
      const outsider = await createUser(server);
      const getError = (params) => outsider.api[name]({ params }).catch((error) => error);
      expect(await getError(await publishEvent({ visibility: 'members' }))).toEqual(
        await getError({ id: randomUUID() }),
      );
    },
  );

  test('needs a community', async () => {
    await expect(
      createDraftEvent(await createUser(server), { visibility: 'members' }),
    ).rejects.toMatchObject({
      fields: { visibility: 'An event for members needs a community' },
    });
  });

  test('is lost, with its spot and invitation, by a removed member', async () => {
    const { cohost, members, community, publishEvent } = await createClub(server, 2);
    const event = await publishEvent({ visibility: 'members', capacity: 1 });
    await cohost.api.inviteCommunity({ params: event, body: { communityId: community.id } });
    await joinInOrder(event, members);
    await cohost.api.removeMember(toUserInput(community, members[0]));
    await expect(getRegistration(members[0], event)).rejects.toMatchObject(NOT_FOUND);
    expect(await getRegistration(members[1], event)).toMatchObject({ status: 'going' });
  });
});
