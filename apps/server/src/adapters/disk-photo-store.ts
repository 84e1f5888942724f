import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoStore } from '../core/services.ts';

/** Names start with a random hexadecimal id, so this gives 256 evenly filled subdirectories. */
const SHARD_NAME_LENGTH = 2;

export function createDiskPhotoStore(directory: string): PhotoStore {
  function getFilePath(fileName: string): string {
    return path.join(directory, fileName.slice(0, SHARD_NAME_LENGTH), fileName);
  }

  return {
    writeFile: async (fileName, bytes) => {
      const filePath = getFilePath(fileName);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, bytes, { flush: true });
    },
    readFile: (fileName) => readFile(getFilePath(fileName)),
    deleteFile: (fileName) => rm(getFilePath(fileName), { force: true }),
  };
}
