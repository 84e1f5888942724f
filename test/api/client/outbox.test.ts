import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createDevice } from '../../support/device.ts';
import { buildEventFields, createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, addSession } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

function defineCommand(endpointName, options = {}) {
  return {
    type: endpointName,
    getSubject: (input) => input.params?.id ?? 'me',
    send: ({ api }, input) => api[endpointName](input),
    ...options,
  };
}

const updateMe = defineCommand('updateMe');
const createEvent = defineCommand('createEvent', { createsSubject: true });
const publishEvent = defineCommand('publishEvent');
const setRegistration = defineCommand('setRegistration', {
  isCollapsible: true,
  send: ({ api }, { params, isJoined }) =>
    isJoined ? api.joinEvent({ params }) : api.leaveEvent({ params }),
});
const stalledUpload = defineCommand('stalledUpload', {
  isUpload: () => true,
  send: () => new Promise(() => {}),
});

async function createSignedInDevice() {
  const user = await createUser(server);
  const device = createDevice(server, [
    updateMe,
    createEvent,
    publishEvent,
    setRegistration,
    stalledUpload,
  ]);
  await device.signIn(user);
  onTestFinished(() => device.auth.close());
  return { user, device };
}

const enqueueRename = (device, displayName) =>
  device.session.outbox.enqueue(updateMe, { body: { displayName } });
const submitRename = (device, displayName) =>
  device.session.outbox.submit(updateMe, { body: { displayName } });
const getDisplayName = async (user) => (await user.api.getMe()).displayName;
const waitForEmptyOutbox = (device) => expect.poll(() => device.entries).toEqual([]);

test('changes made offline survive a restart and are sent in order', async () => {
  const { user, device } = await createSignedInDevice();
  const params = { id: randomUUID() };
  device.setOffline(true);
  await device.session.outbox.enqueue(createEvent, { params, body: buildEventFields() });
  await device.session.outbox.enqueue(publishEvent, { params });

  await device.restart();
  device.setOffline(false);

  await waitForEmptyOutbox(device);
  expect(await user.api.getEvent({ params })).toMatchObject({ status: 'published' });
});

test("a change whose response was lost does not undo another device's later change", async () => {
  const { user, device } = await createSignedInDevice();
  device.faults.shouldDropResponse = () => true;
  await enqueueRename(device, 'From this device');
  await expect.poll(() => getDisplayName(user)).toBe('From this device');
  await user.api.updateMe({ body: { displayName: 'From another device' } });

  device.faults.shouldDropResponse = () => false;

  await waitForEmptyOutbox(device);
  expect(await getDisplayName(user)).toBe('From another device');
});

test('leaving and rejoining offline keeps the spot', async () => {
  const { user, device } = await createSignedInDevice();
  const host = await createUser(server);
  const event = await createPublishedEvent(host, { capacity: 1 });
  const params = { id: event.id };
  await joinInOrder(event, [user, host]);
  device.setOffline(true);
  await device.session.outbox.enqueue(setRegistration, { params, isJoined: false });
  await device.session.outbox.enqueue(setRegistration, { params, isJoined: true });

  device.setOffline(false);

  await waitForEmptyOutbox(device);
  expect(await user.api.getRegistration({ params })).toMatchObject({ status: 'going' });
});

test('a refused change holds up only the changes that depend on it', async () => {
  const { user, device } = await createSignedInDevice();
  const params = { id: randomUUID() };

  await device.session.outbox.enqueue(createEvent, {
    params,
    body: buildEventFields({ title: 'No' }),
  });
  await device.session.outbox.enqueue(publishEvent, { params });
  await submitRename(device, 'Independent');

  expect(await getDisplayName(user)).toBe('Independent');
  expect(device.entries).toMatchObject([
    { type: 'createEvent', refusal: 'Title needs at least 3 characters' },
    { type: 'publishEvent', refusal: null },
  ]);
});

test('a refusal survives a restart', async () => {
  const { device } = await createSignedInDevice();
  await enqueueRename(device, '');
  await expect.poll(() => device.entries).toMatchObject([{ refusal: 'Name is required' }]);

  await device.restart();

  expect(device.entries).toMatchObject([{ refusal: 'Name is required' }]);
});

test('discarding a refused change releases the changes behind it', async () => {
  const { user, device } = await createSignedInDevice();
  await enqueueRename(device, '');
  await enqueueRename(device, 'Valid');
  await expect.poll(() => device.entries[0].refusal).not.toBeNull();

  await device.session.outbox.discardEntry(device.entries[0]);

  await expect.poll(() => getDisplayName(user)).toBe('Valid');
});

test('discarding a creation discards only the changes that need its subject', async () => {
  const { device } = await createSignedInDevice();
  const params = { id: randomUUID() };
  device.setOffline(true);
  await device.session.outbox.enqueue(createEvent, { params, body: buildEventFields() });
  await device.session.outbox.enqueue(publishEvent, { params });
  await enqueueRename(device, 'Unrelated');

  await device.session.outbox.discardEntry(device.entries[0]);

  expect(device.entries).toMatchObject([{ type: 'updateMe' }]);
});

test('a stalled upload holds up no unrelated change', async () => {
  const { device } = await createSignedInDevice();
  await device.session.outbox.enqueue(stalledUpload, { params: { id: randomUUID() } });

  expect(await submitRename(device, 'Unrelated')).toBe('sent');
});

test("online, a form's refusal is thrown to the form and leaves the queue", async () => {
  const { device } = await createSignedInDevice();

  await expect(submitRename(device, '')).rejects.toMatchObject({
    fields: { displayName: 'Name is required' },
  });
  expect(device.entries).toEqual([]);
});

test("offline, a form's change is reported as queued", async () => {
  const { device } = await createSignedInDevice();
  device.setOffline(true);

  expect(await submitRename(device, 'Later')).toBe('queued');
});

test('a change that cannot be stored is rejected, not sent', async () => {
  const { device } = await createSignedInDevice();
  device.faults.isStorageFull = true;

  await expect(enqueueRename(device, 'Unstored')).rejects.toThrow(
    "couldn't be saved on your device",
  );
  expect(device.entries).toEqual([]);
});

test('the queue outlives an expired session', async () => {
  const { user, device } = await createSignedInDevice();
  device.setOffline(true);
  await enqueueRename(device, 'After expiry');
  await user.api.signOut();
  device.setOffline(false);
  await expect.poll(() => device.auth.store.getState().status).toBe('signed-out');

  const returningUser = await addSession(server, user);
  await device.signIn(returningUser);

  await expect.poll(() => getDisplayName(returningUser)).toBe('After expiry');
});

test('signing out leaves nothing on the device', async () => {
  const { device } = await createSignedInDevice();
  device.setOffline(true);
  await enqueueRename(device, 'Unsent');

  await device.auth.signOut();

  expect([...device.storedValues.keys()]).toEqual([]);
});
