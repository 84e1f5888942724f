import { Logger, run, type Runner } from 'graphile-worker';
import type { Services } from '../core/services.ts';

const CONCURRENCY = 2;

/** Starts the job runner. Across all processes, one of them calls `runDueWork` each minute. */
export function startWorker(services: Services, runDueWork: () => Promise<void>): Promise<Runner> {
  return run({
    connectionString: services.settings.databaseUrl,
    concurrency: CONCURRENCY,
    maxPoolSize: CONCURRENCY + 1,
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') services.logger.warn(message);
    }),
    taskList: { 'run-due-work': runDueWork },
    crontab: '* * * * * run-due-work ?max=1',
  });
}
