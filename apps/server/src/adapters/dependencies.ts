import { createLogger } from '../core/logger.ts';
import type { Dependencies } from '../core/services.ts';
import type { Settings } from '../core/settings.ts';
import { connectDatabase } from '../db/database.ts';
import { createDiskPhotoStore } from './disk-photo-store.ts';
import { createSmtpMailer } from './smtp-mailer.ts';
import { systemClock } from './system-clock.ts';

/** The production adapters. The caller must destroy `db`. */
export function createDependencies(settings: Settings): Dependencies {
  const logger = createLogger(settings.logLevel);
  return {
    settings,
    logger,
    db: connectDatabase(settings.databaseUrl, logger),
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    photos: createDiskPhotoStore(settings.photoDirectory),
  };
}
