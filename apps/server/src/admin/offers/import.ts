import { readFile, stat } from 'node:fs/promises';
import { logAdminAction } from '../action-log.ts';
import { runWithDatabase } from '../context.ts';
import type { DateOrder } from './dates.ts';
import { parseOffers } from './parse.ts';
import { formatChanges, summarizeChanges } from './report.ts';
import { applyOfferChanges, planOfferChanges } from './save.ts';

const MAX_FILE_MEGABYTES = 20;

interface ImportOptions {
  timeZone: string;
  dateOrder?: DateOrder;
  encoding: string;
  dryRun?: boolean;
}

export async function importOfferFile(
  filePath: string,
  { timeZone, dateOrder, encoding, dryRun }: ImportOptions,
): Promise<void> {
  const rows = parseOffers(await readText(filePath, encoding), { timeZone, dateOrder });
  const changes = await runWithDatabase(async (ctx) => {
    const plannedChanges = await planOfferChanges(ctx, rows);
    if (dryRun) return plannedChanges;
    await applyOfferChanges(ctx, plannedChanges);
    const detail = summarizeChanges(plannedChanges);
    await logAdminAction(ctx, { command: 'offers import', subject: filePath, detail });
    return plannedChanges;
  });
  console.log(`${formatChanges(changes)}\n\n${summarizeChanges(changes)}.`);
  if (dryRun) console.log('This was a dry run: nothing was saved.');
}

async function readText(filePath: string, encoding: string): Promise<string> {
  if ((await stat(filePath)).size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new Error(`The file is larger than the limit of ${MAX_FILE_MEGABYTES} MB.`);
  }
  const decoder = new TextDecoder(encoding, { fatal: true });
  const bytes = await readFile(filePath);
  try {
    return decoder.decode(bytes);
  } catch {
    throw new Error(
      `The file is not ${encoding} text. Save it as "CSV UTF-8", or name its encoding: ` +
        '--encoding windows-1252 for Excel\'s "CSV", --encoding utf-16le for its "Unicode Text".',
    );
  }
}
