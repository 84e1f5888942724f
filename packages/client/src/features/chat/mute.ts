import type { ThreadView } from '@turnout/domain/chat/thread.ts';
import { useWaitingPayloads } from '../../core/outbox/hooks.ts';
import { setThreadMutedCommand } from './commands.ts';

/** Includes a change that is waiting to be sent. */
export function useIsThreadMuted(thread: ThreadView): boolean {
  const changes = useWaitingPayloads(
    setThreadMutedCommand,
    ({ threadId }) => threadId === thread.id,
  );
  return changes.at(-1)?.isMuted ?? thread.isMuted;
}
