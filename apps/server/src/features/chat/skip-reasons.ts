import { ApiError } from '@turnout/domain/api/errors.ts';
import { zip } from 'es-toolkit';
import { sql } from 'kysely';
import {
  canReadThread,
  createThreadNotFoundError,
  isThreadReadOnly,
} from '../../access/threads.ts';
import { createIdTakenError } from '../../core/client-id.ts';
import type { SystemContext } from '../../core/context.ts';
import { createRateLimitError } from '../../core/rate-limit.ts';
import type { NewMessage } from './append.ts';
import { MESSAGE_LIMIT, type TargetThread } from './store.ts';

interface SkippedMessage {
  id: string;
  isIdInUse: boolean;
  isRepeated: boolean;
  canRead: boolean;
  isReadOnly: boolean;
}

/** Why `storeAllowedMessages` did not store each of `messages`. */
export async function findSkipReasons(
  { db, now }: SystemContext,
  { threadId, kind }: TargetThread,
  messages: NewMessage[],
): Promise<Map<NewMessage, 'repeated' | ApiError>> {
  const senderId = sql.ref<string>('skipped.senderId');
  const { rows } = await sql<SkippedMessage>`
    select
      skipped.id,
      messages.id is not null as is_id_in_use,
      (messages.thread_id = ${threadId} and messages.sender_id = ${senderId}) is true as is_repeated,
      ${canReadThread(senderId, threadId, kind)} as can_read,
      ${isThreadReadOnly(senderId, threadId, now)} as is_read_only
    from unnest(
      ${messages.map((message) => message.id)}::uuid[],
      ${messages.map((message) => message.senderId)}::uuid[]
    ) with ordinality as skipped (id, sender_id, position)
    left join messages on messages.id = skipped.id
    order by position
  `.execute(db);
  return new Map(zip(messages, rows.map(toSkipReason)));
}

function toSkipReason(message: SkippedMessage): 'repeated' | ApiError {
  // A message whose reply was lost was not refused, even if its sender has left the thread since.
  if (message.isRepeated) return 'repeated';
  if (!message.canRead) return createThreadNotFoundError();
  if (message.isReadOnly) {
    return new ApiError('forbidden', "You can't send messages in this chat any more");
  }
  return message.isIdInUse ? createIdTakenError(message.id) : createRateLimitError(MESSAGE_LIMIT);
}
