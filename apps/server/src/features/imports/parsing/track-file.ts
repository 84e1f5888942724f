import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { FileError } from './file-error.ts';
import { readFit } from './fit.ts';
import { readGpx } from './gpx.ts';
import { readTcx } from './tcx.ts';
import type { Track } from './track.ts';
import { unpackFile } from './unpack.ts';

export const TRACK_FILE_NAME = /\.(gpx|tcx|fit)(\.gz)*$/i;

const XML_ROOT = /<(?:[\w.-]{1,64}:)?(?<root>gpx|TrainingCenterDatabase)[\s/>]/;

/** Reads a GPX, TCX or FIT file, gzipped or not, whatever its name. Returns at least one track. */
export async function readTrackFile(content: Buffer<ArrayBuffer>): Promise<Track[]> {
  const tracks = await readTracks(await unpackFile(content));
  if (tracks.length === 0) throw new FileError('This file holds no activity');
  return tracks;
}

async function readTracks(bytes: Buffer<ArrayBuffer>): Promise<Track[]> {
  if (bytes.length === 0) throw new FileError('This file is empty');
  if (bytes.toString('latin1', 8, 12) === '.FIT') return readFit(bytes);

  const text = legacyHookDecode(bytes);
  const root = XML_ROOT.exec(text)?.groups?.root;
  if (!root) throw new FileError("This isn't a GPX, TCX or FIT file, or a ZIP archive of them");
  return root === 'gpx' ? readGpx(text) : readTcx(text);
}
