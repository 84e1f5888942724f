import { mkdtempDisposable, type DisposableTempDir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** A temporary `PHOTO_DIR`. Disposing of it deletes the directory. */
export function createPhotoDirectory(): Promise<DisposableTempDir> {
  return mkdtempDisposable(path.join(tmpdir(), 'turnout-photos-'));
}
