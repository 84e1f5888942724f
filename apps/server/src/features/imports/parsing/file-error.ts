/** A fault in a user's file. Its message is the reason that the user reads. */
export class FileError extends Error {
  override readonly name = 'FileError';
}

/** The decoders throw errors of many kinds on bad bytes, whose messages mean nothing to a user. */
export function getFailureReason(error: unknown): string {
  return error instanceof FileError ? error.message : 'This file is damaged or incomplete';
}
