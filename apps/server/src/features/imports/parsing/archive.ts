import path from 'node:path/posix';
import { partition, sumBy } from 'es-toolkit';
import yauzl from 'yauzl';
import { FileError, getFailureReason } from './file-error.ts';
import {
  createFailure,
  MAX_ACTIVITY_COUNT,
  TOO_MANY_ACTIVITIES_REASON,
  type ImportItem,
} from './item.ts';
import { readStravaTable, type StravaRow } from './strava-table.ts';
import { TRACK_FILE_NAME } from './track-file.ts';
import { readRange, type ByteRange } from './unpack.ts';

const STRAVA_TABLE_NAME = /(^|\/)activities\.csv$/;
const ARCHIVE_NAME = /\.zip$/i;
/** macOS adds a metadata file with this prefix for each file that it compresses. */
const METADATA_NAME = /(^|\/)\._/;

interface ArchiveFile {
  name: string;
  range: ByteRange;
}

/** Reads the archive's directory and Strava's table. No activity file is unpacked yet. */
export async function listArchiveItems(filePath: string): Promise<ImportItem[]> {
  const [[table], files] = partition(await listRelevantFiles(filePath), ({ name }) =>
    STRAVA_TABLE_NAME.test(name),
  );
  const items = table ? await listStravaItems(filePath, table, files) : files.map(toFileItem);
  if (items.length === 0) throw new FileError('This archive holds no GPX, TCX or FIT files');
  if (items.length > MAX_ACTIVITY_COUNT) throw new FileError(TOO_MANY_ACTIVITIES_REASON);
  return items;
}

async function listRelevantFiles(filePath: string): Promise<ArchiveFile[]> {
  const zip = await yauzl.openPromise(filePath, { autoClose: false });
  try {
    const files: ArchiveFile[] = [];
    for await (const entry of zip.eachEntry()) {
      if (!isRelevant(entry.fileName)) continue;
      if (files.length > MAX_ACTIVITY_COUNT) throw new FileError(TOO_MANY_ACTIVITIES_REASON);
      if (!entry.canDecodeFileData()) {
        throw new FileError('This archive has a password or an unusual compression. Zip it again.');
      }
      const { fileDataStart: start } = await zip.readLocalFileHeaderPromise(entry, {
        minimal: true,
      });
      const isDeflated = entry.compressionMethod !== 0;
      files.push({
        name: entry.fileName,
        range: { start, length: entry.compressedSize, isDeflated },
      });
    }
    // Entries that share their bytes would turn a small upload into unlimited work.
    if (sumBy(files, ({ range }) => range.length) > zip.fileSize) {
      throw new Error(`The entries of ${filePath} overlap`);
    }
    return files;
  } finally {
    zip.close();
  }
}

/** A nested archive is listed only so that it is refused by name. */
function isRelevant(name: string): boolean {
  const patterns = [TRACK_FILE_NAME, STRAVA_TABLE_NAME, ARCHIVE_NAME];
  return patterns.some((pattern) => pattern.test(name)) && !METADATA_NAME.test(name);
}

async function listStravaItems(
  filePath: string,
  table: ArchiveFile,
  allFiles: ArchiveFile[],
): Promise<ImportItem[]> {
  const directory = path.dirname(table.name);
  const plannedRoutesDirectory = path.join(directory, 'routes/');
  const files = allFiles.filter(({ name }) => !name.startsWith(plannedRoutesDirectory));
  try {
    const rows = readStravaTable(await readRange(filePath, table.range), MAX_ACTIVITY_COUNT + 1);
    return matchRowsToFiles(rows, files, directory);
  } catch (error) {
    return [createFailure(table.name, getFailureReason(error)), ...files.map(toFileItem)];
  }
}

/** Manual entries come last, so that they never displace a recording of the same time. */
function matchRowsToFiles(
  rows: StravaRow[],
  files: ArchiveFile[],
  directory: string,
): ImportItem[] {
  const [manualRows, fileRows] = partition(rows, (row) => row.fileName === '');
  const rowsByName = new Map(fileRows.map((row) => [path.join(directory, row.fileName), row]));
  const missingNames = new Set(rowsByName.keys()).difference(
    new Set(files.map(({ name }) => name)),
  );
  return [
    ...files.map((file): ImportItem => ({
      kind: 'file',
      ...file,
      stravaRow: rowsByName.get(file.name),
    })),
    ...[...missingNames].map((name) =>
      createFailure(name, 'This file is missing from the archive'),
    ),
    ...manualRows.map((stravaRow): ImportItem => ({
      kind: 'manual',
      name: formatManualEntryName(stravaRow),
      stravaRow,
    })),
  ];
}

function formatManualEntryName({ name, date }: StravaRow): string {
  return `${name || 'Manual entry'} (${date || 'no date'})`;
}

function toFileItem(file: ArchiveFile): ImportItem {
  return { kind: 'file', ...file };
}
