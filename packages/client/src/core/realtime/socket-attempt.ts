import type { ClientFrame, ServerFrame } from '@turnout/domain/realtime/frames.ts';

const IDLE_INTERVAL_MS = 20_000;
/** The longest wait for `ready`, and for the reply to a `ping`. */
const REPLY_TIMEOUT_MS = 10_000;

interface AttemptListeners {
  onFrame: (frame: ServerFrame) => void;
  /** Called once, and not after `close`. `code` is undefined when the server stopped replying. */
  onEnd: (code?: number) => void;
}

/** One WebSocket, from opening until it closes or falls silent. */
export interface SocketAttempt {
  sendFrame: (frame: ClientFrame) => void;
  close: () => void;
}

export function startSocketAttempt(
  webSocket: WebSocket,
  token: string,
  { onFrame, onEnd }: AttemptListeners,
): SocketAttempt {
  let timer = setTimeout(endAttempt, REPLY_TIMEOUT_MS);

  function sendFrame(frame: ClientFrame): void {
    webSocket.send(JSON.stringify(frame));
  }

  function closeSocket(): void {
    clearTimeout(timer);
    webSocket.onopen = null;
    webSocket.onmessage = null;
    webSocket.onclose = null;
    webSocket.close();
  }

  function endAttempt(code?: number): void {
    closeSocket();
    onEnd(code);
  }

  /** A socket can die with no `close` event, and an app cannot see protocol-level pings. */
  function sendPing(): void {
    sendFrame({ type: 'ping' });
    timer = setTimeout(endAttempt, REPLY_TIMEOUT_MS);
  }

  webSocket.onopen = () => sendFrame({ type: 'auth', token });
  webSocket.onclose = ({ code }) => endAttempt(code);
  webSocket.onmessage = ({ data }) => {
    clearTimeout(timer);
    timer = setTimeout(sendPing, IDLE_INTERVAL_MS);
    onFrame(JSON.parse(String(data)) as ServerFrame);
  };
  return { sendFrame, close: closeSocket };
}
