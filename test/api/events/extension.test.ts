import { afterAll, expect, test } from 'vitest';
import { createClub, setRole } from '../../support/clubs.ts';
import { createDraftEvent, createPublishedEvent } from '../../support/events.ts';
import { startIsolatedServer } from '../../support/isolated-server.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const NOW = '2027-03-01T12:00:00Z';

const server = await startTestServer({ now: NOW });
afterAll(server.close);
const [host, guest] = await createUsers(server, 2);

/** The clocks in Leeds change on 28 March. */
const TWO_SATURDAYS = {
  startAt: '2027-03-13T09:00',
  endAt: '2027-03-13T10:00',
  recurrence: { everyWeeks: 1, count: 2 },
};

function extendSeries(event, count) {
  return host.api.extendSeries({ params: event, body: { count } });
}

async function listDates(event, user = host) {
  return (await user.api.listEventDates({ params: event })).items;
}

test('new dates are published at the same local time, across a clock change', async () => {
  const event = await createPublishedEvent(host, TWO_SATURDAYS);

  await extendSeries(event, 2);

  expect((await listDates(event)).slice(2)).toMatchObject([
    { startAt: '2027-03-27T09:00:00.000Z', status: 'published' },
    { startAt: '2027-04-03T08:00:00.000Z', status: 'published' },
  ]);
});

test('a cancelled last date is not brought back', async () => {
  const event = await createPublishedEvent(host, TWO_SATURDAYS);
  await host.api.cancelEvent({ params: (await listDates(event))[1], body: {} });

  await extendSeries(event, 1);

  expect((await listDates(event)).at(-1).startAt).toBe('2027-03-27T09:00:00.000Z');
});

test.each([
  ['earlier', '2027-03-16'],
  ['later', '2027-03-25'],
])('a last date that was moved %s on its own does not move the new dates', async (_name, day) => {
  const event = await createPublishedEvent(host, TWO_SATURDAYS);
  const body = { startAt: `${day}T18:00`, endAt: `${day}T19:00`, scope: 'this' };
  await host.api.updateEvent({ params: (await listDates(event))[1], body });

  await extendSeries(event, 1);

  expect((await listDates(event)).at(-1).startAt).toBe('2027-03-27T09:00:00.000Z');
});

test.each([
  ['this', 'Park run'],
  ['later', 'Easter special'],
])('after an edit of the last date with scope %s, a new date is named %s', async (scope, title) => {
  const event = await createPublishedEvent(host, TWO_SATURDAYS);
  const body = { title: 'Easter special', scope };
  await host.api.updateEvent({ params: (await listDates(event))[1], body });

  await extendSeries(event, 1);

  expect((await listDates(event)).at(-1).title).toBe(title);
});

test('new dates take the weekday to which the series moved, not that of a cancelled date', async () => {
  const event = await createPublishedEvent(host, TWO_SATURDAYS);
  await host.api.cancelEvent({ params: (await listDates(event))[1], body: {} });
  const body = { startAt: '2027-03-14T09:00', endAt: '2027-03-14T10:00', scope: 'later' };
  await host.api.updateEvent({ params: event, body });

  await extendSeries(event, 1);

  expect((await listDates(event)).at(-1).startAt).toBe('2027-03-28T08:00:00.000Z');
});

test('new dates follow an exception that moved with its series', async () => {
  const event = await createPublishedEvent(host, TWO_SATURDAYS);
  const [, lastDate] = await listDates(event);
  await host.api.updateEvent({
    params: lastDate,
    body: { title: 'Easter special', scope: 'this' },
  });
  const body = { startAt: '2027-03-09T09:00', endAt: '2027-03-09T10:00', scope: 'later' };
  await host.api.updateEvent({ params: event, body });

  await extendSeries(event, 1);

  expect((await listDates(event)).at(-1).startAt).toBe('2027-03-23T09:00:00.000Z');
});

test('a new date keeps the invitations and none of the sign-ups', async () => {
  const event = await createPublishedEvent(host, { ...TWO_SATURDAYS, visibility: 'invite' });
  await guest.api.acceptInviteLink({ params: await host.api.createInviteLink({ params: event }) });
  await guest.api.joinEvent({ params: (await listDates(event))[1] });

  await extendSeries(event, 1);

  const statuses = (await listDates(event, guest)).map((date) => date.registration.status);
  expect(statuses).toEqual(['invited', 'going', 'invited']);
});

test('simultaneous extensions add different dates', async () => {
  const event = await createPublishedEvent(host, TWO_SATURDAYS);

  await Promise.all([extendSeries(event, 2), extendSeries(event, 2), extendSeries(event, 2)]);

  expect(new Set((await listDates(event)).map((date) => date.startAt)).size).toBe(8);
});

test('a series has at most 52 upcoming dates', async () => {
  const event = await createPublishedEvent(host, TWO_SATURDAYS);
  await extendSeries(event, 26);

  await expect(extendSeries(event, 25)).rejects.toThrow('at most 52 upcoming dates');
});

test('a draft series is not extended', async () => {
  const draft = await createDraftEvent(host, TWO_SATURDAYS);

  await expect(extendSeries(draft, 1)).rejects.toMatchObject({ code: 'conflict' });
});

test('a series that has run out resumes on its next weekday in the future', async () => {
  const server = await startIsolatedServer({ now: NOW });
  const host = await createUser(server);
  const event = await createPublishedEvent(host, TWO_SATURDAYS);
  await server.advanceClock({ days: 42 });

  await host.api.extendSeries({ params: event, body: { count: 1 } });

  expect((await listDates(event, host)).at(-1).startAt).toBe('2027-04-17T08:00:00.000Z');
});

test("the new dates of a former co-host's series belong to the host who adds them", async () => {
  const server = await startIsolatedServer({ now: NOW });
  const { owner, cohost, community, publishEvent } = await createClub(server);
  const event = await publishEvent(TWO_SATURDAYS, cohost);
  await server.advanceClock({ days: 42 });
  await setRole(owner, community, cohost, 'member');

  await owner.api.extendSeries({ params: event, body: { count: 1 } });

  expect((await listDates(event, owner)).at(-1).hostId).toBe(owner.id);
});
