import { once } from 'node:events';

export default async function stopServer() {
  globalThis.serverProcess.disconnect();
  await once(globalThis.serverProcess, 'exit');
}
