import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { coalesceCalls } from '../../core/coalesce.ts';
import { useSession } from '../../core/session/context.ts';
import { createSessionScoped } from '../../core/session/session-scoped.ts';
import { readJson } from '../../platform/storage.ts';

const STORAGE_KEY = 'chat-drafts';

type DraftsByThreadId = Record<string, string | undefined>;

const getDraftStore = createSessionScoped(({ storage, signal }) => {
  const store = createStore<DraftsByThreadId>(() => ({}));
  const restoration = readJson<DraftsByThreadId>(storage, STORAGE_KEY)
    .then((drafts) => store.setState({ ...drafts, ...store.getState() }))
    .catch(console.warn);
  const writeDrafts = coalesceCalls(async () => {
    await restoration;
    if (signal.aborted) return;
    await storage.setItem(STORAGE_KEY, JSON.stringify(store.getState())).catch(console.warn);
  });
  store.subscribe(() => void writeDrafts());
  return store;
});

/** The unsent text of a thread's composer. It outlives the screen and the app's process. */
export function useDraft(threadId: string): [text: string, setText: (text: string) => void] {
  const store = getDraftStore(useSession());
  return [
    useStore(store, (drafts) => drafts[threadId] ?? ''),
    (text) => store.setState({ [threadId]: text === '' ? undefined : text }),
  ];
}
