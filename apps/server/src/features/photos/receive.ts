import { ApiError } from '@turnout/domain/api/errors.ts';
import { encodePhoto, type EncodedPhoto } from './encode.ts';

/** For all the uploads that this process is receiving or encoding. */
const MAX_BUFFERED_BYTES = 200 * 1024 * 1024;

let bufferedByteCount = 0;

/** Reads and encodes an upload. Past the memory budget it throws `unavailable`, which the app retries. */
export async function receivePhoto(chunks: AsyncIterable<Uint8Array>): Promise<EncodedPhoto[]> {
  const receivedChunks: Uint8Array[] = [];
  let receivedByteCount = 0;
  try {
    for await (const chunk of chunks) {
      receivedChunks.push(chunk);
      receivedByteCount += chunk.length;
      bufferedByteCount += chunk.length;
      if (bufferedByteCount > MAX_BUFFERED_BYTES) {
        throw new ApiError(
          'unavailable',
          'Too many photos are being uploaded. Try again in a moment.',
        );
      }
    }
    // `splice` empties the list, so that the bytes are held once while they wait to be encoded.
    return await encodePhoto(Buffer.concat(receivedChunks.splice(0)));
  } finally {
    bufferedByteCount -= receivedByteCount;
  }
}
