import { migrateDatabase } from '../db/migrate.ts';
import { connectBus } from '../realtime/bus.ts';
import type { Dependencies, Services } from './services.ts';
import { createSessionFinder } from './session-finder.ts';
import { importTokenKey } from './sessions.ts';

/** Migrates the database and connects to the bus, which the caller must close. */
export async function openServices(dependencies: Dependencies): Promise<Services> {
  const { db, settings, logger } = dependencies;
  await migrateDatabase(db);
  const tokenKey = await importTokenKey(settings.jwtSecret);
  return {
    ...dependencies,
    tokenKey,
    findSession: createSessionFinder(db, tokenKey),
    bus: await connectBus(settings.databaseUrl, logger),
  };
}
