import { createWriteStream } from 'node:fs';
import { glob, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Services } from '../../core/services.ts';

/** Inside the photo directory, because that is the volume which every process shares. */
function getUploadDirectory(services: Services): string {
  return path.join(services.settings.photoDirectory, 'imports');
}

export function getUploadPath(services: Services, importId: string): string {
  return path.join(getUploadDirectory(services), importId);
}

export async function writeUpload(
  services: Services,
  importId: string,
  chunks: AsyncIterable<Uint8Array>,
): Promise<void> {
  await mkdir(getUploadDirectory(services), { recursive: true });
  await pipeline(chunks, createWriteStream(getUploadPath(services, importId), { flush: true }));
}

export function deleteUpload(services: Services, importId: string): Promise<void> {
  return rm(getUploadPath(services, importId), { force: true });
}

export function listUploadIds(services: Services): Promise<string[]> {
  return Array.fromAsync(glob('*', { cwd: getUploadDirectory(services) }));
}
