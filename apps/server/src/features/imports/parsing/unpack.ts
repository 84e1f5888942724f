import { createReadStream } from 'node:fs';
import type { Duplex } from 'node:stream';
import { createGunzip, createInflateRaw } from 'node:zlib';
import { FileError } from './file-error.ts';

const MAX_UNPACKED_MB = 50;
const MAX_UNPACKED_BYTES = MAX_UNPACKED_MB * 1024 ** 2;

/** Where a file's bytes are in an upload. */
export interface ByteRange {
  start: number;
  length: number;
  isDeflated: boolean;
}

export function isGzip(bytes: Buffer): boolean {
  return bytes.toString('hex', 0, 2) === '1f8b';
}

export function isZip(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 2) === 'PK';
}

export async function readRange(
  filePath: string,
  { start, length, isDeflated }: ByteRange,
): Promise<Buffer<ArrayBuffer>> {
  if (length === 0) return Buffer.alloc(0);
  const source = createReadStream(filePath, { start, end: start + length - 1 });
  return collectChunks(isDeflated ? source.compose<Duplex>(createInflateRaw()) : source);
}

/** Removes at most one layer of gzip. Each further layer would multiply the unpacked size. */
export async function unpackFile(content: Buffer<ArrayBuffer>): Promise<Buffer<ArrayBuffer>> {
  const bytes = isGzip(content) ? await collectChunks(createGunzip().end(content)) : content;
  if (isGzip(bytes) || isZip(bytes)) {
    throw new FileError('This is an archive inside an archive. Unpack it, then import its files.');
  }
  return bytes;
}

/** Counts the bytes as they arrive, because the size that an archive states can be false. */
async function collectChunks(stream: AsyncIterable<Buffer>): Promise<Buffer<ArrayBuffer>> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > MAX_UNPACKED_BYTES) {
      throw new FileError(`This file is too large. The limit is ${MAX_UNPACKED_MB} MB unpacked.`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
