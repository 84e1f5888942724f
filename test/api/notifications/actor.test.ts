import { createSystemContext } from '@turnout/server/core/context.ts';
import { runInTransaction } from '@turnout/server/core/transaction.ts';
import { notifyUsers } from '@turnout/server/features/notifications/notify.ts';
import { afterAll, expect, test } from 'vitest';
import { blockUser } from '../../support/people.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
const EMPTY_INBOX = { items: [], unreadCount: 0 };

function notifyFromActor(actor, recipients) {
  const content = { kind: 'host-message', title: 'Hello', body: '', path: '/', actorId: actor.id };
  const userIds = recipients.map((user) => user.id);
  return runInTransaction(createSystemContext(server.services), (ctx) =>
    notifyUsers(ctx, userIds, content),
  );
}

test('only the recipients who have not blocked the actor are notified', async () => {
  const [actor, blocker, other] = await createUsers(server, 3);
  await blockUser(blocker, actor);

  await notifyFromActor(actor, [blocker, other]);

  const rows = await server.db
    .selectFrom('notifications')
    .select('userId')
    .where('actorId', '=', actor.id)
    .execute();
  expect(rows).toEqual([{ userId: other.id }]);
});

test("a later block hides the actor's notifications", async () => {
  const [actor, user] = await createUsers(server, 2);
  await notifyFromActor(actor, [user]);

  await blockUser(user, actor);

  expect(await user.api.listNotifications()).toMatchObject(EMPTY_INBOX);
});

test("deleting the actor's account deletes their notifications", async () => {
  const [actor, user] = await createUsers(server, 2);
  await notifyFromActor(actor, [user]);

  await server.db.deleteFrom('users').where('id', '=', actor.id).execute();

  expect(await user.api.listNotifications()).toMatchObject(EMPTY_INBOX);
});
