import { addHours } from 'date-fns/addHours';
import { afterAll, expect, test } from 'vitest';
import { createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { listNotificationsOfKind } from '../../support/notifications.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
const host = await createUser(server);

function getInstantInHours(hourCount) {
  return addHours(server.clock.getNow(), hourCount).toISOString();
}

async function joinEventInHours(hourCount) {
  const user = await createUser(server);
  const event = await createPublishedEvent(host, {
    startAt: getInstantInHours(hourCount),
    capacity: 1,
  });
  await joinInOrder(event, [user]);
  return { user, event, params: { id: event.id } };
}

function listReceivedReminders(user) {
  return listNotificationsOfKind(user, 'event-reminder');
}

test('a reminder is stored once, two hours before the start', async () => {
  const { user, event } = await joinEventInHours(10);
  await server.advanceClock({ hours: 7, minutes: 58 });
  expect(await listReceivedReminders(user)).toEqual([]);

  await server.advanceClock({ minutes: 3 });
  await server.advanceClock({ minutes: 3 });

  expect(await listReceivedReminders(user)).toMatchObject([
    { title: 'Coming up: Park run', path: `/events/${event.id}` },
  ]);
});

test('the stored reminder has the id and text that were listed for the phone', async () => {
  const { user, event } = await joinEventInHours(10);
  const [{ remindAt, ...content }] = (await user.api.listReminders()).items;

  await server.advanceClock({ hours: 9 });

  expect(remindAt).toBe(addHours(event.startAt, -2).toISOString());
  expect(await listReceivedReminders(user)).toMatchObject([content]);
});

test('someone who joins an hour before the start is reminded halfway to it', async () => {
  const { user } = await joinEventInHours(1);
  await server.advanceClock({ minutes: 28 });
  expect(await listReceivedReminders(user)).toEqual([]);

  await server.advanceClock({ minutes: 3 });

  expect(await listReceivedReminders(user)).toHaveLength(1);
});

test('a rescheduled event is reminded of before its new time only', async () => {
  const { user, params } = await joinEventInHours(10);
  await host.api.updateEvent({
    params,
    body: { startAt: getInstantInHours(20), endAt: getInstantInHours(21) },
  });
  await server.advanceClock({ hours: 9 });
  expect(await listReceivedReminders(user)).toEqual([]);

  await server.advanceClock({ hours: 10 });

  expect(await listReceivedReminders(user)).toHaveLength(1);
});

test('an event that is postponed after its reminder is reminded of again', async () => {
  const { user, params } = await joinEventInHours(10);
  await server.advanceClock({ hours: 9 });
  await host.api.updateEvent({
    params,
    body: { startAt: getInstantInHours(20), endAt: getInstantInHours(21) },
  });

  await server.advanceClock({ hours: 19 });

  expect(await listReceivedReminders(user)).toHaveLength(2);
});

test.each([
  ['leaving', ({ user, params }) => user.api.leaveEvent({ params })],
  ['a cancellation', ({ params }) => host.api.cancelEvent({ params, body: {} })],
])('there is no reminder after %s', async (_name, applyChange) => {
  const joined = await joinEventInHours(10);
  await applyChange(joined);
  expect((await joined.user.api.listReminders()).items).toEqual([]);

  await server.advanceClock({ hours: 9 });

  expect(await listReceivedReminders(joined.user)).toEqual([]);
});

test('someone on the waitlist is not reminded', async () => {
  const { event } = await joinEventInHours(10);
  const waitingUser = await createUser(server);
  await joinInOrder(event, [waitingUser]);

  await server.advanceClock({ hours: 9 });

  expect(await listReceivedReminders(waitingUser)).toEqual([]);
});
