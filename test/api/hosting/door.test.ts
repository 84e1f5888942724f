import { randomUUID } from 'node:crypto';
import { findCardToken } from '@turnout/domain/card/card.ts';
import { addMinutes } from 'date-fns/addMinutes';
import { afterAll, describe, expect, test } from 'vitest';
import { createClub, getRegistration, setNoShows, toUserInput } from '../../support/clubs.ts';
import { joinInOrder } from '../../support/events.ts';
import { createNumberedNames, seedRegistrants, setCheckIn } from '../../support/hosting.ts';
import { listNotificationsOfKind } from '../../support/notifications.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

/** A full event that starts in a minute. */
async function createFullEvent() {
  const { cohost, community, members, publishEvent } = await createClub(server, 3);
  const event = await publishEvent({
    capacity: 1,
    startAt: addMinutes(server.clock.getNow(), 1).toISOString(),
  });
  const [attendee, waitlisted, unregistered] = members;
  await joinInOrder(event, [attendee, waitlisted]);
  const addWalkIn = (body) => cohost.api.addWalkIn({ params: event, body });
  return { host: cohost, community, event, attendee, waitlisted, unregistered, addWalkIn };
}

async function getCardToken(user) {
  return findCardToken((await user.api.getMemberCard()).url);
}

async function exportLines(host, event) {
  return new TextDecoder()
    .decode(await host.api.exportRegister({ params: event }))
    .trim()
    .split('\r\n');
}

test('the register holds no card token', async () => {
  const { host, event, attendee } = await createFullEvent();
  const register = await host.api.listRegistrants({ params: event });
  expect(register.items[0].cardDigest).toMatch(/^[0-9a-f]{64}$/);
  expect(JSON.stringify(register)).not.toContain(await getCardToken(attendee));
});

