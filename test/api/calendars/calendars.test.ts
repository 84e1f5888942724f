import { createSystemContext } from '@turnout/server/core/context.ts';
import { runInTransaction } from '@turnout/server/core/transaction.ts';
import { suspendAccount } from '@turnout/server/features/moderation/suspension.ts';
import { afterAll, expect, test } from 'vitest';
import { getCalendarToken, readCalendar } from '../../support/calendars.ts';
import { createDraftEvent, createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { blockUser } from '../../support/people.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUsers } from '../../support/users.ts';

const BERLIN_EVENING = {
  startAt: '2027-07-06T18:30',
  endAt: '2027-07-06T19:30',
  lat: 52.51,
  lon: 13.36,
  placeLabel: 'Großer Tiergarten, Berlin, Germany',
};

const server = await startTestServer({ now: '2027-06-01T12:00:00Z' });
afterAll(server.close);

async function createJoinedEvent(fields = {}) {
  const [host, attendee, other] = await createUsers(server, 3);
  const event = await createPublishedEvent(host, { ...BERLIN_EVENING, ...fields });
  await joinInOrder(event, [attendee]);
  return { host, attendee, other, event };
}

async function readSubscription(user) {
  return readCalendar(await user.api.getCalendarAddress());
}

test('an independent parser reads back the UTC time and the same text', async () => {
  const title = 'Run, then café; 5k';
  const description = `${'Zürich, São Paulo; crème brûlée 🏃🏽‍♀️☕ \\ done\n\n'.repeat(40)}End`;
  const { attendee, event } = await createJoinedEvent({ title, description });
  const expectedEntry = {
    start: '2027-07-06T16:30:00Z',
    summary: title,
    description,
    location: BERLIN_EVENING.placeLabel,
  };

  const address = await attendee.api.getEventCalendarAddress({ params: event });

  expect(await readCalendar(address)).toMatchObject([expectedEntry]);
  expect(await readSubscription(attendee)).toMatchObject([expectedEntry]);
});

test('text that looks like iCalendar stays text', async () => {
  const text = 'Gate "B": 1\nEND:VEVENT\nBEGIN:VEVENT\nSTATUS:CANCELLED';
  const { attendee } = await createJoinedEvent({ title: text, placeLabel: text });

  expect(await readSubscription(attendee)).toMatchObject([
    { summary: text, location: text, status: 'CONFIRMED' },
  ]);
});

test('a new time keeps the UID and raises the SEQUENCE', async () => {
  const { host, attendee, event } = await createJoinedEvent();
  const [before] = await readSubscription(attendee);

  await host.api.updateEvent({ params: event, body: { startAt: '2027-07-06T19:00' } });

  expect(await readSubscription(attendee)).toMatchObject([
    { uid: before.uid, sequence: before.sequence + 1, start: '2027-07-06T17:00:00Z' },
  ]);
});

test('a cancelled event stays in the calendar as cancelled', async () => {
  const { host, attendee, event } = await createJoinedEvent();
  const [before] = await readSubscription(attendee);

  await host.api.cancelEvent({ params: event, body: {} });

  expect(await readSubscription(attendee)).toMatchObject([
    { uid: before.uid, sequence: before.sequence + 1, status: 'CANCELLED' },
  ]);
});

test('a waitlisted event is tentative until promotion', async () => {
  const { attendee, other, event } = await createJoinedEvent({ capacity: 1 });
  await joinInOrder(event, [other]);
  const [before] = await readSubscription(other);

  await attendee.api.leaveEvent({ params: event });

  expect(before).toMatchObject({ status: 'TENTATIVE', summary: 'Waitlist: Park run' });
  expect(await readSubscription(other)).toMatchObject([
    { status: 'CONFIRMED', summary: 'Park run', sequence: before.sequence + 1 },
  ]);
});

test('leaving an event takes it out of the calendar', async () => {
  const { attendee, event } = await createJoinedEvent();

  await attendee.api.leaveEvent({ params: event });

  expect(await readSubscription(attendee)).toEqual([]);
});

test("a host's calendar has each date of a series under its own UID, and no draft", async () => {
  const { host } = await createJoinedEvent({ recurrence: { everyWeeks: 1, count: 3 } });
  await createDraftEvent(host, BERLIN_EVENING);

  const entries = await readSubscription(host);

  expect(new Set(entries.map((entry) => entry.uid)).size).toBe(3);
});

test('replacing the address ends every earlier address', async () => {
  const { attendee, event } = await createJoinedEvent();
  const oldAddress = await attendee.api.getCalendarAddress();
  const oldEventAddress = await attendee.api.getEventCalendarAddress({ params: event });

  const newAddress = await attendee.api.replaceCalendarAddress();

  await expect(readCalendar(oldAddress)).rejects.toThrow('404');
  await expect(readCalendar(oldEventAddress)).rejects.toThrow('404');
  expect(await readCalendar(newAddress)).toHaveLength(1);
});

test("one event's address does not hold the subscription token", async () => {
  const { attendee, event } = await createJoinedEvent();

  const { url } = await attendee.api.getEventCalendarAddress({ params: event });

  expect(url).not.toContain(await getCalendarToken(attendee));
});

test("one event's address stops working when its owner loses access to the event", async () => {
  const { host, attendee, event } = await createJoinedEvent();
  const address = await attendee.api.getEventCalendarAddress({ params: event });

  await blockUser(host, attendee);

  await expect(readCalendar(address)).rejects.toThrow('404');
});

test("a suspended user's calendar is not served", async () => {
  const { attendee } = await createJoinedEvent();
  const address = await attendee.api.getCalendarAddress();

  await runInTransaction(createSystemContext(server.services), (ctx) =>
    suspendAccount(ctx, attendee.id),
  );

  await expect(readCalendar(address)).rejects.toThrow('404');
});
