import { focusManager } from '@tanstack/react-query';
import { throttle } from 'es-toolkit/function/throttle';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { coalesceCalls } from '../../core/coalesce.ts';
import { useSession } from '../../core/session/context.ts';
import { createSessionScoped } from '../../core/session/session-scoped.ts';
import { readJson } from '../../platform/storage.ts';
import { getChatKey, type ChatReference } from './chat-reference.ts';

const STORAGE_KEY = 'chat-drafts';
/** Typing writes to the disk at most once in this interval. */
const WRITE_INTERVAL_MS = 1_000;

type DraftsByChatKey = Record<string, string | undefined>;

export const getDrafts = createSessionScoped(({ storage, signal }) => {
  const store = createStore<DraftsByChatKey>(() => ({}));
  const restoration = readJson<DraftsByChatKey>(storage, STORAGE_KEY)
    .then((drafts) => store.setState({ ...drafts, ...store.getState() }))
    .catch(console.warn);
  const writeDrafts = coalesceCalls(async () => {
    await restoration;
    if (signal.aborted) return;
    await storage.setItem(STORAGE_KEY, JSON.stringify(store.getState())).catch(console.warn);
  });
  const scheduleWrite = throttle(() => void writeDrafts(), WRITE_INTERVAL_MS, { signal });
  // A phone suspends timers in the background, where the system can end the process.
  signal.addEventListener('abort', focusManager.subscribe(scheduleWrite.flush));

  function setDraft(key: string, text: string): void {
    store.setState({ [key]: text === '' ? undefined : text });
    scheduleWrite();
    // Otherwise a sent message could return as a draft after a restart.
    if (text === '') scheduleWrite.flush();
  }

  return { store, setDraft };
});

/** The unsent text of a thread's composer. It outlives the screen and the app's process. */
export function useDraft(chat: ChatReference): [text: string, setText: (text: string) => void] {
  const { store, setDraft } = getDrafts(useSession());
  const key = getChatKey(chat);
  return [useStore(store, (drafts) => drafts[key] ?? ''), (text) => setDraft(key, text)];
}
