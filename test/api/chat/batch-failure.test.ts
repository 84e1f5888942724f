import { randomUUID } from 'node:crypto';
import { createMessageSender } from '@turnout/server/features/chat/send.ts';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createEventChat, listAllTexts } from '../../support/chat.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

async function countBlockedSessions() {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(server.db);
  return rows.length;
}

test("a sender who is deleted in the middle of a batch fails no other sender's message", async () => {
  const { host, ada, ben, threadId } = await createEventChat(server);
  const sendInBatch = createMessageSender(server.services);
  const deletion = await server.db.startTransaction().execute();
  await deletion.deleteFrom('users').where('id', '=', ben.id).execute();

  // The first message runs alone, and the other three share the next batch.
  const outcomes = Promise.allSettled(
    [host, ada, ben, host].map(({ id, displayName }) =>
      sendInBatch(threadId, { id: randomUUID(), senderId: id, text: displayName }),
    ),
  );
  await expect.poll(countBlockedSessions).toBe(1);
  await deletion.commit().execute();
  await outcomes;

  expect(await listAllTexts(host, threadId)).toEqual(['Hana', 'Ada', 'Hana']);
});
