import { CLOSE_CODES } from '@turnout/domain/realtime/protocol.ts';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createEventChat, sendMessage } from '../../support/chat.ts';
import { countBlockedQueries } from '../../support/database-locks.ts';
import { openThreadSocket } from '../../support/sockets.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

/** Signals a change of rights, and cancels the query that checks them. */
async function failRightsCheck(threadId) {
  await server.db.transaction().execute(async (db) => {
    await sql`lock table threads`.execute(db);
    server.services.bus.publish('thread-access', [threadId]);
    await expect.poll(() => countBlockedQueries(server)).toBe(1);
    await sql`
      select pg_cancel_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'
    `.execute(db);
  });
}

test('someone who has left receives no message after the check of their rights failed', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const socket = await openThreadSocket(server.url, threadId, ben);
  await server.db.deleteFrom('registrations').where('userId', '=', ben.id).execute();
  await failRightsCheck(threadId);

  await sendMessage(ada, threadId, 'for those going');

  await expect.poll(socket.getCloseCode).toBe(CLOSE_CODES.forbidden);
  expect(socket.listTexts()).toEqual([]);
});
