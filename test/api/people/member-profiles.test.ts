import { createSystemContext } from '@turnout/server/core/context.ts';
import { runInTransaction } from '@turnout/server/core/transaction.ts';
import { suspendAccount } from '@turnout/server/features/moderation/suspension.ts';
import { noop } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { countBlockedQueries } from '../../support/database-locks.ts';
import { deleteAccount } from '../../support/deletion.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

/** Outside the reader's region, so that only a membership makes the user a candidate. */
const LONDON = { homeLat: 51.51, homeLon: -0.13 };

const server = await startTestServer();
afterAll(server.close);
const reader = await createUser(server);
const community = await createCommunity(reader);

async function createMember(profile = {}) {
  const member = await createUser(server, { ...LONDON, ...profile });
  await joinCommunity(community, [member]);
  return member;
}

async function listSuggestedIds(query = {}) {
  const { items } = await reader.api.listPeople({ query });
  return items.map(({ id }) => id);
}

/** Commits `runStatement` only once the request that saves `changes` is waiting for it. */
async function updateDuringTransaction(user, changes, runStatement) {
  const transaction = await server.db.startTransaction().execute();
  await runStatement(transaction);
  const update = user.api.updateMe({ body: changes });
  try {
    await expect.poll(() => countBlockedQueries(server)).toBe(1);
  } finally {
    await transaction.commit().execute();
  }
  await update;
}

test("a member's change of profile applies at once", async () => {
  const member = await createMember();

  await member.api.updateMe({ body: { displayName: 'Renamed' } });

  expect(await listSuggestedIds({ q: 'Renamed' })).toEqual([member.id]);
});

test('a member who leaves is no longer suggested', async () => {
  const member = await createMember();

  await member.api.leaveCommunity({ params: { id: community.id } });

  expect(await listSuggestedIds()).not.toContain(member.id);
});

test('a suspended member is no longer suggested', async () => {
  const member = await createMember();

  await runInTransaction(createSystemContext(server.services), (ctx) =>
    suspendAccount(ctx, member.id),
  );

  expect(await listSuggestedIds()).not.toContain(member.id);
});

test('deleting an account deletes the copies of its profile', async () => {
  const member = await createMember();

  await deleteAccount(server, member);

  const copies = server.db.selectFrom('memberProfiles').selectAll().where('userId', '=', member.id);
  expect(await copies.execute()).toEqual([]);
});

test('a change of profile during a join applies to the new membership', async () => {
  const user = await createUser(server, LONDON);
  const membership = {
    communityId: community.id,
    userId: user.id,
    role: 'member',
    joinedAt: new Date(),
  };

  await updateDuringTransaction(user, { displayName: 'Joining' }, (db) =>
    db.insertInto('memberships').values(membership).execute(),
  );

  expect(await listSuggestedIds({ q: 'Joining' })).toEqual([user.id]);
});

test('becoming discoverable during a departure adds no suggestion', async () => {
  const member = await createMember({ isDiscoverable: false });

  await updateDuringTransaction(member, { isDiscoverable: true }, (db) =>
    db.deleteFrom('memberships').where('userId', '=', member.id).execute(),
  );

  expect(await listSuggestedIds()).not.toContain(member.id);
});

test('a change of interests during a suspension leaves the user out of People', async () => {
  const member = await createMember();
  const interests = [{ activity: 'run', skill: 'advanced' }];

  await updateDuringTransaction(member, { interests }, (db) =>
    suspendAccount(
      { ...createSystemContext(server.services), db, runAfterCommit: noop },
      member.id,
    ),
  );

  expect(await listSuggestedIds()).not.toContain(member.id);
});

test("a join does not wait for the user's removal from another community", async () => {
  const member = await createMember();
  const otherCommunity = await createCommunity(reader);
  const removal = await server.db.startTransaction().execute();
  onTestFinished(() => removal.rollback().execute());
  await removal.deleteFrom('memberships').where('userId', '=', member.id).execute();

  await expect(joinCommunity(otherCommunity, [member])).resolves.toBeUndefined();
});
