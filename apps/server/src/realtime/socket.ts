import type { Duplex } from 'node:stream';
import type { WebSocket } from '@fastify/websocket';
import type { SendFrame, ServerFrame } from '@turnout/domain/realtime/frames.ts';

/** A reader with more than this waiting is dropped. It reconnects and catches up over HTTP. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

export interface Socket {
  webSocket: WebSocket;
  /** The TCP stream under `webSocket`. */
  stream: Duplex;
}

export interface AuthenticatedSocket extends Socket {
  userId: string;
  sessionId: string;
}

export interface SocketHandlers {
  /** Called for one frame at a time. An `ApiError` that it throws is sent as an `error` frame. */
  onSendFrame?: (frame: SendFrame) => Promise<void>;
  onClose: () => void;
}

export interface SocketRoute {
  /** A Fastify path, whose parameters `onOpen` receives unvalidated. */
  path: string;
  /** Called once the socket is authenticated. The route sends `ready` when it has subscribed. */
  onOpen: (socket: AuthenticatedSocket, params: unknown) => SocketHandlers | undefined;
}

export function encodeFrame(frame: ServerFrame): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

export function sendFrame(socket: Socket, frame: ServerFrame): void {
  sendEncodedFrames(socket, [encodeFrame(frame)]);
}

export function broadcastFrame(sockets: readonly Socket[], frame: ServerFrame): void {
  const frames = [encodeFrame(frame)];
  for (const socket of sockets) sendEncodedFrames(socket, frames);
}

/** Corks the stream, so that all of `frames` take one system call. */
export function sendEncodedFrames({ webSocket, stream }: Socket, frames: readonly Buffer[]): void {
  if (webSocket.readyState !== webSocket.OPEN) return;
  if (webSocket.bufferedAmount > MAX_BUFFERED_BYTES) return webSocket.terminate();
  stream.cork();
  for (const frame of frames) webSocket.send(frame, { binary: false });
  stream.uncork();
}
