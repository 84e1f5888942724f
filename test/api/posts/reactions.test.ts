import { randomUUID } from 'node:crypto';
import { createSystemContext } from '@turnout/server/core/context.ts';
import { runInTransaction } from '@turnout/server/core/transaction.ts';
import { removeContent } from '@turnout/server/features/moderation/removal.ts';
import { afterAll, describe, expect, test } from 'vitest';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { deleteAccount } from '../../support/deletion.ts';
import { listNotificationsOfKind } from '../../support/notifications.ts';
import { blockUser } from '../../support/people.ts';
import { createComment, createPost } from '../../support/posts.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

async function createMembersPost() {
  const [commenter, author, host, member] = await createUsers(server, 4);
  const community = await createCommunity(host);
  await joinCommunity(community, [author, commenter, member]);
  const post = await createPost(author, { audience: 'community', communityId: community.id });
  return { host, author, commenter, member, community, post };
}

function setCheer(user, post, hasCheered = true) {
  return user.api.setCheer({ params: post, body: { hasCheered } });
}

async function listComments(user, post) {
  return (await user.api.listComments({ params: post })).items;
}

test("a user's cheer counts once, until it is withdrawn", async () => {
  const { member, post } = await createMembersPost();
  await setCheer(member, post);

  expect(await setCheer(member, post)).toMatchObject({ cheerCount: 1, hasCheered: true });
  expect(await setCheer(member, post, false)).toMatchObject({ cheerCount: 0, hasCheered: false });
});

test('cheering again after withdrawing does not notify again', async () => {
  const { author, commenter, post } = await createMembersPost();

  for (const hasCheered of [true, false, true]) await setCheer(commenter, post, hasCheered);

  expect(await listNotificationsOfKind(author, 'post-cheered')).toMatchObject([
    { title: 'User 1 cheered your moment', path: `/posts/${post.id}` },
  ]);
});

test('a comment notifies the author, and earlier commenters who can still see the post', async () => {
  const { host, author, commenter, member, community, post } = await createMembersPost();
  await createComment(member, post);
  await member.api.leaveCommunity({ params: community });
  await createComment(host, post);

  await createComment(commenter, post);

  const notifications = await Promise.all(
    [author, host, member, commenter].map((user) =>
      listNotificationsOfKind(user, 'post-commented'),
    ),
  );
  expect(notifications.map((items) => items.length)).toEqual([3, 1, 0, 0]);
});

test('a repeated request adds one comment', async () => {
  const { commenter, post } = await createMembersPost();
  const { id, text } = await createComment(commenter, post);

  await createComment(commenter, post, text, id);

  expect(await commenter.api.getPost({ params: post })).toMatchObject({ commentCount: 1 });
});

test('comments page oldest first', async () => {
  const { author, post } = await createMembersPost();
  const texts = Array.from({ length: 51 }, (_value, index) => `Comment ${index}`);
  for (const text of texts) await createComment(author, post, text);

  const firstPage = await author.api.listComments({ params: post });
  const lastPage = await author.api.listComments({
    params: post,
    query: { cursor: firstPage.nextCursor },
  });

  expect([...firstPage.items, ...lastPage.items].map((comment) => comment.text)).toEqual(texts);
});

test.each(['commenter', 'author', 'host'])('the %s can delete a comment', async (role) => {
  const { post, ...users } = await createMembersPost();
  const comment = await createComment(users.commenter, post);

  await users[role].api.deleteComment({ params: comment });

  expect(await listComments(users.member, post)).toEqual([]);
});

test('another member cannot delete a comment', async () => {
  const { commenter, member, post } = await createMembersPost();
  const comment = await createComment(commenter, post);

  await expect(member.api.deleteComment({ params: comment })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test.each([
  ['a block', ({ commenter, member }) => blockUser(commenter, member)],
  ['account deletion', ({ commenter }) => deleteAccount(server, commenter)],
])(
  "%s takes a user's cheer and comment out of the list and the counts",
  async (_name, hideUser) => {
    const { commenter, member, post } = await createMembersPost();
    await setCheer(commenter, post);
    await createComment(commenter, post);

    await hideUser({ commenter, member });

    expect(await listComments(member, post)).toEqual([]);
    expect(await member.api.getPost({ params: post })).toMatchObject({
      cheerCount: 0,
      commentCount: 0,
    });
  },
);

test('a comment with a slur is refused', async () => {
  const { commenter, post } = await createMembersPost();

  await expect(createComment(commenter, post, 'you retard')).rejects.toThrow(
    "Slurs aren't allowed",
  );
});

test('a report keeps the text of a comment that the operator then removes', async () => {
  const { commenter, member, post } = await createMembersPost();
  const comment = await createComment(commenter, post, 'Buy my shoes');
  await member.api.createReport({
    params: { id: randomUUID() },
    body: { subjectKind: 'comment', subjectId: comment.id, reason: 'spam' },
  });

  await runInTransaction(createSystemContext(server.services), (ctx) =>
    removeContent(ctx, 'comment', comment.id),
  );

  expect(await listComments(member, post)).toEqual([]);
  expect(
    await server.db.selectFrom('reports').select(['text', 'reportedUserId']).execute(),
  ).toEqual([{ text: 'Buy my shoes', reportedUserId: commenter.id }]);
});

describe.each([
  ['the commenter', 'commenter', 'author'],
  ["the post's author", 'author', 'commenter'],
])('after a block by %s', (_name, blockerRole, blockedRole) => {
  async function createHiddenComment() {
    const fixture = await createMembersPost();
    await createComment(fixture.commenter, fixture.post);
    await blockUser(fixture[blockerRole], fixture[blockedRole]);
    return fixture;
  }

  test("others read every comment but that commenter's", async () => {
    const { author, member, post } = await createHiddenComment();
    await createComment(author, post);

    expect(await listComments(member, post)).toMatchObject([{ authorId: author.id }]);
    expect(await member.api.getPost({ params: post })).toMatchObject({ commentCount: 1 });
  });

  test("the community's host can still moderate the comment", async () => {
    const { commenter, host, post } = await createHiddenComment();

    expect(await listComments(host, post)).toMatchObject([
      { authorId: commenter.id, canDelete: true },
    ]);
  });

  test('lifting the block shows the comment again', async () => {
    const { member, post, ...users } = await createHiddenComment();

    await users[blockerRole].api.unblockUser({ params: { userId: users[blockedRole].id } });

    expect(await listComments(member, post)).toHaveLength(1);
  });
});
