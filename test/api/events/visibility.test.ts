import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createDraftEvent, createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
const host = await createUser(server);
const outsider = await createUser(server);

async function getOutsiderError(endpointName, id) {
  const { code, message } = await outsider.api[endpointName]({ params: { id } }).catch(
    (error) => error,
  );
  return { code, message };
}

async function listAttendeeNames(viewer, event) {
  const { items } = await viewer.api.listAttendees({ params: { id: event.id } });
  return items.map((attendee) => attendee.displayName);
}

test.each([
  'getEvent',
  'updateEvent',
  'publishEvent',
  'cancelEvent',
  'deleteDraftEvent',
  'listEventDates',
  'listAttendees',
  'getRegistration',
  'joinEvent',
  'leaveEvent',
])(
  '%s answers an outsider alike for a missing, a draft and an invite-only event',
  async (endpointName) => {
    const draft = await createDraftEvent(host);
    const inviteOnlyEvent = await createPublishedEvent(host, { visibility: 'invite' });

    const expectedError = await getOutsiderError(endpointName, randomUUID());

    expect(expectedError.code).toBe('not-found');
    expect(await getOutsiderError(endpointName, draft.id)).toEqual(expectedError);
    expect(await getOutsiderError(endpointName, inviteOnlyEvent.id)).toEqual(expectedError);
  },
);

test('an attendee can leave an event that became invite-only', async () => {
  const { id } = await createPublishedEvent(host);
  const attendee = await createUser(server);
  await attendee.api.joinEvent({ params: { id } });
  await host.api.updateEvent({ params: { id }, body: { visibility: 'invite' } });

  expect(await attendee.api.leaveEvent({ params: { id } })).toMatchObject({ status: 'left' });
});

test('an undiscoverable attendee is listed for the host and fellow attendees only', async () => {
  const event = await createPublishedEvent(host);
  const hiddenUser = await createUser(server, { displayName: 'Hidden', isDiscoverable: false });
  const fellowAttendee = await createUser(server, { displayName: 'Shown' });
  await joinInOrder(event, [hiddenUser, fellowAttendee]);

  expect(await listAttendeeNames(host, event)).toEqual(['Hidden', 'Shown']);
  expect(await listAttendeeNames(fellowAttendee, event)).toEqual(['Hidden', 'Shown']);
  expect(await listAttendeeNames(outsider, event)).toEqual(['Shown']);
});

test('an undiscoverable attendee is counted but left out of the preview', async () => {
  const event = await createPublishedEvent(host);
  await joinInOrder(event, [await createUser(server, { isDiscoverable: false })]);

  expect(await outsider.api.getEvent({ params: { id: event.id } })).toMatchObject({
    goingCount: 1,
    attendees: [],
  });
});

test('attendees are paged in order of joining', async () => {
  const event = await createPublishedEvent(host, { capacity: 30 });
  const params = { id: event.id };
  const users = await createUsers(server, 21);
  await joinInOrder(event, users);

  const firstPage = await host.api.listAttendees({ params });
  const lastPage = await host.api.listAttendees({
    params,
    query: { cursor: firstPage.nextCursor },
  });

  expect([...firstPage.items, ...lastPage.items]).toMatchObject(users.map(({ id }) => ({ id })));
  expect(lastPage.nextCursor).toBeNull();
});
