import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createManualActivity } from '../../support/activities.ts';
import { createDirectChat, createEventChat, sendMessage } from '../../support/chat.ts';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { createDraftEvent, createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { blockUser, removeConnection } from '../../support/people.ts';
import { listPhotoFiles, uploadPhoto } from '../../support/photos.ts';
import { createPost } from '../../support/posts.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

async function sendReport(reporter, subjectKind, subject, id = randomUUID()) {
  const body = { subjectKind, subjectId: subject.id, reason: 'spam', details: 'Selling things' };
  await reporter.api.createReport({ params: { id }, body });
  return id;
}

function findReport(id) {
  return server.db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst();
}

function listAlerts(reportId) {
  return server.mailbox.messages.filter(({ text }) => text.includes(reportId));
}

async function createEventMessage(author, attendees) {
  const event = await createPublishedEvent(author);
  await joinInOrder(event, attendees);
  return sendMessage(author, event.threadId, 'Buy now');
}

test.each([
  ['post', (author) => createPost(author, { text: 'Buy now' })],
  ['message', (author, reporter) => createEventMessage(author, [reporter])],
  ['event', (author) => createPublishedEvent(author, { description: 'Buy now' })],
  ['community', (author) => createCommunity(author, { description: 'Buy now' })],
  ['person', (author) => author.api.updateMe({ body: { goals: ['Buy now'] } })],
])('a report keeps a copy of the %s', async (subjectKind, createSubject) => {
  const [author, reporter] = await createUsers(server, 2);

  const reportId = await sendReport(reporter, subjectKind, await createSubject(author, reporter));

  expect(await findReport(reportId)).toMatchObject({
    subjectKind,
    reporterId: reporter.id,
    reportedUserId: author.id,
    reason: 'spam',
    details: 'Selling things',
    text: expect.stringContaining('Buy now'),
  });
});

test('a report of a moment with no text keeps the figures of its activity', async () => {
  const [author, reporter] = await createUsers(server, 2);
  const activity = await createManualActivity(author, {
    type: 'run',
    distanceM: 5000,
    durationSec: 1500,
  });
  const post = await createPost(author, { text: '', activityId: activity.id });

  const reportId = await sendReport(reporter, 'post', post);

  expect(await findReport(reportId)).toMatchObject({
    text: '(shared activity: run, 5000 m in 25:00)',
  });
});

test.each([
  ['post', (author) => createPost(author, { audience: 'connections' })],
  ['message', (author) => createEventMessage(author, [])],
  ['event', (author) => createDraftEvent(author)],
  [
    'community',
    (author, reporter) => blockUser(author, reporter).then(() => createCommunity(author)),
  ],
  ['person', (author, reporter) => blockUser(author, reporter).then(() => author)],
])('a hidden %s is refused exactly as a missing one is', async (subjectKind, createSubject) => {
  const [author, reporter] = await createUsers(server, 2);
  const subject = await createSubject(author, reporter);

  const missingError = await sendReport(reporter, subjectKind, { id: randomUUID() }).catch(
    (error) => error,
  );

  await expect(sendReport(reporter, subjectKind, subject)).rejects.toMatchObject({
    code: 'not-found',
    message: missingError.message,
  });
});

test('the operator is e-mailed once, without the reporter or the content', async () => {
  const [author, reporter] = await createUsers(server, 2);
  const post = await createPost(author, { text: 'Buy now' });

  const reportId = await sendReport(reporter, 'post', post);
  await sendReport(reporter, 'post', post, reportId);

  await expect
    .poll(() => listAlerts(reportId))
    .toMatchObject([
      { recipients: [server.environment.OPERATOR_EMAIL], subject: 'Reported post: Spam or a scam' },
    ]);
  expect(listAlerts(reportId)[0].text).not.toMatch(new RegExp(`Buy now|${reporter.id}`));
});

test('the reported user is told nothing', async () => {
  const [author, reporter] = await createUsers(server, 2);

  const reportId = await sendReport(reporter, 'person', author);

  await expect.poll(() => listAlerts(reportId)).toHaveLength(1);
  expect(server.mailbox.messages.flatMap(({ recipients }) => recipients)).not.toContain(
    author.email,
  );
  expect((await author.api.listNotifications()).items).toEqual([]);
});

test('the copy outlives a deleted message', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const message = await sendMessage(ben, threadId, 'Buy now');
  const reportId = await sendReport(ada, 'message', message);

  await ben.api.deleteMessage({ params: { id: threadId, messageId: message.id } });

  expect(await findReport(reportId)).toMatchObject({ text: 'Buy now' });
});

test('a message in a group can be reported after its sender has blocked the reporter', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const message = await sendMessage(ben, threadId, 'Buy now');
  await blockUser(ben, ada);

  const reportId = await sendReport(ada, 'message', message);

  expect(await findReport(reportId)).toMatchObject({ reportedUserId: ben.id, text: 'Buy now' });
});

