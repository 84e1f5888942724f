import { createDependencies } from '../adapters/dependencies.ts';
import { createSystemContext, type SystemWriteContext } from '../core/context.ts';
import { openServices } from '../core/open-services.ts';
import { parseSettings } from '../core/settings.ts';
import { runInTransaction } from '../core/transaction.ts';
import { checkResources } from '../startup-checks.ts';

/**
 * Runs `work` in one transaction with all of the server's settings. Unlike `runWithDatabase`, its
 * changes signal the running server processes, so they reach open sockets.
 */
export async function runWithServices<Result>(
  work: (ctx: SystemWriteContext) => Promise<Result>,
): Promise<Result> {
  const dependencies = createDependencies(parseSettings(process.env));
  await using db = dependencies.db;
  await checkResources(dependencies.settings, db);
  const services = await openServices(dependencies);
  try {
    return await runInTransaction(createSystemContext(services), work);
  } finally {
    await services.bus.close();
  }
}
