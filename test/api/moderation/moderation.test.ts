import { randomUUID } from 'node:crypto';
import { createSystemContext } from '@turnout/server/core/context.ts';
import { runInTransaction } from '@turnout/server/core/transaction.ts';
import { removeContent } from '@turnout/server/features/moderation/removal.ts';
import { restoreAccount, suspendAccount } from '@turnout/server/features/moderation/suspension.ts';
import { afterAll, expect, test } from 'vitest';
import { sendMessage } from '../../support/chat.ts';
import { createCommunity } from '../../support/communities.ts';
import { createDraftEvent, createPublishedEvent } from '../../support/events.ts';
import { uploadPhoto } from '../../support/photos.ts';
import { createPost } from '../../support/posts.ts';
import { signInByCode } from '../../support/sign-in.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
const author = await createUser(server);

function runAsOperator(action, ...args) {
  return runInTransaction(createSystemContext(server.services), (ctx) => action(ctx, ...args));
}

test('a removed message loses its text', async () => {
  const { threadId } = await createPublishedEvent(author);
  const messageId = randomUUID();
  await sendMessage(author, threadId, 'Abuse', messageId);

  await runAsOperator(removeContent, 'message', messageId);

  expect(await author.api.listMessages({ params: { id: threadId } })).toMatchObject({
    items: [{ text: '' }],
  });
});

test('a removed event is redacted and cancelled, with its whole series', async () => {
  const { id } = await createPublishedEvent(author, { recurrence: { everyWeeks: 1, count: 2 } });

  await runAsOperator(removeContent, 'event', id);

  const expectedDate = { title: 'Removed event', description: '', status: 'cancelled' };
  expect(await author.api.listEventDates({ params: { id } })).toMatchObject({
    items: [expectedDate, expectedDate],
  });
});

test('a removed community is closed', async () => {
  const { id } = await createCommunity(author);

  await runAsOperator(removeContent, 'community', id);

  await expect(author.api.getCommunity({ params: { id } })).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('a removed profile loses its name, photo and goals', async () => {
  const user = await createUser(server, { goals: ['Abuse'] });
  await user.api.updateMe({ body: { photoUrl: await uploadPhoto(user) } });

  await runAsOperator(removeContent, 'person', user.id);

  expect(await user.api.getMe()).toMatchObject({
    displayName: 'New member',
    photoUrl: null,
    goals: [],
  });
});

test('a suspended user cannot sign in, and is told whom to write to', async () => {
  const user = await createUser(server);

  await runAsOperator(suspendAccount, user.id);

  await expect(signInByCode(server, user.email)).rejects.toThrow(
    /suspended.*operator@turnout.example/,
  );
});

test('a suspended user is not suggested in People', async () => {
  const user = await createUser(server);
  const listSuggestedIds = async () =>
    (await author.api.listPeople()).items.map((person) => person.id);
  expect(await listSuggestedIds()).toContain(user.id);

  await runAsOperator(suspendAccount, user.id);

  expect(await listSuggestedIds()).not.toContain(user.id);
});

test('a restored user signs in to the same account', async () => {
  const user = await createUser(server);
  await runAsOperator(suspendAccount, user.id);

  await runAsOperator(restoreAccount, user.id);

  expect(await signInByCode(server, user.email)).toMatchObject({ id: user.id });
});

const SLUR = 'No retards';

test.each([
  ['displayName', () => author.api.updateMe({ body: { displayName: SLUR } })],
  ['goals', () => author.api.updateMe({ body: { goals: [SLUR] } })],
  ['title', () => createDraftEvent(author, { title: SLUR })],
  [
    'description',
    async () =>
      author.api.updateEvent({
        params: await createDraftEvent(author),
        body: { description: SLUR },
      }),
  ],
  ['name', () => createCommunity(author, { name: SLUR })],
  ['text', () => createPost(author, { text: SLUR })],
])('a slur in the public field %s is refused', async (field, sendRequest) => {
  await expect(sendRequest()).rejects.toMatchObject({
    fields: { [field]: expect.stringContaining('Slurs') },
  });
});

test('an event in Scunthorpe is accepted', async () => {
  expect(await createPublishedEvent(author, { title: 'Scunthorpe 10k' })).toMatchObject({
    status: 'published',
  });
});
