import { afterAll, expect, test } from 'vitest';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { createPublishedEvent } from '../../support/events.ts';
import { blockUser } from '../../support/people.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUsers } from '../../support/users.ts';

const NOT_FOUND = { code: 'not-found' };

const server = await startTestServer();
afterAll(server.close);

async function createLinkedEvent(fields = {}) {
  const [host, holder] = await createUsers(server, 2);
  const event = await createPublishedEvent(host, { visibility: 'invite', ...fields });
  const link = await host.api.createInviteLink({ params: event });
  return {
    host,
    holder,
    event,
    link,
    acceptLink: () => holder.api.acceptInviteLink({ params: link }),
  };
}

test('the link makes its holder invited', async () => {
  const { holder, event, acceptLink } = await createLinkedEvent();

  expect(await acceptLink()).toMatchObject({ kind: 'event', id: event.id });
  expect(await holder.api.getRegistration({ params: event })).toMatchObject({ status: 'invited' });
});

test('opening the link again keeps a spot', async () => {
  const { holder, event, acceptLink } = await createLinkedEvent();
  await acceptLink();
  await holder.api.joinEvent({ params: event });

  await acceptLink();

  expect(await holder.api.getRegistration({ params: event })).toMatchObject({ status: 'going' });
});

test('a host who tries their own link reaches the event, and is not invited to it', async () => {
  const { host, event, link } = await createLinkedEvent();

  expect(await host.api.acceptInviteLink({ params: link })).toMatchObject({ id: event.id });
  expect(await host.api.getRegistration({ params: event })).toMatchObject({ status: 'none' });
});

test('a revoked link invites nobody, even after a new one is created', async () => {
  const { host, event, acceptLink } = await createLinkedEvent();

  await host.api.revokeInviteLink({ params: event });
  await host.api.createInviteLink({ params: event });

  await expect(acceptLink()).rejects.toMatchObject(NOT_FOUND);
});

test('revoking keeps the invitations of those who have opened the link', async () => {
  const { host, holder, event, acceptLink } = await createLinkedEvent();
  await acceptLink();

  await host.api.revokeInviteLink({ params: event });

  expect(await holder.api.joinEvent({ params: event })).toMatchObject({ status: 'going' });
});

test('the link does not readmit someone whom the host removed', async () => {
  const { host, holder, event, acceptLink } = await createLinkedEvent();
  await acceptLink();
  await holder.api.joinEvent({ params: event });

  await host.api.removeRegistrant({ params: { id: event.id, userId: holder.id } });

  await expect(acceptLink()).rejects.toMatchObject(NOT_FOUND);
  await expect(holder.api.getEvent({ params: event })).rejects.toMatchObject(NOT_FOUND);
});

test('the link does not invite someone whom the host blocked', async () => {
  const { host, holder, event, acceptLink } = await createLinkedEvent();

  await blockUser(host, holder);

  await expect(acceptLink()).rejects.toMatchObject(NOT_FOUND);
  expect((await host.api.listRegistrants({ params: event })).items).toEqual([]);
});

test("the link does not invite someone who is banned from the event's community", async () => {
  const { host, holder, event, acceptLink } = await createLinkedEvent();
  const community = await createCommunity(host);
  await joinCommunity(community, [holder]);
  await host.api.updateEvent({ params: event, body: { communityId: community.id } });

  await host.api.banMember({ params: { id: community.id, userId: holder.id } });

  await expect(acceptLink()).rejects.toMatchObject(NOT_FOUND);
});

test('a series has one link, which invites to every date', async () => {
  const { host, holder, event, link, acceptLink } = await createLinkedEvent({
    recurrence: { everyWeeks: 1, count: 3 },
  });

  await acceptLink();

  const { items: dates } = await holder.api.listEventDates({ params: event });
  expect(dates).toHaveLength(3);
  expect(await host.api.createInviteLink({ params: dates[2] })).toEqual(link);
});
