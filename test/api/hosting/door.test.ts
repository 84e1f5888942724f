import { randomUUID } from 'node:crypto';
import { findCardToken } from '@turnout/domain/card/card.ts';
import { afterAll, describe, expect, test } from 'vitest';
import { createClub, getRegistration, toUserInput } from '../../support/clubs.ts';
import { joinInOrder } from '../../support/events.ts';
import { createNumberedNames, seedRegistrants } from '../../support/hosting.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createFullEvent } from './full-event.ts';

const server = await startTestServer();
afterAll(server.close);

async function getCardToken(user) {
  return findCardToken((await user.api.getMemberCard()).url);
}

test('the register holds no card token', async () => {
  const { host, event, attendee } = await createFullEvent(server);
  const register = await host.api.listRegistrants({ params: event });
  expect(register.items[0].cardDigest).toMatch(/^[0-9a-f]{64}$/);
  expect(JSON.stringify(register)).not.toContain(await getCardToken(attendee));
});

describe('a walk-in', () => {
  test('adds one spot to a full event, however often it is sent', async () => {
    const { event, unregistered, addWalkIn } = await createFullEvent(server);
    const cardToken = await getCardToken(unregistered);
    await Promise.all([addWalkIn({ cardToken }), addWalkIn({ cardToken })]);
    expect(await unregistered.api.getEvent({ params: event })).toMatchObject({
      capacity: 2,
      waitlistCount: 1,
      registration: { status: 'going', checkedIn: true },
    });
  });

  test('who is removed leaves no extra spot for the waitlist', async () => {
    const { host, event, unregistered, addWalkIn } = await createFullEvent(server);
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
    const { host, event, unregistered, addWalkIn } = await createFullEvent(server);
    await host.api.updateEvent({ params: event, body: { capacity: 500 } });
    await seedRegistrants(server, event, createNumberedNames(498), 'going');
    await expect(addWalkIn({ cardToken: await getCardToken(unregistered) })).rejects.toThrow(
      'Add this person by name',
    );
  });

  test('without a card must be on the register', async () => {
    const { event, waitlisted, unregistered, addWalkIn } = await createFullEvent(server);
    await addWalkIn({ userId: waitlisted.id });
    expect(await getRegistration(waitlisted, event)).toMatchObject({ checkedIn: true });
    await expect(addWalkIn({ userId: unregistered.id })).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('with a replaced card is refused', async () => {
    const { unregistered, addWalkIn } = await createFullEvent(server);
    const cardToken = await getCardToken(unregistered);
    await unregistered.api.replaceMemberCard();
    await expect(addWalkIn({ cardToken })).rejects.toThrow("This card isn't valid");
  });

  test('who is banned is refused', async () => {
    const { host, community, unregistered, addWalkIn } = await createFullEvent(server);
    await host.api.banMember(toUserInput(community, unregistered));
    await expect(addWalkIn({ cardToken: await getCardToken(unregistered) })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('with no account counts as checked in until removed', async () => {
    const { host, event } = await createFullEvent(server);
    const params = { id: event.id, guestId: randomUUID() };
    await host.api.addGuest({ params, body: { name: 'Sam' } });
    expect((await host.api.listHostedEvents()).items).toMatchObject([{ checkedInCount: 1 }]);
    await host.api.removeGuest({ params });
    expect((await host.api.listHostedEvents()).items).toMatchObject([{ checkedInCount: 0 }]);
  });
});
