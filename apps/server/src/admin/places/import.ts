import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { getGazetteer } from '../../features/places/gazetteer/load.ts';
import { logAdminAction } from '../action-log.ts';
import { runWithDatabase } from '../context.ts';
import { readGeoNames } from './geonames.ts';
import { createLabeller, type ImportedPlace } from './labels.ts';
import { readOpenStreetMap } from './openstreetmap.ts';
import { insertNewPlaces, optimizePlaceIndexes } from './save.ts';
import type { SourcePlace } from './source-place.ts';

const BATCH_SIZE = 2000;
const PROGRESS_INTERVAL_MS = 2000;

interface ImportCounts {
  recordCount: number;
  /** The records that are named places of an imported kind. */
  placeCount: number;
  addedCount: number;
}

export async function importPlaceFile(filePath: string): Promise<void> {
  if (/\.(zip|gz|bz2)$/i.test(filePath))
    throw new Error('Unpack the file, then import its content.');
  const summary = await runWithDatabase(async (ctx) => {
    const counts = await importPlaces(ctx.db, readPlaces(filePath)).catch((cause: unknown) => {
      throw new Error('Nothing was imported', { cause });
    });
    const detail = summarizeCounts(counts);
    await logAdminAction(ctx, { command: 'places import', subject: filePath, detail });
    return detail;
  });
  console.log(`${summary}.`);
}

/** Streams the file's records, and prints the progress to standard error. */
async function* readPlaces(filePath: string): AsyncGenerator<SourcePlace | null> {
  const { size } = await stat(filePath);
  const file = createReadStream(filePath);
  const decoder = new TextDecoderStream('utf-8', { fatal: true });
  const text = Readable.from(ReadableStream.from<Buffer<ArrayBuffer>>(file).pipeThrough(decoder));
  const readRecords = /\.(geo)?json$/i.test(filePath) ? readOpenStreetMap : readGeoNames;

  let recordCount = 0;
  const printProgress = (): void => {
    console.error(`Read ${Math.floor((100 * file.bytesRead) / size)}% (${recordCount} records)`);
  };
  const timer = setInterval(printProgress, PROGRESS_INTERVAL_MS);
  try {
    for await (const place of readRecords(text)) {
      recordCount += 1;
      yield place;
    }
  } finally {
    clearInterval(timer);
  }
  if (recordCount > 0) printProgress();
}

async function importPlaces(
  db: Database,
  records: AsyncIterable<SourcePlace | null>,
): Promise<ImportCounts> {
  // A concurrent import waits, since it could not see this one's rows. Searches do not wait.
  await sql`lock table imported_places in share row exclusive mode`.execute(db);
  const gazetteer = await getGazetteer();
  const labelPlace = createLabeller(gazetteer);
  const counts = { recordCount: 0, placeCount: 0, addedCount: 0 };
  let batch: ImportedPlace[] = [];

  async function saveBatch(): Promise<void> {
    counts.placeCount += batch.length;
    counts.addedCount += await insertNewPlaces(db, gazetteer, batch);
    batch = [];
  }

  for await (const record of records) {
    counts.recordCount += 1;
    const place = record && labelPlace(record);
    if (place) batch.push(place);
    if (batch.length === BATCH_SIZE) await saveBatch();
  }
  await saveBatch();

  if (counts.recordCount === 0) {
    throw new Error('The file has no GeoNames lines, and no GeoJSON "features"');
  }
  if (counts.placeCount === 0) {
    throw new Error(
      'No record is a named park, sports ground or neighbourhood (see docs/admin.md)',
    );
  }
  await optimizePlaceIndexes(db);
  return counts;
}

function summarizeCounts({ recordCount, placeCount, addedCount }: ImportCounts): string {
  return [
    `${addedCount} added`,
    `${placeCount - addedCount} already known`,
    `${recordCount - placeCount} skipped (unnamed, private or of another kind)`,
  ].join(', ');
}
