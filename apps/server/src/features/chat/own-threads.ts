import { sql, type AliasedRawBuilder } from 'kysely';
import { selectThreadMembers } from '../../access/threads.ts';

interface OwnThread {
  id: string;
  lastSeq: number;
  /** The time of the last message, or of the user's joining if that is later. */
  activeAt: Date;
}

/** The threads that `userId` may read, as a table named `threads`. */
export function selectOwnThreads(userId: string): AliasedRawBuilder<OwnThread, 'threads'> {
  // `offset 0` keeps the lookup by primary key, where the planner would otherwise hash every thread.
  // `active_at` is truncated because a cursor holds milliseconds.
  return sql<OwnThread>`(
    select id, kind, last_seq, date_trunc('milliseconds', greatest(last_message_at, joined_at)) as active_at
    from ${selectThreadMembers({ userId })} as members,
      lateral (
        select id, kind, last_seq, last_message_at from threads where id = members.thread_id offset 0
      ) as thread
  )`.as('threads');
}
