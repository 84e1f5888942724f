import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, type Runner } from 'graphile-worker';
import type { Services } from '../core/services.ts';

const CONCURRENCY = 2;
const RESTART_DELAY_MS = 1_000;

export interface Worker {
  /** Finishes the jobs in flight. */
  stop: () => Promise<void>;
}

/**
 * Starts the job runner. Across all processes, one of them calls `runDueWork` each minute.
 * A runner stops itself when it cannot record a job's outcome, and is then started again.
 */
export async function startWorker(
  services: Services,
  runDueWork: () => Promise<void>,
): Promise<Worker> {
  const stopRequest = Promise.withResolvers<'stop'>();
  const logFailure = (error: unknown): undefined => {
    services.logger.warn({ err: error }, 'Job runner failed');
  };

  async function superviseRunner(initialRunner: Runner): Promise<void> {
    let runner: Runner | undefined = initialRunner;
    for (;;) {
      const runnerEnd = runner?.promise.catch(logFailure) ?? sleep(RESTART_DELAY_MS);
      if ((await Promise.race([stopRequest.promise, runnerEnd])) === 'stop') break;
      runner = await startRunner(services, runDueWork).catch(logFailure);
    }
    await runner?.stop().catch(logFailure);
  }

  const supervision = superviseRunner(await startRunner(services, runDueWork));
  return {
    stop: () => {
      stopRequest.resolve('stop');
      return supervision;
    },
  };
}

function startRunner(services: Services, runDueWork: () => Promise<void>): Promise<Runner> {
  return run({
    connectionString: services.settings.databaseUrl,
    concurrency: CONCURRENCY,
    maxPoolSize: CONCURRENCY + 1,
    noHandleSignals: true,
    // Without batching, a failure to record an outcome is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') services.logger.warn(message);
    }),
    taskList: { 'run-due-work': runDueWork },
    crontab: '* * * * * run-due-work ?max=1',
  });
}
