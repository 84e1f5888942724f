import { readFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import { randomLcg } from 'd3-random';
import { compact, countBy, range, sumBy, uniqBy } from 'es-toolkit';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { listAllMessages } from '../support/chat.ts';
import { createCommunity, joinCommunity } from '../support/communities.ts';
import { createPublishedEvent } from '../support/events.ts';
import { downloadPhoto } from '../support/photos.ts';
import { createEmailAddress, signInByCode } from '../support/sign-in.ts';
import { DEFAULT_PROFILE } from '../support/users.ts';
import { startCluster } from './cluster.ts';
import { causeDatabaseOutage, OTHER_FAULTS, SERVER_FAULTS } from './faults.ts';
import {
  assertCapacityRespected,
  assertContentStoredOnce,
  assertRegistrationsMatchIntent,
  waitForChatsToConverge,
} from './invariants.ts';
import { createMember } from './member.ts';
import { createNetwork } from './network.ts';

const SEED = Number(process.env.FAULT_SEED ?? 1);
/** Five rounds have each fault, and twenty have each pair of a server fault and another. */
const ROUND_COUNT = Number(process.env.FAULT_ROUNDS ?? 5);
const MEMBER_COUNT = 16;
const CHANGES_PER_MEMBER_AND_ROUND = Number(process.env.FAULT_CHANGES ?? 10);
/** Two in each process. */
const JOB_SLOT_COUNT = 4;

const cluster = await startCluster();
afterAll(cluster.close);
await cluster.queryRows(await readFile(new URL('audit.sql', import.meta.url), 'utf8'));
const network = createNetwork(cluster, createRandom('network'));
const members = await createMembers();
const rounds = range(ROUND_COUNT).map((index) => ({
  number: index + 1,
  faults: [SERVER_FAULTS[index % SERVER_FAULTS.length], OTHER_FAULTS[index % OTHER_FAULTS.length]],
}));

function createRandom(streamName) {
  return randomLcg(crc32(`${SEED} ${streamName}`));
}

async function signUpUser() {
  const user = await signInByCode(cluster, createEmailAddress());
  await user.api.updateMe({ body: DEFAULT_PROFILE });
  return user;
}

async function createMembers() {
  const host = await signUpUser();
  const communities = [await createCommunity(host), await createCommunity(host)];
  // About half of the members are registered at a time, so the second event keeps filling and emptying.
  const events = await Promise.all(
    [3, 7].map((capacity) => createPublishedEvent(host, { capacity })),
  );
  const eventIds = events.map(({ id }) => id);
  return Promise.all(
    range(MEMBER_COUNT).map(async (index) => {
      const random = createRandom(`member ${index}`);
      const community = communities[index % communities.length];
      const user = await signUpUser();
      await joinCommunity(community, [user]);
      const { threadId } = community;
      return createMember({ cluster, network, user, threadId, eventIds, random });
    }),
  );
}

function makeChanges(changeCount) {
  return Promise.all(
    members.map(async (member) => {
      for (let index = 0; index < changeCount; index += 1) await member.makeChange();
    }),
  );
}

async function runRound(faults) {
  // In a long run, a member posts more than the hourly limit allows.
  await cluster.queryRows('delete from rate_limit_counters');
  const leadingChangeCount = 3;
  await makeChanges(leadingChangeCount);
  await Promise.all([
    ...faults.map((fault) => fault.inject(cluster, network, members)),
    makeChanges(CHANGES_PER_MEMBER_AND_ROUND - leadingChangeCount),
  ]);
  // In reverse, because a server does not start while its photo directory is unwritable.
  for (const fault of faults.toReversed()) await fault.repair?.(cluster, network);
  await expect.poll(listEntriesAfterRetry).toEqual([]);
  await network.deliverDelayedRequests();
}

async function listEntriesAfterRetry() {
  for (const member of members) await member.retryFailedUploads();
  return members.flatMap(({ device }) => device.entries);
}

function queueDueWork(jobCount) {
  return cluster.queryRows(
    "select graphile_worker.add_job('run-due-work') from generate_series(1, $1::int)",
    [jobCount],
  );
}

async function countSessionsWaitingFor(waitEvent) {
  const rows = await cluster.queryRows(
    'select from pg_stat_activity where datname = current_database() and wait_event = $1',
    [waitEvent],
  );
  return rows.length;
}

async function countByEmail(table) {
  const rows = await cluster.queryRows(
    `select email from ${table} join users on users.id = user_id`,
  );
  return countBy(rows, (row) => row.email);
}

test.each(rounds)(
  'round $number: every change is applied once while $faults.0.name and $faults.1.name',
  async ({ faults }) => {
    await runRound(faults);

    await assertCapacityRespected(cluster);
    await assertRegistrationsMatchIntent(cluster, members);
    for (const member of members) await assertContentStoredOnce(cluster, member);
    await waitForChatsToConverge(cluster, members);
  },
);

test('no fault but the unwritable photo directory gave status 500', () => {
  expect(
    network.internalErrors.filter((request) => !request.startsWith('PUT /api/photos/')),
  ).toEqual([]);
});

test("scrolled to the top, each chat holds all the server's messages", async () => {
  for (const { device, threadId, getSync } of members) {
    const getLog = () => getSync().store.getState().log;
    while (getLog().hasOlder) await getSync().fetchOlderMessages();

    expect(getLog().messages).toEqual(await listAllMessages(device.session, threadId));
  }
});

test('each attached photo can be downloaded and decoded', async () => {
  expect.hasAssertions();
  for (const { device, intent } of members) {
    for (const photoUrl of listPhotoUrls(intent)) {
      const bytes = await downloadPhoto(device.session, photoUrl);

      expect(await sharp(bytes).stats()).toMatchObject({ isOpaque: true });
    }
  }
});

test('each promotion has one notification', async () => {
  const promotionCounts = await countByEmail('audit.promotions');

  expect(promotionCounts).not.toEqual({});
  expect(await countByEmail('notifications')).toEqual(promotionCounts);
});

test('both processes outlive a database outage in the middle of due work', async () => {
  const tableLock = cluster.queryRows('begin; lock table reports; select pg_sleep(60)');
  const lockRelease = Promise.allSettled([tableLock]);
  await expect.poll(() => countSessionsWaitingFor('PgSleep')).toBe(1);
  await queueDueWork(JOB_SLOT_COUNT);
  await expect.poll(() => countSessionsWaitingFor('relation')).toBe(JOB_SLOT_COUNT);

  await causeDatabaseOutage(cluster);
  await lockRelease;

  for (const { url } of cluster.processes) {
    expect(await fetch(`${url}/api/health`)).toMatchObject({ status: 200 });
  }
});

test("due work then delivers each promotion's e-mail", async () => {
  // A process that is killed while it sends can send again, with the same Message-ID.
  const countMailsByRecipient = () => {
    const mails = cluster.mailbox.messages.filter(({ headers }) => headers.has('auto-submitted'));
    const distinctMails = uniqBy(mails, ({ headers }) => headers.get('message-id'));
    return countBy(distinctMails, ({ recipients }) => recipients[0]);
  };

  await cluster.queryRows('update owed_emails set next_attempt_at = created_at');
  await queueDueWork(1);

  await expect.poll(countMailsByRecipient).toEqual(await countByEmail('audit.promotions'));
});

function listPhotoUrls({ messages, posts }) {
  return compact([...messages, ...posts].map(({ photoUrl }) => photoUrl));
}

afterAll(async () => {
  const [totals] = await cluster.queryRows(`select
    (select count(*) from audit.promotions)::int as "promotionCount",
    (select count(*) from messages)::int as "messageCount",
    (select count(*) from posts)::int as "postCount"`);
  console.info({
    changeCount: ROUND_COUNT * MEMBER_COUNT * CHANGES_PER_MEMBER_AND_ROUND,
    faultCount: sumBy(rounds, ({ faults }) => faults.length),
    photoCount: sumBy(members, ({ intent }) => listPhotoUrls(intent).length),
    ...totals,
  });
});
