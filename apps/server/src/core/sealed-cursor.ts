import { hkdfSync } from 'node:crypto';
import { memoize } from 'es-toolkit';
import { compactDecrypt, CompactEncrypt } from 'jose';
import type { SystemContext } from './context.ts';
import { createInvalidCursorError } from './paging.ts';

const KEY_BYTE_COUNT = 32;
/** Every cursor is padded to this length, which would otherwise show the size of its numbers. */
const PADDED_LENGTH = 160;

const getCursorKey = memoize((secret: string) => {
  const keyBytes = hkdfSync('sha256', secret, '', 'cursor', KEY_BYTE_COUNT);
  return crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
});

/** Encrypts a cursor whose position the client must not learn. */
export async function sealCursor(ctx: SystemContext, cursor: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(cursor.padEnd(PADDED_LENGTH)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(await getCursorKey(ctx.services.settings.jwtSecret));
}

export async function unsealCursor(ctx: SystemContext, sealedCursor: string): Promise<string> {
  try {
    const options = { keyManagementAlgorithms: ['dir'] };
    const { plaintext } = await compactDecrypt(
      sealedCursor,
      await getCursorKey(ctx.services.settings.jwtSecret),
      options,
    );
    return Buffer.from(plaintext).toString().trimEnd();
  } catch {
    throw createInvalidCursorError();
  }
}
