import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildStraightFixes, createRecordedActivity } from '../../support/activities.ts';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { countBlockedQueries } from '../../support/database-locks.ts';
import { deleteAccount } from '../../support/deletion.ts';
import { createDraftEvent, createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { listNotificationsOfKind } from '../../support/notifications.ts';
import { createOffer } from '../../support/offers.ts';
import { blockUser, connectUsers } from '../../support/people.ts';
import { listPhotoFiles, uploadPhoto } from '../../support/photos.ts';
import { createPost } from '../../support/posts.ts';
import { createWeightEntry } from '../../support/progress.ts';
import { createEmailAddress, signInByCode, STRONG_PASSWORD } from '../../support/sign-in.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

async function listTablesContaining(texts) {
  const tables = await server.db.introspection.getTables();
  const tableNames = [];
  for (const { name } of tables.filter((table) => table.schema === 'public')) {
    const { rows } = await sql`
      select from ${sql.table(name)} as candidate where candidate::text ~ ${texts.join('|')}
    `.execute(server.db);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

describe('after a user with data everywhere deletes their account', () => {
  const displayName = 'Departing Person';
  let user, host, waitingUser, event, photoUrl, identifiers, tablesBeforeDeletion;

  beforeAll(async () => {
    user = await createUser(server, { displayName });
    [host, waitingUser] = await createUsers(server, 2);
    event = await createPublishedEvent(host, { capacity: 1 });
    await joinInOrder(event, [user, waitingUser]);
    photoUrl = await uploadPhoto(user);
    await user.api.updateMe({ body: { photoUrl } }, { idempotencyKey: 'photo' });
    const params = { id: event.threadId, messageId: randomUUID() };
    await user.api.sendMessage({ params, body: { text: 'See you there', photoUrl } });
    const activity = await createRecordedActivity(user, buildStraightFixes(3000));
    await createPost(user, { activityId: activity.id, hasMap: true, photoUrl });
    await createWeightEntry(user, 0, 80);
    await createDraftEvent(user, {
      title: `Draft by ${displayName}`,
      recurrence: { everyWeeks: 1, count: 3 },
    });
    await joinCommunity(await createCommunity(host), [user]);
    await createCommunity(user);
    await connectUsers(user, host);
    await blockUser(user, await createUser(server));
    await user.api.redeemOffer({ params: { id: (await createOffer(server)).id } });

    identifiers = [user.id, user.email, displayName, activity.id, photoUrl];
    tablesBeforeDeletion = await listTablesContaining(identifiers);
    await deleteAccount(server, user);
  });

  test('only expiring rate-limit counters still hold any identifier of theirs', async () => {
    expect(tablesBeforeDeletion.length).toBeGreaterThan(20);
    expect(await listTablesContaining(identifiers)).toEqual(['rate_limit_counters']);
  });

  test('their photo files are gone', async () => {
    expect(await listPhotoFiles(server, photoUrl)).toEqual([]);
  });

  test('their token is refused', async () => {
    await expect(user.api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('their messages keep the text, and lose the sender and the photo', async () => {
    const { items } = await host.api.listMessages({ params: { id: event.threadId } });

    expect(items).toMatchObject([{ text: 'See you there', senderId: null, photoUrl: null }]);
  });

  test('the first in line takes their spot', async () => {
    expect(await waitingUser.api.getRegistration({ params: { id: event.id } })).toMatchObject({
      status: 'going',
    });
  });
});

test.each([{}, { code: '000000' }, { password: 'not the password' }])(
  'deletion with the proof %j is refused',
  async (body) => {
    const user = await createUser(server);

    await expect(user.api.deleteMe({ body })).rejects.toHaveProperty('fields');
    expect(await user.api.getMe()).toMatchObject({ id: user.id });
  },
);

test('after deletion by password, the address signs up as a new account', async () => {
  const email = createEmailAddress();
  const user = await signInByCode(server, email, STRONG_PASSWORD);

  await user.api.deleteMe({ body: { password: STRONG_PASSWORD } });

  expect((await signInByCode(server, email)).id).not.toBe(user.id);
});

test('an upcoming event left with no host is cancelled with notice', async () => {
  const [host, attendee] = await createUsers(server, 2);
  const event = await createPublishedEvent(host);
  await joinInOrder(event, [attendee]);

  await deleteAccount(server, host);

  expect(await attendee.api.getEvent({ params: { id: event.id } })).toMatchObject({
    status: 'cancelled',
    host: null,
  });
  expect(await listNotificationsOfKind(attendee, 'event-cancelled')).toHaveLength(1);
});

test('a community and its events pass to the longest-serving host', async () => {
  const [owner, member, firstHost, secondHost] = await createUsers(server, 4);
  const community = await createCommunity(owner);
  await joinCommunity(community, [member, firstHost]);
  await server.advanceClock({ minutes: 1 });
  await joinCommunity(community, [secondHost]);
  await server.db
    .updateTable('memberships')
    .set({ role: 'host' })
    .where('userId', 'in', [firstHost.id, secondHost.id])
    .execute();
  const event = await createPublishedEvent(owner, { communityId: community.id });

  await deleteAccount(server, owner);

  expect(await member.api.getCommunity({ params: { id: community.id } })).toMatchObject({
    ownerId: firstHost.id,
  });
  expect(await member.api.getEvent({ params: { id: event.id } })).toMatchObject({
    status: 'published',
    hostId: firstHost.id,
  });
});

test('a community with no other host is closed with notice', async () => {
  const [owner, member] = await createUsers(server, 2);
  const community = await createCommunity(owner);
  await joinCommunity(community, [member]);

  await deleteAccount(server, owner);

  await expect(member.api.getCommunity({ params: { id: community.id } })).rejects.toMatchObject({
    code: 'not-found',
  });
  expect(await listNotificationsOfKind(member, 'community-closed')).toHaveLength(1);
});

test("a member's public moment outlives the community that it was posted in", async () => {
  const [owner, member] = await createUsers(server, 2);
  const community = await createCommunity(owner);
  await joinCommunity(community, [member]);
  const { id } = await createPost(member, { communityId: community.id });

  await deleteAccount(server, owner);

  expect(await member.api.getPost({ params: { id } })).toMatchObject({ id });
});

test("attendees keep their attendance at a deleted host's past event", async () => {
  const [host, attendee] = await createUsers(server, 2);
  const event = await createPublishedEvent(host);
  await joinInOrder(event, [attendee]);
  await server.db
    .updateTable('events')
    .set({ status: 'completed' })
    .where('id', '=', event.id)
    .execute();

  await deleteAccount(server, host);

  expect(await attendee.api.getEvent({ params: { id: event.id } })).toMatchObject({
    status: 'completed',
    registration: { status: 'going' },
  });
});

test('a request that is running when its account is deleted is refused as signed out', async () => {
  const user = await createUser(server);
  const deletion = await server.db.startTransaction().execute();
  await deletion.deleteFrom('users').where('id', '=', user.id).execute();

  const outcome = createPost(user).catch((error) => error);
  await expect.poll(() => countBlockedQueries(server)).toBe(1);
  await deletion.commit().execute();

  expect(await outcome).toMatchObject({ code: 'unauthenticated' });
});
