import { ApiError, hasErrorCode } from '@turnout/domain/api/errors.ts';
import { clientFrameSchema, type ClientFrame } from '@turnout/domain/realtime/frames.ts';
import { CLOSE_CODES } from '@turnout/domain/realtime/protocol.ts';
import { idSchema } from '@turnout/domain/validation/id.ts';
import { attempt } from 'es-toolkit';
import type { Logger } from 'pino';
import { z } from 'zod';
import { reportFailure } from '../core/failures.ts';
import { sendFrame, type Socket, type SocketHandlers } from './socket.ts';

const AUTH_TIMEOUT_MS = 10_000;
/** Beyond this the socket is no longer read, so TCP slows the sender down. */
const MAX_QUEUED_FRAME_COUNT = 16;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

const frameSchema = z.compile(clientFrameSchema);
const frameIdSchema = z.object({ id: idSchema });

/** Rejects with `unauthenticated` for a bad token. Resolves with no handlers if it closed the socket. */
type Authenticate = (token: string) => Promise<SocketHandlers | undefined>;

/** Handles a socket's frames one at a time, in order. The first one must be `auth`. */
export function readFrames(socket: Socket, authenticate: Authenticate, logger: Logger): void {
  const { webSocket } = socket;
  const queuedTexts: string[] = [];
  let handlers: SocketHandlers | undefined;
  const authTimer = setTimeout(closeAsUnauthenticated, AUTH_TIMEOUT_MS);

  function closeAsUnauthenticated(): void {
    webSocket.close(
      CLOSE_CODES.unauthenticated,
      'The first frame must be auth, with a valid token',
    );
  }

  async function handleFirstFrame(json: unknown): Promise<void> {
    clearTimeout(authTimer);
    const frame = frameSchema.safeParse(json).data;
    if (frame?.type !== 'auth') return closeAsUnauthenticated();
    try {
      handlers = await authenticate(frame.token);
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) return closeAsUnauthenticated();
      reportFailure(error, logger);
      webSocket.close(INTERNAL_ERROR_CLOSE_CODE);
    }
  }

  async function handleFrame(json: unknown, { onSendFrame }: SocketHandlers): Promise<void> {
    try {
      const frame = parseFrame(json);
      if (frame.type === 'ping') sendFrame(socket, { type: 'ping' });
      else if (frame.type === 'msg' && onSendFrame) await onSendFrame(frame);
      else throw new ApiError('invalid-input', `A frame of type "${frame.type}" is not expected`);
    } catch (error) {
      const { code, message } = error instanceof ApiError ? error : reportFailure(error, logger);
      sendFrame(socket, {
        type: 'error',
        code,
        message,
        id: frameIdSchema.safeParse(json).data?.id,
      });
    }
  }

  async function drainQueue(): Promise<void> {
    for (let text = queuedTexts[0]; text !== undefined; text = queuedTexts[0]) {
      const json = parseJson(text);
      await (handlers ? handleFrame(json, handlers) : handleFirstFrame(json));
      queuedTexts.shift();
      if (!handlers) queuedTexts.length = 0;
    }
    webSocket.resume();
  }

  webSocket.on('message', (data: Buffer) => {
    // A client can keep sending after the server has started to close the socket.
    if (webSocket.readyState !== webSocket.OPEN) return;
    queuedTexts.push(data.toString());
    if (queuedTexts.length > MAX_QUEUED_FRAME_COUNT) webSocket.pause();
    if (queuedTexts.length === 1) void drainQueue();
  });
  webSocket.on('close', () => {
    clearTimeout(authTimer);
    handlers?.onClose();
  });
}

/** Returns null for invalid JSON, which no frame schema accepts. */
function parseJson(text: string): unknown {
  const [, json] = attempt((): unknown => JSON.parse(text));
  return json;
}

function parseFrame(json: unknown): ClientFrame {
  const { data, error } = frameSchema.safeParse(json);
  if (error) throw new ApiError('invalid-input', error.issues[0]?.message ?? 'Invalid frame');
  return data;
}
