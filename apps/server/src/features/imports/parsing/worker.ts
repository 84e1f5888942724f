// The entry point of the parser threads. `../parser-pool.ts` calls these functions by name.
import { access, stat } from 'node:fs/promises';
import { listArchiveItems } from './archive.ts';
import { FileError, getFailureReason } from './file-error.ts';
import { toImportedActivity } from './imported-activity.ts';
import { createFailure, type ImportItem, type ParsedItem, type Upload } from './item.ts';
import { getRowLabels, toManualTrack } from './strava-table.ts';
import { readTrackFile } from './track-file.ts';
import type { Track } from './track.ts';
import { isZip, readRange } from './unpack.ts';

/** The activities of one file are saved in one transaction. */
const MAX_TRACKS_PER_FILE = 500;
const SIGNATURE_LENGTH = 2;

export async function listItems({ filePath, fileName }: Upload): Promise<ImportItem[]> {
  const range = { start: 0, length: (await stat(filePath)).size, isDeflated: false };
  const signature = await readRange(filePath, { ...range, length: SIGNATURE_LENGTH });
  if (!isZip(signature)) return [{ kind: 'file', name: fileName, range }];
  return listArchiveItems(filePath).catch((error: unknown) => [
    createFailure(fileName, getFailureReason(error)),
  ]);
}

export async function parseItem({
  filePath,
  item,
}: {
  filePath: string;
  item: ImportItem;
}): Promise<ParsedItem[]> {
  if (item.kind === 'failure') return [item];
  // An unreadable volume is no fault of the user's file, so it rejects and the import is retried.
  await access(filePath);
  try {
    if (item.kind === 'manual') return [toParsedItem(item.name, toManualTrack(item.stravaRow))];
    const tracks = await readTrackFile(await readRange(filePath, item.range));
    if (tracks.length > MAX_TRACKS_PER_FILE) {
      throw new FileError(`One file can hold at most ${MAX_TRACKS_PER_FILE} activities`);
    }
    const labels = item.stravaRow && getRowLabels(item.stravaRow);
    return tracks.map((track) => toParsedItem(item.name, { ...track, ...labels }));
  } catch (error) {
    return [createFailure(item.name, getFailureReason(error))];
  }
}

function toParsedItem(name: string, track: Track): ParsedItem {
  try {
    return { kind: 'activity', name, activity: toImportedActivity(track) };
  } catch (error) {
    return createFailure(name, getFailureReason(error));
  }
}
