import { afterAll, expect, test } from 'vitest';
import { createDraftEvent, createPublishedEvent } from '../../support/events.ts';
import { createConnection } from '../../support/hosting.ts';
import { listNotificationsOfKind } from '../../support/notifications.ts';
import { setRateLimitUsage } from '../../support/rate-limits.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const THREE_WEEKS = { recurrence: { everyWeeks: 1, count: 3 } };

const server = await startTestServer();
afterAll(server.close);

async function createPrivateEvent(fields = {}, createEvent = createPublishedEvent) {
  const host = await createUser(server);
  const friend = await createConnection(server, host);
  const { id } = await createEvent(host, { visibility: 'invite', ...fields });
  return { host, friend, params: { id } };
}

function inviteUser(host, { id }, user, scope) {
  return host.api.inviteConnections({ params: { id }, body: { userIds: [user.id], scope } });
}

function listInvitations(user) {
  return listNotificationsOfKind(user, 'event-invitation');
}

test('an invitee can join an invite-only event', async () => {
  const { host, friend, params } = await createPrivateEvent();

  await inviteUser(host, params, friend);

  expect(await friend.api.joinEvent({ params })).toMatchObject({ status: 'going' });
});

test('inviting twice notifies once', async () => {
  const { host, friend, params } = await createPrivateEvent();

  await inviteUser(host, params, friend);
  await inviteUser(host, params, friend);

  expect(await listInvitations(friend)).toMatchObject([{ path: `/events/${params.id}` }]);
});

test('an invitation holds no spot', async () => {
  const { host, friend, params } = await createPrivateEvent({ capacity: 1 });
  await inviteUser(host, params, friend);

  expect(await host.api.joinEvent({ params })).toMatchObject({ status: 'going' });
  expect(await friend.api.joinEvent({ params })).toMatchObject({ status: 'waitlist' });
});

test('inviting someone who is going keeps their spot and tells them nothing', async () => {
  const { host, friend, params } = await createPrivateEvent({ visibility: 'public' });
  await friend.api.joinEvent({ params });

  await inviteUser(host, params, friend);

  expect(await friend.api.getRegistration({ params })).toMatchObject({ status: 'going' });
  expect(await listInvitations(friend)).toEqual([]);
});

test('an invitation to this and later dates is one notification', async () => {
  const { host, friend, params } = await createPrivateEvent(THREE_WEEKS);
  const [, second, third] = (await host.api.listEventDates({ params })).items;

  await inviteUser(host, second, friend, 'later');

  const { items } = await friend.api.listEventDates({ params: { id: second.id } });
  expect(items.map((date) => date.id)).toEqual([second.id, third.id]);
  expect(await listInvitations(friend)).toMatchObject([{ path: `/events/${second.id}` }]);
});

test("a draft's invitee hears and sees nothing", async () => {
  const { host, friend, params } = await createPrivateEvent({}, createDraftEvent);

  await inviteUser(host, params, friend);

  expect(await listInvitations(friend)).toEqual([]);
  await expect(friend.api.getEvent({ params })).rejects.toMatchObject({ code: 'not-found' });
});

test("publishing sends a draft's invitations, for dates added since too", async () => {
  const { host, friend, params } = await createPrivateEvent({}, createDraftEvent);
  await inviteUser(host, params, friend);
  await host.api.updateEvent({ params, body: THREE_WEEKS });

  await host.api.publishEvent({ params });

  expect((await friend.api.listEventDates({ params })).items).toHaveLength(3);
  expect(await listInvitations(friend)).toHaveLength(1);
});

test('only connections can be invited', async () => {
  const { host, params } = await createPrivateEvent();

  await expect(inviteUser(host, params, await createUser(server))).rejects.toThrow(
    'You can invite only your connections',
  );
});

test('withdrawing an invitation hides an invite-only event again', async () => {
  const { host, friend, params } = await createPrivateEvent();
  await inviteUser(host, params, friend);

  await host.api.withdrawInvitation({ params: { ...params, userId: friend.id } });

  await expect(friend.api.getEvent({ params })).rejects.toMatchObject({ code: 'not-found' });
});

test('invitations beyond the daily limit are refused', async () => {
  const { host, friend, params } = await createPrivateEvent();
  await inviteUser(host, params, friend);
  await setRateLimitUsage(server, host, 1000);

  await expect(inviteUser(host, params, friend)).rejects.toThrow('The limit is 1000 in 1 day');
});
