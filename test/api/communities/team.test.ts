import { afterAll, describe, expect, test } from 'vitest';
import { sendMessage } from '../../support/chat.ts';
import { createClub, getRegistration, setRole, toUserInput } from '../../support/clubs.ts';
import { deleteAccount } from '../../support/deletion.ts';
import { createDraftEvent, createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { createConnection } from '../../support/hosting.ts';
import { listNotificationsOfKind } from '../../support/notifications.ts';
import { blockUser } from '../../support/people.ts';
import { createPost } from '../../support/posts.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

const FORBIDDEN = { code: 'forbidden' };
const NOT_FOUND = { code: 'not-found' };

describe('a co-host', () => {
  test("edits the owner's event", async () => {
    const { cohost, publishEvent } = await createClub(server);
    const params = await publishEvent({ visibility: 'invite' });
    expect(await cohost.api.updateEvent({ params, body: { capacity: 3 } })).toMatchObject({
      capacity: 3,
      isHost: true,
    });
  });

  test.each([
    ['moves', 'updateEvent', { placeLabel: 'Roundhay Park' }, 'event-changed'],
    ['cancels', 'cancelEvent', {}, 'event-cancelled'],
  ])('who %s an event notifies its host', async (_name, endpoint, body, kind) => {
    const { owner, cohost, publishEvent } = await createClub(server);
    await cohost.api[endpoint]({ params: await publishEvent(), body });
    expect(await listNotificationsOfKind(owner, kind)).toHaveLength(1);
  });

  test("has the owner's event on their dashboard", async () => {
    const { cohost, publishEvent } = await createClub(server);
    const { id } = await publishEvent();
    expect((await cohost.api.listHostedEvents()).items).toMatchObject([{ event: { id } }]);
  });

  test("has the event's chat once, whether or not they are going", async () => {
    const { cohost, publishEvent } = await createClub(server);
    const events = [await publishEvent(), await publishEvent()];
    await joinInOrder(events[0], [cohost]);
    const { items } = await cohost.api.listThreads();
    expect(
      items
        .filter(({ kind }) => kind === 'event')
        .map(({ refId }) => refId)
        .toSorted(),
    ).toEqual(events.map(({ id }) => id).toSorted());
  });

  test("keeps the invitations of the owner's draft on publishing it", async () => {
    const { owner, cohost, community } = await createClub(server);
    const friend = await createConnection(server, owner);
    const params = await createDraftEvent(owner, { communityId: community.id });
    await owner.api.inviteConnections({ params, body: { userIds: [friend.id] } });
    await cohost.api.publishEvent({ params });
    expect(await getRegistration(friend, params)).toMatchObject({ status: 'invited' });
  });

  test('does not reach the dates of a series that are outside the community', async () => {
    const { owner, cohost, community } = await createClub(server);
    const params = await createPublishedEvent(owner, { recurrence: { everyWeeks: 1, count: 2 } });
    await owner.api.updateEvent({ params, body: { communityId: community.id } });
    await cohost.api.cancelEvent({ params, body: { scope: 'later' } });
    const { items } = await owner.api.listEventDates({ params });
    expect(items.map(({ status }) => status)).toEqual(['cancelled', 'published']);
  });

  test('cannot appoint, or act on another host', async () => {
    const { owner, cohost, members, community } = await createClub(server);
    await expect(setRole(cohost, community, members[0], 'host')).rejects.toMatchObject(FORBIDDEN);
    await expect(cohost.api.banMember(toUserInput(community, owner))).rejects.toMatchObject(
      FORBIDDEN,
    );
  });

  test.each([
    ['is dismissed', ({ owner, community, cohost }) => setRole(owner, community, cohost, 'member')],
    ['leaves', ({ community, cohost }) => cohost.api.leaveCommunity({ params: community })],
  ])('who %s passes their upcoming events to the owner', async (_name, endRole) => {
    const club = await createClub(server);
    const params = await club.publishEvent({}, club.cohost);
    await endRole(club);
    expect(await club.cohost.api.getEvent({ params })).toMatchObject({
      hostId: club.owner.id,
      isHost: false,
    });
  });

  test("deletes a member's messages in the community's and its events' chats", async () => {
    const { cohost, members, community, publishEvent } = await createClub(server);
    const event = await publishEvent();
    await joinInOrder(event, members);
    for (const { threadId } of [community, event]) {
      const message = await sendMessage(members[0], threadId, 'Buy my shoes');
      const params = { id: threadId, messageId: message.id };
      expect(await cohost.api.deleteMessage({ params })).toMatchObject({
        isDeleted: true,
        text: '',
      });
    }
  });

  test("deletes a member's post only in the community", async () => {
    const {
      cohost,
      members: [member],
      community,
    } = await createClub(server);
    const params = await createPost(member, { communityId: community.id });
    await cohost.api.deletePost({ params });
    await expect(member.api.getPost({ params })).rejects.toMatchObject(NOT_FOUND);
    await expect(cohost.api.deletePost({ params: await createPost(member) })).rejects.toMatchObject(
      FORBIDDEN,
    );
  });
});

describe('ownership', () => {
  test('handing over makes the former owner a co-host', async () => {
    const {
      owner,
      members: [member],
      community,
    } = await createClub(server);
    await setRole(owner, community, member, 'owner');
    for (const user of [owner, member]) {
      expect(await user.api.getCommunity({ params: community })).toMatchObject({
        ownerId: member.id,
        role: 'host',
      });
    }
  });

  test('a deleted owner is succeeded by the host who was appointed first', async () => {
    const {
      owner,
      cohost,
      members: [member],
      community,
    } = await createClub(server);
    await setRole(owner, community, cohost, 'member');
    await setRole(owner, community, member, 'host');
    await setRole(owner, community, cohost, 'host');
    await deleteAccount(server, owner);
    expect(await member.api.getCommunity({ params: community })).toMatchObject({
      ownerId: member.id,
    });
  });
});

test('a host finds by name a member who has blocked them', async () => {
  const { owner, members, community } = await createClub(server, 2);
  await blockUser(members[1], owner);
  const { items } = await owner.api.listCommunityMembers({
    params: community,
    query: { q: 'USER 2' },
  });
  expect(items).toMatchObject([{ id: members[1].id }]);
});
