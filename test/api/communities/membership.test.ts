import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { createDraftEvent, createPublishedEvent } from '../../support/events.ts';
import { listAllItems } from '../../support/paging.ts';
import { blockUser } from '../../support/people.ts';
import { setRateLimitUsage } from '../../support/rate-limits.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
const owner = await createUser(server, { displayName: 'Owner' });
const member = await createUser(server, { displayName: 'Member' });
const outsider = await createUser(server);

async function createCommunityWithMember() {
  const community = await createCommunity(owner);
  await joinCommunity(community, [member]);
  return { community, params: { id: community.id } };
}

async function listMemberNames(viewer, params) {
  const members = await listAllItems(viewer.api.listCommunityMembers, { params });
  return members.map(({ displayName }) => displayName);
}

test('the creator is the owner, a host and the first member', async () => {
  expect(await createCommunity(owner)).toMatchObject({
    ownerId: owner.id,
    role: 'host',
    memberCount: 1,
  });
});

test.each([
  ['name', 'AB'],
  ['name', 'x'.repeat(61)],
  ['activities', []],
  ['areaLabel', '  '],
])('an invalid %s is refused by name', async (field, value) => {
  await expect(createCommunity(owner, { [field]: value })).rejects.toMatchObject({
    fields: { [field]: expect.any(String) },
  });
});

test("another user's community id is refused", async () => {
  const { id } = await createCommunity(owner);

  await expect(createCommunity(outsider, {}, id)).rejects.toMatchObject({ code: 'id-taken' });
});

test('an edit changes only the given fields', async () => {
  const community = await createCommunity(owner);

  const edited = await owner.api.updateCommunity({
    params: { id: community.id },
    body: { name: 'Moor Walkers' },
  });

  expect(edited).toEqual({ ...community, name: 'Moor Walkers' });
});

test('a member cannot edit the community', async () => {
  const { params } = await createCommunityWithMember();

  await expect(
    member.api.updateCommunity({ params, body: { name: 'Mine now' } }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test("a member cannot create an event in the community's name", async () => {
  const { community } = await createCommunityWithMember();

  await expect(createDraftEvent(member, { communityId: community.id })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test("a former host cannot publish a draft in the community's name", async () => {
  const { id: communityId } = await createCommunity(owner);
  const draft = await createDraftEvent(owner, { communityId });
  await server.db
    .updateTable('memberships')
    .set({ role: 'member' })
    .where('communityId', '=', communityId)
    .execute();

  await expect(owner.api.publishEvent({ params: { id: draft.id } })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('joining a fifth community earns an achievement', async () => {
  const user = await createUser(server);

  for (let index = 0; index < 5; index++)
    await joinCommunity(await createCommunity(outsider), [user]);

  expect((await user.api.getMyStats()).achievements).toHaveLength(1);
});

test('joining again changes neither the count nor the role', async () => {
  const { community, params } = await createCommunityWithMember();

  await joinCommunity(community, [member, member, owner]);

  expect(await owner.api.getCommunity({ params })).toMatchObject({ memberCount: 2, role: 'host' });
});

test('the owner cannot leave', async () => {
  const { params } = await createCommunityWithMember();

  await expect(owner.api.leaveCommunity({ params })).rejects.toMatchObject({ code: 'conflict' });
});

test('leaving ends access to the chat', async () => {
  const { community, params } = await createCommunityWithMember();
  const threadParams = { id: community.threadId };
  await member.api.sendMessage({
    params: { ...threadParams, messageId: randomUUID() },
    body: { text: 'Bye' },
  });

  await member.api.leaveCommunity({ params });

  await expect(member.api.listMessages({ params: threadParams })).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('a member who has blocked the owner can still leave', async () => {
  const user = await createUser(server);
  const community = await createCommunity(owner);
  await joinCommunity(community, [user]);
  await blockUser(user, owner);

  expect(await user.api.leaveCommunity({ params: { id: community.id } })).toEqual({
    community: null,
  });
});

test('someone whom the owner has blocked cannot join', async () => {
  const user = await createUser(server);
  const community = await createCommunity(owner);
  await blockUser(owner, user);

  await expect(joinCommunity(community, [user])).rejects.toMatchObject({ code: 'not-found' });
});

test('members are paged with the host first', async () => {
  const community = await createCommunity(owner);
  await joinCommunity(community, await createUsers(server, 22));

  const names = await listMemberNames(outsider, { id: community.id });

  expect(names[0]).toBe('Owner');
  expect(new Set(names).size).toBe(23);
  expect(names).toHaveLength(23);
});

test('an undiscoverable member is listed for fellow members only', async () => {
  const { community, params } = await createCommunityWithMember();
  await joinCommunity(community, [
    await createUser(server, { displayName: 'Hidden', isDiscoverable: false }),
  ]);

  expect(await listMemberNames(member, params)).toContain('Hidden');
  expect(await listMemberNames(outsider, params)).toEqual(['Owner', 'Member']);
});

test('my communities list those that I host first, then the rest by name', async () => {
  const user = await createUser(server);
  await createCommunity(user, { name: 'Zumba' });
  await joinCommunity(await createCommunity(outsider, { name: 'Boules' }), [user]);
  await joinCommunity(await createCommunity(outsider, { name: 'archery' }), [user]);

  const { items } = await user.api.listMyCommunities();

  expect(items.map(({ name }) => name)).toEqual(['Zumba', 'archery', 'Boules']);
});

test('upcoming events show a series once, and omit cancelled events', async () => {
  const { community, params } = await createCommunityWithMember();
  const communityId = community.id;
  const series = await createPublishedEvent(owner, {
    communityId,
    recurrence: { everyWeeks: 1, count: 3 },
  });
  const cancelledEvent = await createPublishedEvent(owner, { communityId });
  await owner.api.cancelEvent({ params: { id: cancelledEvent.id }, body: {} });

  const { items } = await outsider.api.listCommunityEvents({ params });

  expect(items.map(({ id }) => id)).toEqual([series.id]);
});

test('the 26th new community of a day is refused', async () => {
  const user = await createUser(server);
  await createCommunity(user);
  await setRateLimitUsage(server, user, 24);
  await createCommunity(user);

  await expect(createCommunity(user)).rejects.toMatchObject({
    code: 'rate-limited',
    message: 'Too many new communities. The limit is 25 in 1 day. Try again later.',
  });
});

test('the 201st membership is refused', async () => {
  const user = await createUser(server);
  await sql`
    with thread as (
      insert into threads (kind) select 'community' from generate_series(1, 199) returning id
    ), community as (
      insert into communities (id, thread_id, name, description, activities, lat, lon, area_label, created_at)
      select id, id, 'Club', '', '{run}', 0, 0, 'Area', now() from thread returning id
    )
    insert into memberships (community_id, user_id, role, joined_at)
    select id, ${user.id}, 'member', now() from community
  `.execute(server.db);
  await createCommunity(user);
  const community = await createCommunity(await createUser(server));

  await expect(joinCommunity(community, [user])).rejects.toMatchObject({
    message: 'You can be in at most 200 communities. Leave one first.',
  });
});
