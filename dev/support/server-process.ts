import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_ENTRY = path.resolve(import.meta.dirname, '../../apps/server/src/main.ts');
export const ADMIN_ENTRY = path.resolve(import.meta.dirname, '../../apps/server/src/admin/main.ts');
/** The same as in `npm start`. */
const NODE_FLAGS = ['--max-semi-space-size=16'];
const LISTENING_LOG_LINE = /Server listening at (http:[^"]+)/;
const ERROR_LOG_LINE = /^\{"level":[56]0,/;

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Null while it runs, and after a signal has killed it. */
  getExitCode: () => number | null;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Starts the production entry point in a child process, and resolves once it is listening. */
export async function startServerProcess(
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...NODE_FLAGS, SERVER_ENTRY], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', (code) =>
      reject(new Error(`Server exited with code ${code} before listening`)),
    );
    createInterface(child.stdout).on('line', (line) => {
      const listeningUrl = LISTENING_LOG_LINE.exec(line)?.[1];
      if (listeningUrl) resolve(listeningUrl);
      if (ERROR_LOG_LINE.test(line)) console.error(line);
    });
  });
  return {
    url,
    pid: child.pid,
    getExitCode: () => child.exitCode,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      await exited;
    },
  };
}
