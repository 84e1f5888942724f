import { access, constants, mkdir, readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { SettingsError, type Settings } from './core/settings.ts';
import type { Database } from './db/database.ts';

/**
 * Tries what the settings point to, and throws a `SettingsError` that names each failure.
 * SMTP is not tried: mail is queued and retried, so an outage there must not prevent a start.
 */
export async function checkResources(settings: Settings, db: Database): Promise<void> {
  const checksByVariable: Record<string, () => Promise<unknown>> = {
    DATABASE_URL: () => sql`select 1`.execute(db),
    PHOTO_DIR: async () => {
      await mkdir(settings.photoDirectory, { recursive: true });
      await access(settings.photoDirectory, constants.W_OK);
    },
    PAGE_DIR: async () => settings.pageDirectory && (await readdir(settings.pageDirectory)),
  };

  const faults: string[] = [];
  for (const [variable, runCheck] of Object.entries(checksByVariable)) {
    await runCheck().catch((error: Error) => {
      faults.push(`${variable}: ${error.message}`);
    });
  }
  if (faults.length > 0) throw new SettingsError(faults);
}