test.each([
  ['blocking', blockUser],
  ['removing the connection', removeConnection],
])(
  "a chat that its sender ended by %s is reported with the sender's messages",
  async (_description, endChat) => {
    const { ada, ben, threadId } = await createDirectChat(server);
    await sendMessage(ben, threadId, 'Buy now');
    await sendMessage(ada, threadId, 'No');
    await sendMessage(ben, threadId, 'Goodbye');
    await endChat(ben, ada);

    expect(await reportEndedChat(ada)).toMatchObject({
      reportedUserId: ben.id,
      text: 'Buy now\nGoodbye',
    });
  },
);

async function reportEndedChat(reporter) {
  const [chat] = (await reporter.api.listEndedChats()).items;
  return findReport(await sendReport(reporter, 'message', { id: chat.lastMessageId }));
}

test.each([
  ['the sender', (sender, reader) => blockUser(sender, reader)],
  ['the reader', (sender, reader) => blockUser(reader, sender)],
  ['both', (sender, reader) => blockUser(sender, reader).then(() => blockUser(reader, sender))],
])('group messages are reported after a block by %s', async (_description, createBlock) => {
  const { ada, ben, threadId } = await createEventChat(server);
  await sendMessage(ben, threadId, 'Buy now');
  await sendMessage(ada, threadId, 'No');
  await sendMessage(ben, threadId, 'Goodbye');

  await createBlock(ben, ada);

  expect(await reportEndedChat(ada)).toMatchObject({
    reportedUserId: ben.id,
    text: 'Buy now\nGoodbye',
  });
});

test("a host's messages are reported by an attendee whose spot their block released", async () => {
  const { host, ada, threadId } = await createEventChat(server);
  await sendMessage(host, threadId, 'Buy now');

  await blockUser(host, ada);

  expect(await reportEndedChat(ada)).toMatchObject({ reportedUserId: host.id, text: 'Buy now' });
});

test("a host's messages are reported by a member whom they banned and blocked", async () => {
  const [host, member] = await createUsers(server, 2);
  const community = await createCommunity(host);
  await joinCommunity(community, [member]);
  await sendMessage(host, community.threadId, 'Buy now');

  await host.api.banMember({ params: { id: community.id, userId: member.id } });
  await blockUser(host, member);

  expect(await reportEndedChat(member)).toMatchObject({ reportedUserId: host.id });
});

test('a group message sent after the block is not listed', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  await blockUser(ben, ada);
  await server.advanceClock({ seconds: 1 });

  await sendMessage(ben, threadId, 'Hello');

  expect((await ada.api.listEndedChats()).items).toEqual([]);
});

test("a blocker's messages in a group that the user was never in are not listed", async () => {
  const { ben, threadId } = await createEventChat(server);
  const [outsider] = await createUsers(server, 1);
  await sendMessage(ben, threadId, 'Hello');

  await blockUser(ben, outsider);

  expect((await outsider.api.listEndedChats()).items).toEqual([]);
});

test('messages that a blocked host still sees are not listed', async () => {
  const { host, ben, threadId } = await createEventChat(server);
  await sendMessage(ben, threadId, 'Hello');

  await blockUser(ben, host);

  expect((await host.api.listEndedChats()).items).toEqual([]);
});

test('a readable chat is not listed as ended', async () => {
  const { ada, ben, threadId } = await createDirectChat(server);

  await sendMessage(ben, threadId, 'Hello');

  expect((await ada.api.listEndedChats()).items).toEqual([]);
});

test("other people's ended chat cannot be reported", async () => {
  const { ada, ben, threadId } = await createDirectChat(server);
  const [outsider] = await createUsers(server, 1);
  const message = await sendMessage(ben, threadId, 'Buy now');
  await blockUser(ben, ada);

  await expect(sendReport(outsider, 'message', message)).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('a report needs a reason', async () => {
  const [author, reporter] = await createUsers(server, 2);
  const body = { subjectKind: 'person', subjectId: author.id };

  await expect(
    reporter.api.createReport({ params: { id: randomUUID() }, body }),
  ).rejects.toMatchObject({
    fields: { reason: 'Choose a reason' },
  });
});

test("a report and a deleted post's photo are kept for 90 days, then swept", async () => {
  const [author, reporter] = await createUsers(server, 2);
  const photoUrl = await uploadPhoto(author);
  const post = await createPost(author, { photoUrl });
  const reportId = await sendReport(reporter, 'post', post);
  await author.api.deletePost({ params: { id: post.id } });

  await server.advanceClock({ days: 89 });
  expect(await findReport(reportId)).toMatchObject({ photoUrl });
  expect(await listPhotoFiles(server, photoUrl)).not.toEqual([]);

  await server.advanceClock({ days: 2 });
  expect(await findReport(reportId)).toBeUndefined();
  await server.advanceClock({ days: 1 });
  expect(await listPhotoFiles(server, photoUrl)).toEqual([]);
});
