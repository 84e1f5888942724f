/** A failure that the developer can fix. Its one-line message is printed with no stack trace. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

/** The `code` of a system error or a PostgreSQL error, or else the empty string. */
export function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}
