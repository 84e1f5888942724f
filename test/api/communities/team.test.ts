import { randomUUID } from 'node:crypto';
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
import { createUser } from '../../support/users.ts';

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

describe('with approval', () => {
  async function createRequest() {
    const club = await createClub(server);
    const params = club.community;
    await club.owner.api.updateCommunity({ params, body: { requiresApproval: true } });
    const applicant = await createUser(server);
    await applicant.api.joinCommunity({ params });
    return { ...club, applicant, params, input: toUserInput(params, applicant) };
  }

  test('joining twice is one request, of which the hosts are told', async () => {
    const { applicant, cohost, params } = await createRequest();
    const { community } = await applicant.api.joinCommunity({ params });
    expect(community).toMatchObject({ role: null, standing: 'requested', requestCount: 0 });
    expect((await cohost.api.listNonMembers({ params })).items).toMatchObject([
      { id: applicant.id },
    ]);
    expect(await listNotificationsOfKind(cohost, 'membership-requested')).toHaveLength(1);
  });

  test.each([
    ['approveMember', { role: 'member', standing: null }],
    ['declineRequest', { role: null, standing: null }],
    ['banMember', { role: null, standing: 'banned' }],
  ])('%s answers a request', async (name, expectedState) => {
    const { applicant, cohost, params, input } = await createRequest();
    await cohost.api[name](input);
    expect(await applicant.api.getCommunity({ params })).toMatchObject(expectedState);
  });

  test('a withdrawn request cannot be approved', async () => {
    const { applicant, cohost, params, input } = await createRequest();
    await applicant.api.leaveCommunity({ params });
    await cohost.api.approveMember(input);
    expect(await applicant.api.getCommunity({ params })).toMatchObject({ role: null });
  });
});

describe('a ban', () => {
  async function createBan() {
    const {
      cohost,
      members: [user],
      community,
      publishEvent,
    } = await createClub(server);
    const event = await publishEvent();
    await joinInOrder(event, [user]);
    await cohost.api.banMember(toUserInput(community, user));
    return { cohost, user, community, event };
  }

  test('frees the spot at a public event, and prevents rejoining it', async () => {
    const { user, event } = await createBan();
    expect(await getRegistration(user, event)).toMatchObject({ goingCount: 0 });
    await expect(user.api.joinEvent({ params: event })).rejects.toMatchObject(FORBIDDEN);
  });

  test('survives leaving', async () => {
    const { user, community: params } = await createBan();
    await user.api.leaveCommunity({ params });
    await expect(user.api.joinCommunity({ params })).rejects.toMatchObject(FORBIDDEN);
  });

  test('can be lifted', async () => {
    const { cohost, user, community } = await createBan();
    await cohost.api.unbanMember(toUserInput(community, user));
    expect(await user.api.joinCommunity({ params: community })).toMatchObject({
      community: { role: 'member' },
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
