import { sortBy } from 'es-toolkit';
import { expect } from 'vitest';

/** Each message and post exists once, and messages without a photo are in the order of typing. */
export async function assertContentStoredOnce(cluster, { user, intent }) {
  const rows = await cluster.queryRows(
    `select 'message' as kind, seq, text, photo_url from messages where sender_id = $1
     union all select 'post', 0, text, photo_url from posts where author_id = $1
     order by seq`,
    [user.id],
  );
  const listContents = (kind) =>
    rows
      .filter((row) => row.kind === kind)
      .map((row) => ({ text: row.text, photoUrl: row.photo_url }));
  const hasNoPhoto = ({ photoUrl }) => photoUrl === null;

  expect(sortBy(listContents('post'), ['text'])).toEqual(sortBy(intent.posts, ['text']));
  expect(sortBy(listContents('message'), ['text'])).toEqual(sortBy(intent.messages, ['text']));
  expect(listContents('message').filter(hasNoPhoto)).toEqual(intent.messages.filter(hasNoPhoto));
}

/** Each user is registered exactly where their last action was Join. */
export async function assertRegistrationsMatchIntent(cluster, members) {
  const rows = await cluster.queryRows(
    "select user_id, event_id from registrations where status in ('going', 'waitlist')",
  );
  const expectedPairs = members.flatMap(({ user, intent }) =>
    [...intent.joinedEventIds].map((eventId) => `${user.id} ${eventId}`),
  );

  expect(rows.map((row) => `${row.user_id} ${row.event_id}`).sort()).toEqual(expectedPairs.sort());
}

/** No commit left an event over capacity, or with a free spot beside a waitlist. */
export async function assertCapacityRespected(cluster) {
  expect(await cluster.queryRows('table audit.violations')).toEqual([]);
}

/** Without being prompted, each open chat holds the server's messages from its oldest one on. */
export async function waitForChatsToConverge(cluster, members) {
  const rows = await cluster.queryRows('select id, thread_id from messages order by seq');
  for (const { threadId, getSync } of members) {
    const serverIds = rows.filter((row) => row.thread_id === threadId).map((row) => row.id);
    const listHeldIds = () =>
      getSync()
        .store.getState()
        .log.messages.map(({ id }) => id);

    await expect.poll(() => listHeldIds().at(-1)).toBe(serverIds.at(-1));
    await expect
      .poll(() => serverIds.join().endsWith(listHeldIds().join()), { message: 'The log has a gap' })
      .toBe(true);
  }
}
