import { afterAll, expect, test } from 'vitest';
import { createDraftEvent, createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { listNotificationsOfKind } from '../../support/notifications.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
const host = await createUser(server);

async function createJoinedEvent({ capacity, userCount }) {
  const event = await createPublishedEvent(host, { capacity });
  const users = await createUsers(server, userCount);
  await joinInOrder(event, users);
  return { params: { id: event.id }, users };
}

/** Each user's waitlist position, or their status when they are not waiting. */
async function getStandings(params, users) {
  const states = await Promise.all(users.map((user) => user.api.getRegistration({ params })));
  return states.map((state) => state.waitlistPosition ?? state.status);
}

async function countPromotions(users) {
  const lists = await Promise.all(
    users.map((user) => listNotificationsOfKind(user, 'waitlist-promoted')),
  );
  return lists.map((notifications) => notifications.length);
}

test('users go until the event is full, then wait in order of arrival', async () => {
  const { params, users } = await createJoinedEvent({ capacity: 2, userCount: 4 });

  expect(await getStandings(params, users)).toEqual(['going', 'going', 1, 2]);
});

test('when an attendee leaves, the first in line goes and is notified', async () => {
  const { params, users } = await createJoinedEvent({ capacity: 1, userCount: 3 });

  await users[0].api.leaveEvent({ params });

  expect(await getStandings(params, users)).toEqual(['left', 'going', 1]);
  expect(await countPromotions(users)).toEqual([0, 1, 0]);
});

test('when a waiting user leaves, nobody is promoted', async () => {
  const { params, users } = await createJoinedEvent({ capacity: 1, userCount: 3 });

  await users[1].api.leaveEvent({ params });

  expect(await getStandings(params, users)).toEqual(['going', 'left', 1]);
  expect(await countPromotions(users)).toEqual([0, 0, 0]);
});

test('raising the capacity promotes as many as fit, and notifies each once', async () => {
  const { params, users } = await createJoinedEvent({ capacity: 2, userCount: 5 });

  await host.api.updateEvent({ params, body: { capacity: 4 } });

  expect(await getStandings(params, users)).toEqual(['going', 'going', 'going', 'going', 1]);
  expect(await countPromotions(users)).toEqual([0, 0, 1, 1, 0]);
});

test('rejoining goes to the back of the waitlist', async () => {
  const { params, users } = await createJoinedEvent({ capacity: 1, userCount: 3 });

  await users[1].api.leaveEvent({ params });
  await users[1].api.joinEvent({ params });

  expect(await getStandings(params, users)).toEqual(['going', 2, 1]);
});

test('joining again keeps the waitlist position', async () => {
  const { params, users } = await createJoinedEvent({ capacity: 1, userCount: 3 });

  await users[1].api.joinEvent({ params });

  expect(await getStandings(params, users)).toEqual(['going', 1, 2]);
});

test('a replayed join does not undo a later leave', async () => {
  const { params } = await createJoinedEvent({ capacity: 1, userCount: 0 });
  const user = await createUser(server);
  await user.api.joinEvent({ params }, { idempotencyKey: 'join-1' });
  await user.api.leaveEvent({ params });

  const replayResponse = await user.api.joinEvent({ params }, { idempotencyKey: 'join-1' });

  expect(replayResponse).toMatchObject({ status: 'left', goingCount: 0 });
});

test('capacity cannot fall below the number going', async () => {
  const { params } = await createJoinedEvent({ capacity: 2, userCount: 2 });

  await expect(host.api.updateEvent({ params, body: { capacity: 1 } })).rejects.toMatchObject({
    message: 'Capacity below current sign-ups',
  });
});

test('the host takes no spot', async () => {
  const event = await createPublishedEvent(host);

  expect(event).toMatchObject({ goingCount: 0, registration: { status: 'none' } });
});

test('a cancelled event cannot be joined', async () => {
  const { params } = await createJoinedEvent({ capacity: 1, userCount: 0 });
  await host.api.cancelEvent({ params, body: {} });

  await expect(host.api.joinEvent({ params })).rejects.toMatchObject({ code: 'event-closed' });
});

test('leaving a cancelled event promotes nobody', async () => {
  const { params, users } = await createJoinedEvent({ capacity: 1, userCount: 2 });
  await host.api.cancelEvent({ params, body: {} });

  await users[0].api.leaveEvent({ params });

  expect(await countPromotions(users)).toEqual([0, 0]);
});

test('a draft cannot be joined, even by its host', async () => {
  const { id } = await createDraftEvent(host);

  await expect(host.api.joinEvent({ params: { id } })).rejects.toMatchObject({
    code: 'event-closed',
  });
});
