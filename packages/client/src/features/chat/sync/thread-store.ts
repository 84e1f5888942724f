import { hasErrorCode } from '@turnout/domain/api/errors.ts';
import type { Message } from '@turnout/domain/chat/message.ts';
import { delay } from 'es-toolkit/promise/delay';
import { limitAsync } from 'es-toolkit/promise/limitAsync';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { coalesceCalls } from '../../../core/coalesce.ts';
import type { SessionServices } from '../../../core/session/services.ts';
import {
  applyChanges,
  applyFrames,
  EMPTY_LOG,
  mergeMessages,
  prependPage,
  trimLog,
  type ThreadLog,
} from './thread-log.ts';

/** A burst of frames is drawn and stored at most once in this interval. */
const FRAME_BATCH_INTERVAL_MS = 50;

export interface ThreadState {
  log: ThreadLog;
  /** The failure of the last fetch of changes. */
  error: Error | null;
  isFetching: boolean;
}

/** Holds one thread's log, and every operation that changes it. */
export interface ThreadStore {
  store: StoreApi<ThreadState>;
  /** Fetches the changes after the log's cursor. It never rejects: see `ThreadState.error`. */
  fetchChanges: () => Promise<void>;
  fetchOlderMessages: () => Promise<void>;
  receiveFrame: (message: Message) => void;
  /** Stores the server's response to the user's own change at once, and leaves the cursor as it is. */
  storeMessage: (message: Message) => void;
  setReadSeq: (readSeq: number) => void;
  /** Frees all but the newest page. */
  dropOlderMessages: () => void;
}

export function createThreadStore(
  { api, queryClient }: SessionServices,
  threadId: string,
): ThreadStore {
  const params = { id: threadId };
  // The query cache is stored on the device, so a thread opens offline on a cold start.
  const queryKey = ['threadLog', threadId];
  const store = createStore<ThreadState>(() => ({
    log: queryClient.getQueryData<ThreadLog>(queryKey) ?? EMPTY_LOG,
    error: null,
    isFetching: false,
  }));
  const getLog = (): ThreadLog => store.getState().log;
  const frameMessages: Message[] = [];

  function setLog(log: ThreadLog): void {
    store.setState({ log });
    queryClient.setQueryData(queryKey, trimLog(log));
  }

  /** A frame that overtook a response could report a change to a message which is not held yet. */
  const runExclusively = limitAsync(async (task: () => void | Promise<void>) => task(), 1);

  async function loadChanges(): Promise<void> {
    const { syncCursor: after, blocksHash } = getLog();
    store.setState({ isFetching: true });
    try {
      const changes = await api.listMessageChanges({ params, query: { after, blocksHash } });
      setLog(applyChanges(getLog(), changes));
      store.setState({ error: null, isFetching: false });
    } catch (error) {
      if (hasErrorCode(error, 'not-found')) setLog(EMPTY_LOG);
      store.setState({
        error: error instanceof Error ? error : new Error(String(error)),
        isFetching: false,
      });
    }
  }

  async function loadOlderPage(): Promise<void> {
    const { hasOlder, messages } = getLog();
    if (!hasOlder) return;
    const page = await api.listMessages({ params, query: { cursor: messages[0]?.seq } });
    setLog(prependPage(getLog(), page));
  }

  function applyReceivedFrames(): void {
    const { log, hasGap } = applyFrames(getLog(), frameMessages.splice(0));
    setLog(log);
    if (hasGap) void fetchChanges();
  }

  const fetchChanges = coalesceCalls(() => runExclusively(loadChanges));
  const flushFrames = coalesceCalls(async () => {
    await runExclusively(applyReceivedFrames);
    await delay(FRAME_BATCH_INTERVAL_MS);
  });

  return {
    store,
    fetchChanges,
    fetchOlderMessages: () => runExclusively(loadOlderPage),
    receiveFrame: (message) => {
      frameMessages.push(message);
      void flushFrames();
    },
    storeMessage: (message) => setLog(mergeMessages(getLog(), [message])),
    setReadSeq: (readSeq) => setLog({ ...getLog(), readSeq }),
    dropOlderMessages: () => setLog(trimLog(getLog())),
  };
}
