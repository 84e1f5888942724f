import { DRAW_REASONS } from '@turnout/domain/events/draw.ts';
import { addHours } from 'date-fns/addHours';
import { milliseconds } from 'date-fns/milliseconds';
import { subDays } from 'date-fns/subDays';
import { afterAll, describe, expect, test } from 'vitest';
import { startServerProcess } from '../../../dev/support/server-process.ts';
import { createTestApiClient } from '../../support/api-client.ts';
import { createClub, getRegistration, setNoShows, toUserInput } from '../../support/clubs.ts';
import { joinInOrder } from '../../support/events.ts';
import { listNotificationsOfKind } from '../../support/notifications.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
// Its clock is the system's, and does not move with that of `server`.
const secondProcess = await startServerProcess(server.environment);
afterAll(async () => {
  await secondProcess.stop();
  await server.close();
});

/** A weekly series with one spot. The first date's window has just opened, and lasts 12 hours. */
async function createSeries(memberCount, fields = {}) {
  const club = await createClub(server, memberCount);
  const event = await club.publishEvent({
    startAt: addHours(server.clock.getNow(), 72).toISOString(),
    capacity: 1,
    signUpLeadHours: 72,
    drawWindowHours: 12,
    recurrence: { everyWeeks: 1, count: 3 },
    ...fields,
  });
  const { items: dates } = await club.owner.api.listEventDates({ params: event });
  return { ...club, event, dates };
}

/** Moves the clock to the window of `date`, and returns `users` in the order of its draw. */
async function runDraw(date, users) {
  server.clock.advanceBy(addHours(date.startAt, -71) - server.clock.getNow());
  await joinInOrder(date, users);
  await server.advanceClock({ hours: 12 });
  const results = await Promise.all(
    users.map(async (user) => ({ ...user, ...(await getRegistration(user, date)) })),
  );
  return results.toSorted((a, b) => a.waitlistPosition - b.waitlistPosition);
}

function joinOnSecondProcess({ token }, params) {
  return createTestApiClient(secondProcess, token).joinEvent({ params });
}

describe('over two processes', () => {
  test('a draw is settled once, ahead of later joins, whichever gets there first', async () => {
    server.clock.advanceBy(addHours(new Date(), -13) - server.clock.getNow());
    const { event, members } = await createSeries(16, { capacity: 4 });
    const [entrants, latecomers] = [members.slice(0, 10), members.slice(10)];
    // One statement, because the second process's due work can run at any moment.
    const entries = entrants.map(({ id }) => ({
      eventId: event.id,
      userId: id,
      status: 'entered',
      createdAt: server.clock.getNow(),
    }));
    await server.db.insertInto('registrations').values(entries).execute();

    const [, ...lateStates] = await Promise.all([
      server.advanceClock({ hours: 13 }),
      ...latecomers.flatMap((user) => [
        user.api.joinEvent({ params: event }),
        joinOnSecondProcess(user, event),
      ]),
    ]);

    const inboxes = await Promise.all(
      entrants.map((user) => listNotificationsOfKind(user, 'event-drawn')),
    );
    expect(inboxes.map((inbox) => inbox.length)).toEqual(entrants.map(() => 1));
    expect(Math.min(...lateStates.map((state) => state.waitlistPosition))).toBe(7);
    expect(await getRegistration(members[0], event)).toMatchObject({
      goingCount: 4,
      waitlistCount: 12,
    });
  });

  test('a process whose clock is behind does not reopen a settled draw', async () => {
    server.clock.advanceBy(addHours(new Date(), -1) - server.clock.getNow());
    const { event, members } = await createSeries(2);
    await runDraw(event, [members[0]]);
    expect(await joinOnSecondProcess(members[1], event)).toMatchObject({ waitlistPosition: 1 });
  });
});

test('each date refuses a join until its own sign-up opens', async () => {
  const {
    dates,
    members: [member],
  } = await createSeries(1, { drawWindowHours: null });
  expect(await member.api.joinEvent({ params: dates[0] })).toMatchObject({ status: 'going' });
  await expect(member.api.joinEvent({ params: dates[1] })).rejects.toThrow('Sign-up opens on');
});

test('asking in the window takes no spot', async () => {
  const { event, members } = await createSeries(1);
  expect(await members[0].api.joinEvent({ params: event })).toMatchObject({
    status: 'entered',
    goingCount: 0,
  });
});

