import { hkdfSync } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';
import type { SystemContext } from './context.ts';
import { createInvalidCursorError } from './paging.ts';

const KEY_BYTE_COUNT = 32;
/** Every cursor is padded to this length, which would otherwise show the size of its numbers. */
const PADDED_LENGTH = 160;

/** Encrypts a cursor whose position the client must not learn. */
export function sealCursor(ctx: SystemContext, cursor: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(cursor.padEnd(PADDED_LENGTH)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveCursorKey(ctx));
}

export async function unsealCursor(ctx: SystemContext, sealedCursor: string): Promise<string> {
  try {
    const options = { keyManagementAlgorithms: ['dir'] };
    const { plaintext } = await compactDecrypt(sealedCursor, deriveCursorKey(ctx), options);
    return Buffer.from(plaintext).toString().trimEnd();
  } catch {
    throw createInvalidCursorError();
  }
}

function deriveCursorKey({ services }: SystemContext): Uint8Array {
  return new Uint8Array(
    hkdfSync('sha256', services.settings.jwtSecret, '', 'cursor', KEY_BYTE_COUNT),
  );
}
