import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { coalesceCalls } from '../../core/coalesce.ts';
import { useSession } from '../../core/session/context.ts';
import { createSessionScoped } from '../../core/session/session-scoped.ts';
import { readJson } from '../../platform/storage.ts';
import { getChatKey, type ChatReference } from './chat-reference.ts';

const STORAGE_KEY = 'chat-drafts';

type DraftsByChatKey = Record<string, string | undefined>;

const getDraftStore = createSessionScoped(({ storage, signal }) => {
  const store = createStore<DraftsByChatKey>(() => ({}));
  const restoration = readJson<DraftsByChatKey>(storage, STORAGE_KEY)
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
export function useDraft(chat: ChatReference): [text: string, setText: (text: string) => void] {
  const store = getDraftStore(useSession());
  const key = getChatKey(chat);
  return [
    useStore(store, (drafts) => drafts[key] ?? ''),
    (text) => store.setState({ [key]: text === '' ? undefined : text }),
  ];
}
