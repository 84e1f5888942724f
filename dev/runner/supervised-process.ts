import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { noop } from 'es-toolkit/function';
import { StartupError } from './startup-error.ts';

const KILL_TIMEOUT_MS = 5000;

export interface SupervisedProcess {
  /** Rejects when the process exits. Race it against whatever depends on the process. */
  failure: Promise<never>;
  stop: () => Promise<void>;
}

export function superviseProcess(child: ChildProcess, displayName: string): SupervisedProcess {
  const exited = once(child, 'exit');
  const failure = exited.then(() => {
    const status = child.signalCode ?? `code ${child.exitCode}`;
    throw new StartupError(`${displayName} exited with ${status}. Its output is above.`);
  });
  // After `stop`, nothing awaits `failure`.
  failure.catch(noop);
  return {
    failure,
    stop: async () => {
      child.kill('SIGTERM');
      const killTimer = setTimeout(() => child.kill('SIGKILL'), KILL_TIMEOUT_MS);
      await exited;
      clearTimeout(killTimer);
    },
  };
}
