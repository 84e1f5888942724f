import { focusManager } from '@tanstack/react-query';
import type { ClientFrame, ServerFrame } from '@turnout/domain/realtime/frames.ts';
import { CLOSE_CODES } from '@turnout/domain/realtime/protocol.ts';
import { computeBackoffMs } from '../backoff.ts';
import type { SessionServices } from '../session/services.ts';
import { startSocketAttempt, type SocketAttempt } from './socket-attempt.ts';

interface SocketListeners {
  onFrame: (frame: ServerFrame) => void;
  /** Called when a connection ends or an attempt fails. Frames may be lost until the next `ready`. */
  onDisconnect?: () => void;
}

/** An authenticated socket that reconnects with backoff until it or its session is closed. */
export interface Socket {
  /** Returns false, and sends nothing, unless the server has sent `ready`. */
  sendFrame: (frame: ClientFrame) => boolean;
  /** Drops the connection and opens a new one at once. */
  reconnect: () => void;
  close: () => void;
}

export function openSocket(
  { api, connectivity, platform, signal, token }: SessionServices,
  path: string,
  { onFrame, onDisconnect }: SocketListeners,
): Socket {
  const url = platform.serverUrl.replace(/^http/, 'ws') + path;
  let attempt: SocketAttempt | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isReady = false;

  function startAttempt(): void {
    if (signal.aborted) return;
    const listeners = { onFrame: handleFrame, onEnd: handleEnd };
    attempt = startSocketAttempt(platform.network.openSocket(url), token, listeners);
  }

  function endAttempt(): void {
    clearTimeout(retryTimer);
    attempt?.close();
    attempt = undefined;
    isReady = false;
  }

  function restartAttempt(): void {
    endAttempt();
    startAttempt();
    onDisconnect?.();
  }

  function handleFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      isReady = true;
      failureCount = 0;
    }
    onFrame(frame);
  }

  function handleEnd(code?: number): void {
    endAttempt();
    retryTimer = setTimeout(startAttempt, computeBackoffMs(failureCount));
    failureCount += 1;
    // Only an HTTP refusal ends the session, since a late `auth` frame gets this code too.
    if (code === CLOSE_CODES.unauthenticated) api.getMe().catch(() => undefined);
    onDisconnect?.();
  }

  function closeSocket(): void {
    endAttempt();
    signal.removeEventListener('abort', closeSocket);
    for (const unsubscribe of unsubscribers) unsubscribe();
  }

  // A socket that looks open may not have survived the background or a change of network.
  const unsubscribers = [
    platform.network.subscribeToChanges(restartAttempt),
    focusManager.subscribe((isFocused) => {
      if (isFocused) restartAttempt();
    }),
    connectivity.subscribeToReconnect(() => {
      if (!attempt) restartAttempt();
    }),
  ];
  signal.addEventListener('abort', closeSocket);
  startAttempt();

  return {
    sendFrame: (frame) => {
      if (isReady) attempt?.sendFrame(frame);
      return isReady;
    },
    reconnect: restartAttempt,
    close: closeSocket,
  };
}
