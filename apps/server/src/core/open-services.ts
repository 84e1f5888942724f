import { migrateDatabase } from '../db/migrate.ts';
import { connectBus } from '../realtime/bus.ts';
import type { Dependencies, Services } from './services.ts';
import { importTokenKey } from './sessions.ts';

/** Migrates the database and connects to the bus, which the caller must close. */
export async function openServices(dependencies: Dependencies): Promise<Services> {
  const { db, settings, logger } = dependencies;
  await migrateDatabase(db);
  return {
    ...dependencies,
    tokenKey: await importTokenKey(settings.jwtSecret),
    bus: await connectBus(settings.databaseUrl, logger),
  };
}
