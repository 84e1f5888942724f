import { randomUUID } from 'node:crypto';
import { PHOTO_ATTACHMENTS } from '@turnout/server/access/photos.ts';
import { addDays } from 'date-fns/addDays';
import { camelCase } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createEventChat } from '../../support/chat.ts';
import { blockUser } from '../../support/people.ts';
import { listPhotoFiles, uploadPhoto } from '../../support/photos.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

async function fetchStatus(user, photoUrl) {
  const headers = user ? { authorization: `Bearer ${user.token}` } : {};
  return (await fetch(server.url + photoUrl, { headers })).status;
}

function sendPhoto(sender, threadId, photoUrl) {
  const params = { id: threadId, messageId: randomUUID() };
  return sender.api.sendMessage({ params, body: { photoUrl } });
}

/** An event chat in which Ada has sent a photo. */
async function createChatWithPhoto() {
  const startAt = addDays(server.clock.getNow(), 7).toISOString();
  const chat = await createEventChat(server, { startAt });
  const { id, photoUrl } = await sendPhoto(chat.ada, chat.threadId, await uploadPhoto(chat.ada));
  const deleteMessage = () =>
    chat.ada.api.deleteMessage({ params: { id: chat.threadId, messageId: id } });
  return { ...chat, photoUrl, deleteMessage };
}

async function setProfilePhoto(user) {
  const me = await user.api.updateMe({ body: { photoUrl: await uploadPhoto(user) } });
  return me.photoUrl;
}

test('an unattached photo is served only to its owner', async () => {
  const [owner, stranger] = await createUsers(server, 2);
  const photoUrl = await uploadPhoto(owner);

  expect(await fetchStatus(owner, photoUrl)).toBe(200);
  expect(await fetchStatus(stranger, photoUrl)).toBe(404);
  expect(await fetchStatus(null, photoUrl)).toBe(401);
});

test("a message's photo is served only while the reader is in the thread", async () => {
  const { ben, event, photoUrl } = await createChatWithPhoto();
  expect(await fetchStatus(ben, photoUrl)).toBe(200);

  await ben.api.leaveEvent({ params: { id: event.id } });

  expect(await fetchStatus(ben, photoUrl)).toBe(404);
});

test("a deleted message's photo is no longer served", async () => {
  const { ben, photoUrl, deleteMessage } = await createChatWithPhoto();
  await deleteMessage();

  expect(await fetchStatus(ben, photoUrl)).toBe(404);
});

test('a profile photo is served to other users', async () => {
  const [owner, stranger] = await createUsers(server, 2);

  expect(await fetchStatus(stranger, await setProfilePhoto(owner))).toBe(200);
});

test('a block hides message and profile photos', async () => {
  const { ada, ben, photoUrl } = await createChatWithPhoto();
  await blockUser(ada, ben);

  expect(await fetchStatus(ben, photoUrl)).toBe(404);
  expect(await fetchStatus(ben, await setProfilePhoto(ada))).toBe(404);
});

test("another user's photo cannot be attached", async () => {
  const { ben, threadId, photoUrl } = await createChatWithPhoto();
  const refusal = { code: 'photo-not-uploaded' };

  await expect(sendPhoto(ben, threadId, photoUrl)).rejects.toMatchObject(refusal);
  await expect(ben.api.updateMe({ body: { photoUrl } })).rejects.toMatchObject(refusal);
});

test('a URL on another host cannot be attached', async () => {
  const { ada, threadId } = await createEventChat(server);

  await expect(sendPhoto(ada, threadId, 'https://example.com/a.jpg')).rejects.toMatchObject({
    code: 'invalid-input',
  });
});

test('an unattached upload is swept after a day', async () => {
  const photoUrl = await uploadPhoto(await createUser(server));
  await server.advanceClock({ hours: 23 });
  expect(await listPhotoFiles(server, photoUrl)).toHaveLength(3);

  await server.advanceClock({ hours: 2 });

  expect(await listPhotoFiles(server, photoUrl)).toEqual([]);
});

test('an attached photo is kept until it is detached', async () => {
  const { ben, photoUrl, deleteMessage } = await createChatWithPhoto();
  await server.advanceClock({ hours: 25 });
  expect(await fetchStatus(ben, photoUrl)).toBe(200);

  await deleteMessage();
  await server.advanceClock({ hours: 25 });

  expect(await listPhotoFiles(server, photoUrl)).toEqual([]);
});

test("the next sweep deletes a deleted account's photos, even attached ones", async () => {
  const { ada, photoUrl } = await createChatWithPhoto();
  await server.db.deleteFrom('users').where('id', '=', ada.id).execute();

  await server.advanceClock({ minutes: 1 });

  expect(await listPhotoFiles(server, photoUrl)).toEqual([]);
});

test('every table with a photo_url column has an attachment rule', async () => {
  const { rows } = await sql`
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name = 'photo_url'
  `.execute(server.db);

  expect(PHOTO_ATTACHMENTS.map(({ table }) => table).sort()).toEqual(
    rows.map((row) => camelCase(row.tableName)).sort(),
  );
});
