import type { Message } from '@turnout/domain/chat/message.ts';
import type { SystemWriteContext } from '../core/context.ts';
import type { Bus } from './bus.ts';
import { canFitInPayload } from './payload-size.ts';
import { publishAfterCommit, signalMessagesChanged } from './signals.ts';

/** `signalMessagesChanged` for one new message. The signal carries its `json`, which saves each process a read. */
export function relayMessage(ctx: SystemWriteContext, threadId: string, json: string): void {
  if (canFitInPayload(json)) publishAfterCommit(ctx, 'message-json', [json]);
  else signalMessagesChanged(ctx, [threadId]);
}

export function subscribeToRelayedMessages(bus: Bus, listener: (message: Message) => void): void {
  bus.subscribe('message-json', (items) => {
    for (const json of items) listener(JSON.parse(json) as Message);
  });
}
