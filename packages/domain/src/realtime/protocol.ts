export const USER_SOCKET_PATH = '/ws/me';

export function getThreadSocketPath(threadId: string): string {
  return `/ws/threads/${threadId}`;
}

/** WebSocket close codes: 4000 plus the matching HTTP status. */
export const CLOSE_CODES = { unauthenticated: 4401, forbidden: 4403 } as const;
