import { afterAll, beforeEach, expect, test } from 'vitest';
import { buildGpx } from '../../../dev/support/track-files.ts';
import {
  createFinishedRun,
  createLinkedRun,
  linkActivity,
  recordClubRun,
} from '../../support/activity-links.ts';
import { setCheckIn } from '../../support/hosting.ts';
import { buildRun, importFile } from '../../support/imports.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

const ELSEWHERE = {
  waypoints: [
    [400, 0],
    [400, 2000],
  ],
};

let host, runner, event, params;
beforeEach(async () => {
  const run = await createFinishedRun(server, { userCount: 1 });
  ({ host, event, params } = run);
  [runner] = run.users;
});

async function listMatches(user, query = {}) {
  return (await user.api.listEventMatches({ query })).items;
}

async function getRegistrant() {
  return (await host.api.listRegistrants({ params })).items[0];
}

test("a recording at a joined event's place and time is offered a link", async () => {
  const { id: activityId } = await recordClubRun(runner, event);
  expect(await listMatches(runner, { activityId })).toMatchObject([
    { activityId, event: { id: event.id }, isLinked: false },
  ]);
});

test('an imported file can be linked as a recording is', async () => {
  const friend = await createUser(server);
  const job = await importFile(
    runner,
    await friend.api.exportActivity({ params: await recordClubRun(friend, event) }),
  );
  const [{ activityId }] = await listMatches(runner, { importId: job.id });
  await linkActivity(runner, { id: activityId }, event);
  expect(await getRegistrant()).toMatchObject({ isCheckInProposed: true });
});

test('an import is not offered the link of another recording', async () => {
  await recordClubRun(runner, event);
  const job = await importFile(runner, buildGpx(buildRun(1000).route));
  expect(await listMatches(runner, { importId: job.id })).toEqual([]);
});

test('a recording of only the way there matches', async () => {
  await recordClubRun(runner, event, {
    waypoints: [
      [-1500, 0],
      [0, 0],
    ],
    delayMinutes: -15,
  });
  expect(await listMatches(runner)).toHaveLength(1);
});

test.each([
  ['elsewhere', ELSEWHERE],
  ['earlier', { delayMinutes: -50 }],
  ['later', { delayMinutes: 58 }],
])('a recording made %s does not match', async (_name, options) => {
  await recordClubRun(runner, event, options);
  expect(await listMatches(runner)).toEqual([]);
});

test('someone who did not join is offered no link', async () => {
  const passerBy = await createUser(server);
  await recordClubRun(passerBy, event);
  expect(await listMatches(passerBy)).toEqual([]);
});

test("nobody else can list a runner's matches", async () => {
  const { id: activityId } = await createLinkedRun(runner, event);
  expect(await listMatches(host, { activityId, eventId: event.id })).toEqual([]);
});

test('a recording that does not match cannot be linked', async () => {
  await expect(createLinkedRun(runner, event, ELSEWHERE)).rejects.toMatchObject({
    code: 'conflict',
  });
});

test('a match proposes nothing until it is linked', async () => {
  await recordClubRun(runner, event);
  expect(await getRegistrant()).toMatchObject({ isCheckInProposed: false });
});

test('the proposal is all that a host learns from a link', async () => {
  const register = await host.api.listRegistrants({ params });
  await createLinkedRun(runner, event);
  expect(await host.api.listRegistrants({ params })).toEqual({
    ...register,
    items: [{ ...register.items[0], checkedIn: false, isCheckInProposed: true }],
  });
});

test.each(['unlinkActivity', 'deleteActivity'])(
  '%s withdraws the proposal',
  async (endpointName) => {
    const { id } = await createLinkedRun(runner, event);
    await runner.api[endpointName]({ params: { id } });
    expect(await getRegistrant()).toMatchObject({ isCheckInProposed: false });
  },
);

test('a confirmed check-in outlives the link', async () => {
  const { id } = await createLinkedRun(runner, event);
  await setCheckIn(host, event, runner);
  await runner.api.unlinkActivity({ params: { id } });
  expect(await getRegistrant()).toMatchObject({ checkedIn: true });
});

test('a repeated link does not propose a check-in that the host undid', async () => {
  const activity = await createLinkedRun(runner, event);
  await setCheckIn(host, event, runner, false);
  await linkActivity(runner, activity, event);
  expect(await getRegistrant()).toMatchObject({ isCheckInProposed: false });
});
