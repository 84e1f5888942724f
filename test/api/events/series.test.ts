import { afterAll, expect, test } from 'vitest';
import { createDraftEvent, createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { listNotificationsOfKind } from '../../support/notifications.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const server = await startTestServer({ now: '2027-03-01T12:00Z' });
afterAll(server.close);
const host = await createUser(server);

const THREE_TUESDAYS = {
  startAt: '2027-03-23T18:30',
  endAt: '2027-03-23T19:30',
  recurrence: { everyWeeks: 1, count: 3 },
};

async function listDates({ id }) {
  const { items } = await host.api.listEventDates({ params: { id } });
  return items;
}

async function listFieldOfDates(event, field) {
  return (await listDates(event)).map((date) => date[field]);
}

async function createPublishedSeries() {
  return listDates(await createPublishedEvent(host, THREE_TUESDAYS));
}

test('a series repeats the wall-clock time across a clock change', async () => {
  const [first] = await createPublishedSeries();

  expect(await listFieldOfDates(first, 'startAt')).toEqual([
    '2027-03-23T18:30:00.000Z',
    '2027-03-30T17:30:00.000Z',
    '2027-04-06T17:30:00.000Z',
  ]);
});

test('publishing covers every date', async () => {
  const [first] = await createPublishedSeries();

  expect(await listFieldOfDates(first, 'status')).toEqual(['published', 'published', 'published']);
});

test('each date has its own chat', async () => {
  const [first] = await createPublishedSeries();

  expect(new Set(await listFieldOfDates(first, 'threadId')).size).toBe(3);
});

test('an edit applies to one date by default', async () => {
  const [, second] = await createPublishedSeries();

  await host.api.updateEvent({ params: { id: second.id }, body: { capacity: 5 } });

  expect(await listFieldOfDates(second, 'capacity')).toEqual([10, 5, 10]);
});

test('rescheduling this and later dates moves each within its own week', async () => {
  const [, second] = await createPublishedSeries();

  await host.api.updateEvent({
    params: { id: second.id },
    body: { startAt: '2027-03-31T07:00', endAt: '2027-03-31T08:00', scope: 'later' },
  });

  expect(await listFieldOfDates(second, 'startAt')).toEqual([
    '2027-03-23T18:30:00.000Z',
    '2027-03-31T06:00:00.000Z',
    '2027-04-07T06:00:00.000Z',
  ]);
});

test('when one date is invalid, it is named and no date is saved', async () => {
  const [first, , third] = await createPublishedSeries();
  await joinInOrder(third, await createUsers(server, 2));

  await expect(
    host.api.updateEvent({ params: { id: first.id }, body: { capacity: 1, scope: 'later' } }),
  ).rejects.toThrow('Capacity below current sign-ups (Tue 6 Apr at 18:30)');
  expect(await listFieldOfDates(first, 'capacity')).toEqual([10, 10, 10]);
});

test('cancelling this and later dates keeps the earlier ones', async () => {
  const [, second] = await createPublishedSeries();

  await host.api.cancelEvent({ params: { id: second.id }, body: { scope: 'later' } });

  expect(await listFieldOfDates(second, 'status')).toEqual(['published', 'cancelled', 'cancelled']);
});

test("a draft's recurrence can be replaced", async () => {
  const draft = await createDraftEvent(host, THREE_TUESDAYS);

  await host.api.updateEvent({
    params: { id: draft.id },
    body: { recurrence: { everyWeeks: 2, count: 2 } },
  });

  expect(await listFieldOfDates(draft, 'startAt')).toEqual([
    '2027-03-23T18:30:00.000Z',
    '2027-04-06T17:30:00.000Z',
  ]);
});

test("a published series' recurrence cannot be replaced", async () => {
  const [first] = await createPublishedSeries();

  await expect(
    host.api.updateEvent({ params: { id: first.id }, body: { recurrence: null } }),
  ).rejects.toMatchObject({ code: 'conflict' });
});

async function createRegistrant(dates) {
  const user = await createUser(server);
  for (const date of dates) await joinInOrder(date, [user]);
  return user;
}

test('cancelling several dates notifies a registrant once', async () => {
  const dates = await createPublishedSeries();
  const user = await createRegistrant(dates);

  await host.api.cancelEvent({ params: { id: dates[0].id }, body: { scope: 'later' } });

  expect(await listNotificationsOfKind(user, 'event-cancelled')).toMatchObject([
    {
      body: "It won't take place on Tue 23 Mar at 18:30. This also affects 2 later dates you signed up for.",
    },
  ]);
});

test('moving several dates notifies a registrant once, about the first that they joined', async () => {
  const [first, second, third] = await createPublishedSeries();
  const user = await createRegistrant([second, third]);

  await host.api.updateEvent({
    params: { id: first.id },
    body: { placeLabel: 'The boathouse', scope: 'later' },
  });

  expect(await listNotificationsOfKind(user, 'event-changed')).toMatchObject([
    {
      body: 'New place: The boathouse. This also affects 1 later date you signed up for.',
      path: `/events/${second.id}`,
    },
  ]);
});

test('raising the capacity of several dates notifies a promoted user once', async () => {
  const dates = await listDates(
    await createPublishedEvent(host, { ...THREE_TUESDAYS, capacity: 1 }),
  );
  await createRegistrant(dates);
  const waitingUser = await createRegistrant(dates);

  await host.api.updateEvent({
    params: { id: dates[0].id },
    body: { capacity: 2, scope: 'later' },
  });

  expect(await listNotificationsOfKind(waitingUser, 'waitlist-promoted')).toMatchObject([
    {
      body: "A spot opened up, so you're going on Tue 23 Mar at 18:30. This also affects 2 later dates you signed up for.",
    },
  ]);
});
