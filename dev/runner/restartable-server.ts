import { fork } from 'node:child_process';
import { watch } from 'node:fs';
import path from 'node:path';
import { debounce, noop } from 'es-toolkit/function';
import { superviseProcess } from './supervised-process.ts';

const SERVER_ENTRY = path.resolve(import.meta.dirname, '../server.ts');
const SOURCE_DIRECTORIES = ['../../apps/server/src', '../../packages/domain/src'];
/** A save or a checkout changes several files at once. */
const WATCH_DEBOUNCE_MS = 200;

export interface RestartableServer {
  /** Waits for a start or restart in progress. Rejects when the server failed to start. */
  getUrl: () => Promise<string>;
  /** Resolves once the server has run the work that became due. */
  advanceClock: (durationMs: number) => Promise<void>;
  restart: () => Promise<void>;
  stop: () => Promise<void>;
}

interface ForkedServer extends Pick<RestartableServer, 'advanceClock' | 'stop'> {
  url: string;
}

/** Runs `dev/server.ts` in a child process. `getEnvironment` is called for each start. */
export function startRestartableServer(
  getEnvironment: () => Record<string, string>,
): RestartableServer {
  let currentServer = forkServer(getEnvironment());
  // A server that failed to start has already exited.
  const stopServer = (): Promise<void> => currentServer.then((server) => server.stop(), noop);

  return {
    getUrl: async () => (await currentServer).url,
    advanceClock: async (durationMs) => (await currentServer).advanceClock(durationMs),
    restart: async () => {
      currentServer = stopServer().then(() => forkServer(getEnvironment()));
      await currentServer;
    },
    stop: stopServer,
  };
}

async function forkServer(environment: Record<string, string>): Promise<ForkedServer> {
  const child = fork(SERVER_ENTRY, { env: { ...process.env, ...environment } });
  const { failure, stop } = superviseProcess(child, 'The server');
  const receiveMessage = (): Promise<string> =>
    Promise.race([new Promise<string>((resolve) => child.once('message', resolve)), failure]);

  return {
    url: await receiveMessage(),
    advanceClock: async (durationMs) => {
      if (child.connected) child.send(durationMs);
      await receiveMessage();
    },
    stop,
  };
}

/** Restarts `server` when its source or a migration changes. Returns a function that stops watching. */
export function watchServerSource(server: RestartableServer): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const restartServer = (): void => {
    server.restart().then(
      () => console.log('Restarted the server.'),
      () => console.error('The server failed to start. It restarts on the next save.'),
    );
  };
  const handleChange = debounce(restartServer, WATCH_DEBOUNCE_MS, { signal });
  for (const directory of SOURCE_DIRECTORIES) {
    watch(path.resolve(import.meta.dirname, directory), { recursive: true, signal }, handleChange);
  }
  return () => controller.abort();
}
