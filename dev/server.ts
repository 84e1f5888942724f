// The server's development entry point. `runner/restartable-server.ts` forks it.
import { createDiskPhotoStore } from '@turnout/server/adapters/disk-photo-store.ts';
import { createSmtpMailer } from '@turnout/server/adapters/smtp-mailer.ts';
import { parseSettings } from '@turnout/server/core/settings.ts';
import { createServer } from '@turnout/server/create-server.ts';
import { connectDatabase } from '@turnout/server/db/database.ts';
import { once } from 'es-toolkit';
import { pino } from 'pino';
import { createSmsToMailSender } from './runner/messages.ts';
import { createAdjustableClock } from './support/adjustable-clock.ts';

const settings = parseSettings(process.env);
const logger = pino({ level: 'warn' });
const db = connectDatabase(settings.databaseUrl, logger);
const clock = createAdjustableClock(new Date(Date.now() + Number(process.env.CLOCK_OFFSET_MS)));
const mailer = createSmtpMailer(settings);
const server = await createServer({
  settings,
  db,
  logger,
  mailer,
  sms: createSmsToMailSender(mailer),
  photos: createDiskPhotoStore(settings.photoDirectory),
  clock,
});
await server.runDueWork();
process.send?.(await server.listen());

// The parent's only message is a duration by which to move the clock.
process.on('message', (durationMs: number) => {
  clock.advanceBy(durationMs);
  void server
    .runDueWork()
    .catch(console.error)
    .then(() => process.send?.('clock-advanced'));
});

const shutDownServer = once(async () => {
  await server.close();
  await db.destroy();
  process.exit();
});
for (const eventName of ['SIGINT', 'SIGTERM', 'disconnect']) {
  process.on(eventName, () => void shutDownServer());
}
