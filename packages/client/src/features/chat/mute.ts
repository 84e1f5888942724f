import type { ThreadView } from '@turnout/domain/chat/thread.ts';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { setThreadMutedCommand } from './commands.ts';

/** Includes a change that is waiting to be sent. */
export function useIsThreadMuted(thread: ThreadView): boolean {
  const entry = useOutboxEntries(
    setThreadMutedCommand,
    ({ threadId }) => threadId === thread.id,
  ).at(-1);
  return entry?.refusal === null ? entry.payload.isMuted : thread.isMuted;
}
