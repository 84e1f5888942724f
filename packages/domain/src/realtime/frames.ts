import { z } from 'zod';
import type { ErrorCode } from '../api/errors.ts';
import { messageContentSchema, type Message } from '../chat/message.ts';
import { idSchema } from '../validation/id.ts';
import type { UserTopic } from './topics.ts';

const sendFrameSchema = messageContentSchema.safeExtend({
  type: z.literal('msg'),
  /** The message's id, which makes the frame safe to repeat. The server creates one if omitted. */
  id: idSchema.optional(),
});
export type SendFrame = z.infer<typeof sendFrameSchema>;

export const clientFrameSchema = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('auth'), token: z.string() }),
    z.object({ type: z.literal('ping') }),
    sendFrameSchema,
  ],
  'A frame must be a JSON object whose type is "auth", "ping" or "msg"',
);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export type ServerFrame =
  /** The socket is subscribed, so the client fetches what it has missed. It can be sent again. */
  | { type: 'ready' }
  /** The reply to the client's `ping`. */
  | { type: 'ping' }
  /** A new message, or a new state of an earlier one. */
  | { type: 'msg'; message: Message }
  | { type: 'changed'; topic: UserTopic }
  /** `id` is that of the refused `msg` frame, if it had one. */
  | { type: 'error'; code: ErrorCode; message: string; id?: string };
