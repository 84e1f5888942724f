import path from 'node:path';
import { ApiError } from '@turnout/domain/api/errors.ts';
import type { Message } from '../app/src/control-contract.ts';
import { SAMPLE_ACCOUNTS } from '../sample-data/accounts.ts';
import { loadSampleData } from '../sample-data/load.ts';
import { loadSampleOffers } from '../sample-data/offers.ts';
import { createLocalEnvironment } from '../support/local-environment.ts';
import { startMailbox } from '../support/mailbox.ts';
import type { Controls } from './control-api.ts';
import type { DevDatabase } from './database.ts';
import { toMessage } from './messages.ts';
import { startRestartableServer, watchServerSource } from './restartable-server.ts';

const PHOTO_ROOT = path.resolve(import.meta.dirname, '../../.data/photos');

export interface Backend extends Controls {
  getServerUrl: () => Promise<string>;
}

/** Starts the mailbox and the server, and loads the sample data. */
export async function startBackend(
  { database, isEmpty, publicUrl }: { database: DevDatabase; isEmpty: boolean; publicUrl: string },
  cleanup: AsyncDisposableStack,
): Promise<Backend> {
  const messages: Message[] = [];
  // The sample accounts' own sign-up codes are of no use to the developer.
  let isRecordingMessages = false;
  const mailbox = await startMailbox((mail) => {
    if (!isRecordingMessages) return;
    const message = toMessage(mail);
    messages.unshift(message);
    if (message.code) console.log(`One-time code for ${message.recipient}: ${message.code}`);
  });
  cleanup.defer(mailbox.close);

  const server = startRestartableServer(() => ({
    ...createLocalEnvironment({
      databaseUrl: database.url,
      smtpUrl: mailbox.smtpUrl,
      photoDirectory: path.join(PHOTO_ROOT, database.id),
      port: 0,
    }),
    PUBLIC_URL: publicUrl,
    CLOCK_OFFSET_MS: String(database.getClockOffsetMs()),
  }));
  cleanup.defer(server.stop);

  async function refreshSampleData(): Promise<void> {
    const serverUrl = await server.getUrl();
    const now = new Date(Date.now() + database.getClockOffsetMs());
    if (isEmpty) return;
    await loadSampleOffers(database.url, now);
    await loadSampleData({ serverUrl, mailbox, now }).catch(warnIfRefused);
  }
  await refreshSampleData();
  isRecordingMessages = true;
  cleanup.defer(watchServerSource(server));

  return {
    getServerUrl: server.getUrl,
    getState: () => ({
      databaseId: database.id,
      databaseName: database.name,
      clockOffsetMs: database.getClockOffsetMs(),
      sampleAccounts: isEmpty ? [] : SAMPLE_ACCOUNTS,
    }),
    listMessages: () => messages,
    advanceClock: async (durationMs) => {
      await server.advanceClock(durationMs);
      await database.addClockOffset(durationMs);
      await refreshSampleData();
    },
  };
}

/** A developer's own changes can make the API refuse a sample, which must not prevent a start. */
function warnIfRefused(error: unknown): void {
  if (!(error instanceof ApiError)) throw error;
  console.warn(`Some sample data was not loaded (${error.code}): ${error.message}`);
}
