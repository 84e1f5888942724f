import type { UserTopic } from '@turnout/domain/realtime/topics.ts';
import type { SystemWriteContext } from '../core/context.ts';
import type { BusTopic } from './bus.ts';

/** Tells the open apps of `userIds` to fetch the data of `topic` again. */
export function signalUsers(
  ctx: SystemWriteContext,
  topic: UserTopic,
  userIds: readonly string[],
): void {
  publishAfterCommit(ctx, `user:${topic}`, userIds);
}

/** Reports that messages of these threads were sent or took a new `changedSeq`. */
export function signalMessagesChanged(ctx: SystemWriteContext, threadIds: readonly string[]): void {
  publishAfterCommit(ctx, 'thread-messages', threadIds);
}

/**
 * Checks the rights of the thread's open sockets again. `userIds` are those who joined or left the
 * thread, whose chat lists are refreshed.
 */
export function signalThreadAccessChanged(
  ctx: SystemWriteContext,
  threadId: string,
  userIds: readonly string[],
): void {
  publishAfterCommit(ctx, 'thread-access', [threadId]);
  signalUsers(ctx, 'threads', userIds);
}

/**
 * Checks the sessions, rights and blocks of these users' open sockets again. After a change to a
 * block or a connection, pass both users.
 */
export function signalUserAccessChanged(ctx: SystemWriteContext, userIds: readonly string[]): void {
  publishAfterCommit(ctx, 'user-access', userIds);
  signalUsers(ctx, 'threads', userIds);
}

/** NOTIFY inside the transaction would hold a cluster-wide lock through its commit. */
export function publishAfterCommit(
  ctx: SystemWriteContext,
  topic: BusTopic,
  ids: readonly string[],
): void {
  ctx.runAfterCommit(() => ctx.services.bus.publish(topic, ids));
}
