import { afterAll, expect, test } from 'vitest';
import { createManualActivity } from '../../support/activities.ts';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { createDraftEvent } from '../../support/events.ts';
import { createConnection, createHostedEvent, setCheckIn } from '../../support/hosting.ts';
import { addConnection } from '../../support/people.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

async function listEarnedCodes(user) {
  return (await user.api.getMyStats()).achievements.map(({ code }) => code).sort();
}

async function countAttendedEvents(user) {
  return (await user.api.getMyStats()).counters.eventsAttended;
}

function createActivities(user, count) {
  return Promise.all(Array.from({ length: count }, () => createManualActivity(user)));
}

/** An event that starts in a minute and lasts an hour. The first of its two attendees is checked in. */
async function createCheckedInEvent() {
  const startAt = new Date(server.clock.getNow().getTime() + 60_000).toISOString();
  const hostedEvent = await createHostedEvent(server, { userCount: 2, startAt });
  await setCheckIn(hostedEvent.host, hostedEvent.event, hostedEvent.users[0]);
  return hostedEvent;
}

test.each([
  [9, ['first-activity']],
  [10, ['activities-10', 'first-activity']],
  [50, ['activities-10', 'activities-50', 'first-activity']],
])('%d activities saved at once earn %j', async (count, expectedCodes) => {
  const user = await createUser(server);

  await createActivities(user, count);

  expect(await listEarnedCodes(user)).toEqual(expectedCodes);
});

test('an edit that brings the total to 100 km earns its milestone', async () => {
  const user = await createUser(server);
  const { id } = await createManualActivity(user, { distanceM: 99_999 });
  expect((await user.api.listMilestones()).items).toContainEqual(
    expect.objectContaining({ code: 'distance-100km', value: 99_999, earnedAt: null }),
  );

  await user.api.updateActivity({ params: { id }, body: { distanceM: 100_000 } });

  expect(await listEarnedCodes(user)).toContain('distance-100km');
});

test('the first hosted event is earned on publishing', async () => {
  const host = await createUser(server);
  const { id } = await createDraftEvent(host);
  expect(await listEarnedCodes(host)).toEqual([]);

  await host.api.publishEvent({ params: { id } });

  expect(await listEarnedCodes(host)).toEqual(['first-hosted-event']);
});

test('joining a fifth community earns its milestone', async () => {
  const user = await createUser(server);
  for (let index = 0; index < 4; index += 1) await createCommunity(user);

  await joinCommunity(await createCommunity(await createUser(server)), [user]);

  expect(await listEarnedCodes(user)).toEqual(['communities-5']);
});

test('an achievement outlives the activity that earned it', async () => {
  const user = await createUser(server);
  const { id } = await createManualActivity(user);

  await user.api.deleteActivity({ params: { id } });

  expect(await listEarnedCodes(user)).toEqual(['first-activity']);
});

test('only one of two devices claims a celebration', async () => {
  const user = await createUser(server);
  await createManualActivity(user);

  const claims = await Promise.all([user.api.claimCelebrations(), user.api.claimCelebrations()]);

  expect(claims.flatMap(({ codes }) => codes)).toEqual(['first-activity']);
});

test('the counters count activities, memberships and accepted connections', async () => {
  const user = await createUser(server);
  await createActivities(user, 2);
  await createCommunity(user);
  await createConnection(server, user);
  await addConnection(await createUser(server), user);

  expect((await user.api.getMyStats()).counters).toEqual({
    eventsAttended: 0,
    activitiesCompleted: 2,
    communitiesJoined: 1,
    connections: 1,
  });
});

test('an event counts as attended once it is both checked in and completed', async () => {
  const { users } = await createCheckedInEvent();
  expect(await countAttendedEvents(users[0])).toBe(0);

  await server.advanceClock({ hours: 3 });

  expect(await Promise.all(users.map(countAttendedEvents))).toEqual([1, 0]);
});

test('correcting check-ins after completion corrects the counters', async () => {
  const { host, event, users } = await createCheckedInEvent();
  await server.advanceClock({ hours: 3 });

  await setCheckIn(host, event, users[0], false);
  await setCheckIn(host, event, users[1], true);

  expect(await Promise.all(users.map(countAttendedEvents))).toEqual([0, 1]);
});
