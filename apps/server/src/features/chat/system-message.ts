import { randomUUID } from 'node:crypto';
import type { SystemWriteContext } from '../../core/context.ts';
import { appendMessages } from './append.ts';

export async function postSystemMessage(
  ctx: SystemWriteContext,
  threadId: string,
  text: string,
): Promise<void> {
  await appendMessages(ctx, threadId, 'system', [{ id: randomUUID(), senderId: null, text }]);
}
