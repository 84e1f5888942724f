import { afterAll, expect, test } from 'vitest';
import {
  buildEventFields,
  createDraftEvent,
  createPublishedEvent,
  joinInOrder,
} from '../../support/events.ts';
import { listNotificationsOfKind } from '../../support/notifications.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const server = await startTestServer({ now: '2027-01-01T12:00Z' });
afterAll(server.close);
const host = await createUser(server);

const JULY_EVENING = { startAt: '2027-07-06T18:30', endAt: '2027-07-06T19:30' };
const BERLIN = { lat: 52.52, lon: 13.4, placeLabel: 'Berlin, Germany' };

async function createFullEvent() {
  const event = await createPublishedEvent(host, { ...JULY_EVENING, capacity: 1 });
  const [attendee, waitingUser] = await createUsers(server, 2);
  await joinInOrder(event, [attendee, waitingUser]);
  return { event, params: { id: event.id }, attendee, waitingUser };
}

async function listThreadTexts(event) {
  const rows = await server.db
    .selectFrom('messages')
    .select('text')
    .where('threadId', '=', event.threadId)
    .execute();
  return rows.map((row) => row.text);
}

test('saving creates a draft', async () => {
  expect(await createDraftEvent(host)).toMatchObject({ status: 'draft', isHost: true });
});

test('a local time is read in the time zone of the place', async () => {
  const event = await createDraftEvent(host, { ...JULY_EVENING, ...BERLIN });

  expect(event).toMatchObject({
    startAt: '2027-07-06T16:30:00.000Z',
    timeZone: 'Europe/Berlin',
    startOffsetMinutes: 120,
  });
});

test("the host's time zone overrides the place's, in any letter case", async () => {
  const event = await createDraftEvent(host, { ...JULY_EVENING, timeZone: 'america/new_york' });

  expect(event).toMatchObject({
    startAt: '2027-07-06T22:30:00.000Z',
    timeZone: 'America/New_York',
  });
});

test("a null time zone restores the place's", async () => {
  const { id } = await createDraftEvent(host, { timeZone: 'America/New_York' });

  const event = await host.api.updateEvent({ params: { id }, body: { timeZone: null } });

  expect(event.timeZone).toBe('Europe/London');
});

test('moving an event to another time zone keeps its wall-clock time', async () => {
  const { id } = await createDraftEvent(host, JULY_EVENING);

  const event = await host.api.updateEvent({ params: { id }, body: BERLIN });

  expect(event.startAt).toBe('2027-07-06T16:30:00.000Z');
});

test.each([
  ['title', { title: 'Go' }],
  ['title', { title: 'NUL \0 byte' }],
  ['title', { title: 'Lone \ud800 surrogate' }],
  ['capacity', { capacity: 501 }],
  ['lat', { lat: 91 }],
  ['timeZone', { timeZone: 'Mars/Olympus' }],
  ['endAt', { endAt: '2027-02-30T10:00' }],
  ['endAt', { ...JULY_EVENING, endAt: JULY_EVENING.startAt }],
  ['recurrence.count', { recurrence: { everyWeeks: 1, count: 27 } }],
])('an invalid %s is refused by name: %j', async (field, fields) => {
  await expect(createDraftEvent(host, fields)).rejects.toMatchObject({
    code: 'invalid-input',
    fields: { [field]: expect.any(String) },
  });
});

test('an event that starts in the past cannot be published', async () => {
  await expect(
    createPublishedEvent(host, { startAt: '2026-12-31T10:00:00Z' }),
  ).rejects.toMatchObject({
    fields: { startAt: 'Start time must be in the future' },
  });
});

test('a repeated create does not undo a later edit', async () => {
  const { id } = await createDraftEvent(host);
  await host.api.updateEvent({ params: { id }, body: { title: 'Renamed' } });

  const event = await host.api.createEvent({ params: { id }, body: buildEventFields() });

  expect(event.title).toBe('Renamed');
});

test("another user's id is refused", async () => {
  const { id } = await createDraftEvent(host);
  const otherUser = await createUser(server);

  await expect(
    otherUser.api.createEvent({ params: { id }, body: buildEventFields() }),
  ).rejects.toMatchObject({ code: 'id-taken' });
});

test('an edit changes only the given fields, and keeps the event published', async () => {
  const event = await createPublishedEvent(host, JULY_EVENING);

  const editedEvent = await host.api.updateEvent({
    params: { id: event.id },
    body: { title: 'Renamed' },
  });

  expect(editedEvent).toEqual({ ...event, title: 'Renamed' });
});

test.each(['updateEvent', 'publishEvent', 'cancelEvent', 'deleteDraftEvent'])(
  'an attendee cannot call %s',
  async (endpointName) => {
    const { params, attendee } = await createFullEvent();

    await expect(attendee.api[endpointName]({ params })).rejects.toMatchObject({
      code: 'forbidden',
    });
  },
);

test('a new time is announced in the chat, and to those going and waiting', async () => {
  const { event, params, attendee, waitingUser } = await createFullEvent();

  await host.api.updateEvent({ params, body: { startAt: '2027-07-06T18:00' } });

  const body = 'New time: Tue 6 Jul at 18:00 until 19:30.';
  expect(await listThreadTexts(event)).toEqual([body]);
  expect(await listNotificationsOfKind(attendee, 'event-changed')).toMatchObject([{ body }]);
  expect(await listNotificationsOfKind(waitingUser, 'event-changed')).toMatchObject([{ body }]);
});

test('a new description is not announced', async () => {
  const { params, attendee } = await createFullEvent();

  await host.api.updateEvent({ params, body: { description: 'Bring water.' } });

  expect(await listNotificationsOfKind(attendee, 'event-changed')).toEqual([]);
});

test('a cancellation is announced once, however often it is sent', async () => {
  const { event, params, attendee, waitingUser } = await createFullEvent();

  await host.api.cancelEvent({ params, body: {} });
  await host.api.cancelEvent({ params, body: {} });

  expect(await listThreadTexts(event)).toEqual(['This event was cancelled.']);
  expect(await listNotificationsOfKind(attendee, 'event-cancelled')).toHaveLength(1);
  expect(await listNotificationsOfKind(waitingUser, 'event-cancelled')).toHaveLength(1);
});

test('a draft can be deleted', async () => {
  const { id } = await createDraftEvent(host);

  await host.api.deleteDraftEvent({ params: { id } });

  await expect(host.api.getEvent({ params: { id } })).rejects.toMatchObject({ code: 'not-found' });
});

test('a published event cannot be deleted', async () => {
  const { params } = await createFullEvent();

  await expect(host.api.deleteDraftEvent({ params })).rejects.toMatchObject({ code: 'conflict' });
});
