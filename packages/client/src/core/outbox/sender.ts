import { ApiError, hasErrorCode, NetworkError } from '@turnout/domain/api/errors.ts';
import { computeBackoffMs } from '../backoff.ts';
import type { OutboxEntry } from './entry.ts';

/** After this many unexpected failures an entry is refused, so that it stops holding up its lane. */
const MAX_UNEXPECTED_FAILURE_COUNT = 4;

interface SenderOptions {
  findNextEntry: () => OutboxEntry | undefined;
  sendEntry: (entry: OutboxEntry) => Promise<void>;
  /** Called when an entry is accepted (`error` is null) or refused. */
  settleEntry: (entry: OutboxEntry, error: ApiError | null) => Promise<void>;
  signal: AbortSignal;
}

/** Sends one lane's entries, one at a time. */
export interface Sender {
  /** Sends now, without waiting for a pending backoff. */
  resume: () => void;
}

export function createSender({
  findNextEntry,
  sendEntry,
  settleEntry,
  signal,
}: SenderOptions): Sender {
  let entryInFlight: OutboxEntry | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let unexpectedFailureCount = 0;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  function classifyFailure(error: unknown): ApiError | 'retry' {
    // An expired session keeps its entries for the user's next sign-in.
    if (error instanceof NetworkError || hasErrorCode(error, 'unavailable', 'unauthenticated'))
      return 'retry';
    if (error instanceof ApiError && error.code !== 'internal') return error;
    unexpectedFailureCount += 1;
    if (unexpectedFailureCount < MAX_UNEXPECTED_FAILURE_COUNT) return 'retry';
    return new ApiError('internal', "Something went wrong, and this wasn't sent");
  }

  async function attemptEntry(entry: OutboxEntry): Promise<void> {
    const outcome = await sendEntry(entry).then(() => null, classifyFailure);
    if (signal.aborted) return;
    if (outcome === 'retry') {
      entryInFlight = undefined;
      retryTimer = setTimeout(sendNextEntry, computeBackoffMs(failureCount));
      failureCount += 1;
      return;
    }
    failureCount = 0;
    unexpectedFailureCount = 0;
    await settleEntry(entry, outcome);
    entryInFlight = undefined;
    sendNextEntry();
  }

  function sendNextEntry(): void {
    if (entryInFlight || signal.aborted) return;
    clearTimeout(retryTimer);
    entryInFlight = findNextEntry();
    if (entryInFlight) void attemptEntry(entryInFlight);
  }

  return { resume: sendNextEntry };
}
