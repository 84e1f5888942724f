import { createDiskPhotoStore } from '@turnout/server/adapters/disk-photo-store.ts';
import { createSmtpMailer } from '@turnout/server/adapters/smtp-mailer.ts';
import { parseSettings } from '@turnout/server/core/settings.ts';
import { createServer } from '@turnout/server/create-server.ts';
import { connectDatabase } from '@turnout/server/db/database.ts';
import { milliseconds } from 'date-fns/milliseconds';
import { pino } from 'pino';
import { createAdjustableClock } from '../../dev/support/adjustable-clock.ts';
import { createTemporaryDatabase } from '../../dev/support/databases.ts';
import { createLocalEnvironment } from '../../dev/support/local-environment.ts';
import { startMailbox } from '../../dev/support/mailbox.ts';
import { createPhotoDirectory } from '../../dev/support/photo-directory.ts';
import { createTestApiClient } from './api-client.ts';

/**
 * Starts the real server in this process, with its own database, SMTP mailbox and port.
 * `now` sets its clock, `extraEnvironment` adds settings, `templateDatabase` names the database
 * to clone, and other options go to `createServer`.
 */
export async function startTestServer({
  now,
  extraEnvironment,
  templateDatabase = process.env.TEST_TEMPLATE_DATABASE,
  ...serverOptions
} = {}) {
  const database = await createTemporaryDatabase(templateDatabase);
  const mailbox = await startMailbox();
  const photoDirectory = await createPhotoDirectory();
  const environment = {
    ...createLocalEnvironment({
      databaseUrl: database.url,
      smtpUrl: mailbox.smtpUrl,
      photoDirectory: photoDirectory.path,
      port: 0,
    }),
    ...extraEnvironment,
  };
  const settings = parseSettings(environment);
  const logger = pino({ level: 'error' });
  const db = connectDatabase(database.url, logger);
  const clock = createAdjustableClock(now && new Date(now));
  const mailer = createSmtpMailer(settings);
  const photos = createDiskPhotoStore(settings.photoDirectory);

  const server = await createServer({
    settings,
    db,
    clock,
    logger,
    mailer,
    photos,
    ...serverOptions,
  });
  const url = await server.listen();
  // The operating system chooses the port, so the public URL is known only after listening.
  settings.publicUrl = url;

  return {
    url,
    db,
    clock,
    mailbox,
    /** Pass to `startServerProcess` for a second process on the same database. */
    environment,
    services: server.services,
    anonymousApi: createTestApiClient({ url }),
    /** Moves the clock by a date-fns duration, such as `{ hours: 2 }`, and runs the work now due. */
    advanceClock: async (duration) => {
      clock.advanceBy(milliseconds(duration));
      await server.runDueWork();
    },
    close: async () => {
      await server.close();
      await db.destroy();
      await mailbox.close();
      await photoDirectory.remove();
      await database.drop();
    },
  };
}
