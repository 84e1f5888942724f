import { existsSync } from 'node:fs';
import path from 'node:path';
import { createDependencies } from './adapters/dependencies.ts';
import { parseSettings, SettingsError } from './core/settings.ts';
import { createServer, type Server } from './create-server.ts';
import { checkResources } from './startup-checks.ts';

const WEB_ROOT = path.resolve(import.meta.dirname, '../../web/dist');
/** Shorter than the 30 s after which most supervisors send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startServer(): Promise<Server> {
  const dependencies = createDependencies(parseSettings(process.env));
  await checkResources(dependencies.settings, dependencies.db);

  const webRoot = existsSync(WEB_ROOT) ? WEB_ROOT : undefined;
  if (!webRoot) dependencies.logger.warn('Serving the API only: `npm run build` has not been run');
  const server = await createServer({ ...dependencies, webRoot });
  await server.listen();
  return server;
}

async function shutDownServer(server: Server): Promise<void> {
  const { db, logger } = server.services;
  logger.info('Shutting down');
  setTimeout(() => {
    logger.error(`Shutdown did not finish in ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
  await db.destroy();
}

/** A fault that the operator can correct is printed without a stack trace. */
function exitWithStartupError(error: NodeJS.ErrnoException): never {
  const isOperatorFault = error instanceof SettingsError || error.syscall === 'listen';
  console.error(isOperatorFault ? error.message : error);
  process.exit(1);
}

const server = await startServer().catch(exitWithStartupError);
// npm forwards a signal that the process group has also received, so a repeat must not end the process.
await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
await shutDownServer(server);