describe('a walk-in', () => {
  test('adds one spot to a full event, however often it is sent', async () => {
    const { event, unregistered, addWalkIn } = await createFullEvent();
    const cardToken = await getCardToken(unregistered);
    await Promise.all([addWalkIn({ cardToken }), addWalkIn({ cardToken })]);
    expect(await unregistered.api.getEvent({ params: event })).toMatchObject({
      capacity: 2,
      waitlistCount: 1,
      registration: { status: 'going', checkedIn: true },
    });
  });

  test('who is removed leaves no extra spot for the waitlist', async () => {
    const { host, event, unregistered, addWalkIn } = await createFullEvent();
    await addWalkIn({ cardToken: await getCardToken(unregistered) });
    await host.api.removeRegistrant(toUserInput(event, unregistered));
    expect(await host.api.getEvent({ params: event })).toMatchObject({
      capacity: 1,
      waitlistCount: 1,
    });
  });

  test('does not raise the capacity of dates that are added later', async () => {
    const { owner, members, publishEvent } = await createClub(server, 2);
    const params = await publishEvent({ capacity: 1, recurrence: { everyWeeks: 1, count: 2 } });
    const lastDate = (await owner.api.listEventDates({ params })).items[1];
    await joinInOrder(lastDate, members);
    await owner.api.addWalkIn({ params: lastDate, body: { userId: members[1].id } });
    await owner.api.extendSeries({ params, body: { count: 1 } });
    const { items: dates } = await owner.api.listEventDates({ params });
    expect(dates.map((date) => date.capacity)).toEqual([1, 2, 1]);
  });

  test('is refused at the maximum capacity', async () => {
    const { host, event, unregistered, addWalkIn } = await createFullEvent();
    await host.api.updateEvent({ params: event, body: { capacity: 500 } });
    await seedRegistrants(server, event, createNumberedNames(498), 'going');
    await expect(addWalkIn({ cardToken: await getCardToken(unregistered) })).rejects.toThrow(
      'Add this person by name',
    );
  });

  test('without a card must be on the register', async () => {
    const { event, waitlisted, unregistered, addWalkIn } = await createFullEvent();
    await addWalkIn({ userId: waitlisted.id });
    expect(await getRegistration(waitlisted, event)).toMatchObject({ checkedIn: true });
    await expect(addWalkIn({ userId: unregistered.id })).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('with a replaced card is refused', async () => {
    const { unregistered, addWalkIn } = await createFullEvent();
    const cardToken = await getCardToken(unregistered);
    await unregistered.api.replaceMemberCard();
    await expect(addWalkIn({ cardToken })).rejects.toThrow("This card isn't valid");
  });

  test('who is banned is refused', async () => {
    const { host, community, unregistered, addWalkIn } = await createFullEvent();
    await host.api.banMember(toUserInput(community, unregistered));
    await expect(addWalkIn({ cardToken: await getCardToken(unregistered) })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('with no account counts as checked in until removed', async () => {
    const { host, event } = await createFullEvent();
    const params = { id: event.id, guestId: randomUUID() };
    await host.api.addGuest({ params, body: { name: 'Sam' } });
    expect((await host.api.listHostedEvents()).items).toMatchObject([{ checkedInCount: 1 }]);
    await host.api.removeGuest({ params });
    expect((await host.api.listHostedEvents()).items).toMatchObject([{ checkedInCount: 0 }]);
  });
});

describe('a no-show', () => {
  async function createNoShow() {
    const fixture = await createFullEvent();
    await server.advanceClock({ minutes: 2 });
    await setNoShows(fixture.host, fixture.event, [fixture.attendee]);
    return fixture;
  }

  test('cannot be marked before the start', async () => {
    const { host, event, attendee } = await createFullEvent();
    await expect(setNoShows(host, event, [attendee])).rejects.toMatchObject({ code: 'conflict' });
  });

  test('is shown to the member and the hosts, and to nobody else', async () => {
    const { host, event: params, attendee, waitlisted } = await createNoShow();
    expect(await getRegistration(attendee, params)).toMatchObject({ isNoShow: true });
    expect(await listNotificationsOfKind(attendee, 'event-no-show')).toHaveLength(1);
    expect((await host.api.listRegistrants({ params })).items[0].isNoShow).toBe(true);
    const otherResponses = [
      await waitlisted.api.getEvent({ params }),
      await waitlisted.api.listAttendees({ params }),
    ];
    expect(JSON.stringify(otherResponses)).not.toContain('"isNoShow":true');
  });

  test('yields to a check-in, whichever arrives first', async () => {
    const { host, event, attendee } = await createNoShow();
    await setCheckIn(host, event, attendee);
    await setNoShows(host, event, [attendee]);
    expect(await getRegistration(attendee, event)).toMatchObject({
      checkedIn: true,
      isNoShow: false,
    });
  });

  test('cannot be avoided by leaving after the start', async () => {
    const { event, attendee } = await createFullEvent();
    await server.advanceClock({ minutes: 2 });
    await expect(attendee.api.leaveEvent({ params: event })).rejects.toThrow('too late to leave');
  });

  test('cannot be avoided by leaving the community after the start', async () => {
    const { host, community, event, attendee } = await createFullEvent();
    await host.api.updateEvent({ params: event, body: { visibility: 'members' } });
    await server.advanceClock({ minutes: 2 });
    await attendee.api.leaveCommunity({ params: community });
    expect(await getRegistration(attendee, event)).toMatchObject({ status: 'going' });
  });

  test('cannot be erased by leaving', async () => {
    const { event, attendee } = await createNoShow();
    await expect(attendee.api.leaveEvent({ params: event })).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  test('at a members-only event cannot be erased by leaving the community', async () => {
    const { host, community, event, attendee } = await createNoShow();
    await host.api.updateEvent({ params: event, body: { visibility: 'members' } });
    await attendee.api.leaveCommunity({ params: community });
    expect(await getRegistration(attendee, event)).toMatchObject({ isNoShow: true });
  });
});

describe('the exported register', () => {
  test('has a row for each person', async () => {
    const { host, event, attendee } = await createFullEvent();
    await setCheckIn(host, event, attendee);
    await host.api.addGuest({
      params: { id: event.id, guestId: randomUUID() },
      body: { name: 'Zoë "Z", Jr' },
    });
    expect(await exportLines(host, event)).toEqual([
      '"Name","Status","Waitlist position","Checked in","Walk-in","No-show"',
      '"User 1","Going",,Yes,No,No',
      '"User 2","Waitlist",1,No,No,No',
      '"Zoë ""Z"", Jr","Guest",,Yes,Yes,No',
    ]);
  });

  test('turns no name into a formula', async () => {
    const { host, event } = await createFullEvent();
    const names = ['=1+1', '+1', '-1', '@SUM(A1)', '\t=1'];
    await seedRegistrants(server, event, names, 'invited');
    const nameCells = (await exportLines(host, event)).slice(3).map((line) => line.split(',')[0]);
    expect(nameCells).toEqual(names.map((name) => `"'${name}"`));
  });

  test('goes beyond the first page', async () => {
    const { host, event } = await createFullEvent();
    await seedRegistrants(server, event, createNumberedNames(1000), 'waitlist');
    expect(await exportLines(host, event)).toHaveLength(1003);
  });
});