test('a join after the window settles the draw without due work', async () => {
  const { event, members } = await createSeries(3);
  await joinInOrder(event, members.slice(1));
  server.clock.advanceBy(milliseconds({ hours: 12 }));
  expect(await members[0].api.joinEvent({ params: event })).toMatchObject({ waitlistPosition: 2 });
});

test('the order of asking does not decide the result', async () => {
  const { event, members } = await createSeries(14);
  const results = await runDraw(event, members);
  expect(results.map(({ id }) => id)).not.toEqual(members.map(({ id }) => id));
});

test('each person is told the result and why', async () => {
  const { dates, members } = await createSeries(2);
  const [winner, loser] = await runDraw(dates[0], members);
  await runDraw(dates[1], members);
  expect((await listNotificationsOfKind(loser, 'event-drawn'))[0]).toMatchObject({
    title: "You're in: Park run",
    body: expect.stringContaining(DRAW_REASONS['missed-out']),
  });
  expect((await listNotificationsOfKind(winner, 'event-drawn'))[0]).toMatchObject({
    title: 'On the waitlist: Park run',
    body: expect.stringContaining(DRAW_REASONS.regular),
  });
});

describe('nobody has missed out who', () => {
  test.each([
    [
      'withdrew and rejoined',
      async ({ loser, params }) => {
        await loser.api.leaveEvent({ params });
        await loser.api.joinEvent({ params });
      },
    ],
    ['was promoted', ({ winner, params }) => winner.api.leaveEvent({ params })],
    [
      'lost the draw for a date that was cancelled',
      ({ owner, params }) => owner.api.cancelEvent({ params, body: {} }),
    ],
  ])('%s', async (_name, applyChange) => {
    const { owner, dates, members } = await createSeries(2);
    const [winner, loser] = await runDraw(dates[0], members);
    await applyChange({ owner, winner, loser, params: dates[0] });
    expect(await runDraw(dates[1], [loser])).toMatchObject([{ drawPriority: 'regular' }]);
  });

  test('asked after the window', async () => {
    const {
      dates,
      members: [entrant, latecomer],
    } = await createSeries(2);
    await runDraw(dates[0], [entrant]);
    await joinInOrder(dates[0], [latecomer]);
    expect(await runDraw(dates[1], [latecomer])).toMatchObject([{ drawPriority: 'regular' }]);
  });
});

test.each([
  { ageDays: 89, isSameCommunity: true, drawPriority: 'no-show' },
  { ageDays: 90, isSameCommunity: true, drawPriority: 'regular' },
  { ageDays: 1, isSameCommunity: false, drawPriority: 'regular' },
])(
  'a no-show $ageDays days before the window (same community: $isSameCommunity) gives $drawPriority',
  async ({ ageDays, isSameCommunity, drawPriority }) => {
    const series = await createSeries(1);
    const club = isSameCommunity ? series : await createClub(server, 0);
    const pastEvent = await club.publishEvent({ startAt: series.event.startAt });
    await joinInOrder(pastEvent, series.members);
    const startAt = subDays(server.clock.getNow(), ageDays);
    await server.db.updateTable('events').set({ startAt }).where('id', '=', pastEvent.id).execute();
    await setNoShows(club.owner, pastEvent, series.members);
    expect(await runDraw(series.event, series.members)).toMatchObject([{ drawPriority }]);
  },
);

test('removing the window draws those who have entered', async () => {
  const { owner, event, members } = await createSeries(2);
  await joinInOrder(event, members);
  expect(
    await owner.api.updateEvent({ params: event, body: { drawWindowHours: null } }),
  ).toMatchObject({ enteredCount: 0, goingCount: 1, waitlistCount: 1 });
});

test('readmitting someone during the window does not bypass the draw', async () => {
  const { owner, event, members } = await createSeries(1);
  await joinInOrder(event, members);
  await owner.api.removeRegistrant(toUserInput(event, members[0]));
  expect(await owner.api.readmitRegistrant(toUserInput(event, members[0]))).toMatchObject({
    status: 'entered',
  });
});

test.each([12, null])(
  'a 12-hour window is refused when signUpLeadHours is %s',
  async (signUpLeadHours) => {
    await expect(createSeries(0, { signUpLeadHours })).rejects.toMatchObject({
      fields: { drawWindowHours: expect.any(String) },
    });
  },
);
