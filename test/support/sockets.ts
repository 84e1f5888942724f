import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';

/** Opens a socket that records its frames and its close code. It is closed after the test. */
export async function openRawSocket(serverUrl, path) {
  const webSocket = new WebSocket(serverUrl.replace(/^http/, 'ws') + path);
  const frames = [];
  webSocket.addEventListener('message', ({ data }) => frames.push(JSON.parse(data)));
  let closeCode;
  webSocket.addEventListener('close', ({ code }) => {
    closeCode = code;
  });
  onTestFinished(() => webSocket.close());
  await once(webSocket, 'open');
  return {
    webSocket,
    getCloseCode: () => closeCode,
    sendFrame: (frame) => webSocket.send(JSON.stringify(frame)),
    listFrames: (type) => frames.filter((frame) => frame.type === type),
    listTexts: () => frames.flatMap((frame) => (frame.type === 'msg' ? frame.message.text : [])),
  };
}

/** Resolves once the server has sent `ready`. */
export async function openSocket(serverUrl, path, { token }) {
  const socket = await openRawSocket(serverUrl, path);
  socket.sendFrame({ type: 'auth', token });
  await expect.poll(() => socket.listFrames('ready')).not.toEqual([]);
  return socket;
}

export function openThreadSocket(serverUrl, threadId, user) {
  return openSocket(serverUrl, `/ws/threads/${threadId}`, user);
}
