import type { WebSocket } from '@fastify/websocket';

const HEARTBEAT_INTERVAL_MS = 30_000;

/** Drops a socket that has not answered the previous protocol-level ping. */
export function startHeartbeat(webSockets: ReadonlySet<WebSocket>, signal: AbortSignal): void {
  const unansweredSockets = new WeakSet<WebSocket>();
  const timer = setInterval(() => {
    for (const webSocket of webSockets) {
      if (unansweredSockets.has(webSocket)) {
        webSocket.terminate();
      } else {
        unansweredSockets.add(webSocket);
        webSocket.once('pong', () => unansweredSockets.delete(webSocket)).ping();
      }
    }
  }, HEARTBEAT_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
}
