import { existsSync } from 'node:fs';
import path from 'node:path';
import { pino } from 'pino';
import { createDiskPhotoStore } from './adapters/disk-photo-store.ts';
import { createSmtpMailer } from './adapters/smtp-mailer.ts';
import { systemClock } from './adapters/system-clock.ts';
import { parseSettings } from './core/settings.ts';
import { createServer } from './create-server.ts';
import { connectDatabase } from './db/database.ts';

const WEB_ROOT = path.resolve(import.meta.dirname, '../../web/dist');

const settings = parseSettings(process.env);
const logger = pino();
const db = connectDatabase(settings.databaseUrl, logger);
const server = await createServer({
  settings,
  db,
  logger,
  clock: systemClock,
  mailer: createSmtpMailer(settings),
  photos: createDiskPhotoStore(settings.photoDirectory),
  webRoot: existsSync(WEB_ROOT) ? WEB_ROOT : undefined,
});
await server.listen();

async function shutDownServer(): Promise<void> {
  await server.close();
  await db.destroy();
}

process.once('SIGINT', () => void shutDownServer());
process.once('SIGTERM', () => void shutDownServer());
