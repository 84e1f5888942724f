import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startSocketAttempt } from './socket-attempt.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startAttempt() {
  const webSocket = { send: vi.fn(), close: vi.fn() };
  const onEnd = vi.fn();
  startSocketAttempt(webSocket, 'token', { onFrame: () => {}, onEnd });
  const receiveFrame = (type) => webSocket.onmessage({ data: JSON.stringify({ type }) });
  return { webSocket, onEnd, receiveFrame };
}

test('an attempt that never becomes ready ends after 10 s', () => {
  const { onEnd } = startAttempt();

  vi.advanceTimersByTime(10_000);

  expect(onEnd).toHaveBeenCalledOnce();
});

test('a silent socket is pinged, and closed when no reply comes', () => {
  const { webSocket, onEnd, receiveFrame } = startAttempt();
  receiveFrame('ready');

  vi.advanceTimersByTime(30_000);

  expect(webSocket.send).toHaveBeenCalledExactlyOnceWith('{"type":"ping"}');
  expect(webSocket.close).toHaveBeenCalledOnce();
  expect(onEnd).toHaveBeenCalledOnce();
});

test('a reply to the ping keeps the socket open', () => {
  const { onEnd, receiveFrame } = startAttempt();
  receiveFrame('ready');

  vi.advanceTimersByTime(25_000);
  receiveFrame('ping');
  vi.advanceTimersByTime(25_000);

  expect(onEnd).not.toHaveBeenCalled();
});
