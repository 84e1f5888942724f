export const API_PREFIX = '/api';

/** The device's position as `lat,lon`. A header keeps it out of URLs, logs and cache keys. */
export const POSITION_HEADER = 'turnout-position';

/** Comma-separated: the request's own key, and then those of the requests that it supersedes. */
export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

/** The server's time in Unix ms, on each successful response that may not be cached. */
export const SERVER_TIME_HEADER = 'turnout-time';

export function toAuthHeaders(token: string): { authorization: string } {
  return { authorization: `Bearer ${token}` };
}
