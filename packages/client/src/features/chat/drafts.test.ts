import { focusManager } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { getDrafts } from './drafts.ts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Types "Hey" a character at a time. `writes` holds each value that has been stored. */
async function typeDraft() {
  const writes = [];
  const storage = {
    getItem: async () => null,
    setItem: async (_key, json) => writes.push(JSON.parse(json)),
  };
  const { setDraft } = getDrafts({ storage, signal: new AbortController().signal });
  for (const text of ['H', 'He', 'Hey']) {
    setDraft('chat', text);
    await vi.advanceTimersByTimeAsync(100);
  }
  return { setDraft, writes };
}

test('a burst of keystrokes stores only its first and last text', async () => {
  const { writes } = await typeDraft();

  await vi.runAllTimersAsync();

  expect(writes).toEqual([{ chat: 'H' }, { chat: 'Hey' }]);
});

test('an emptied draft is stored at once', async () => {
  const { setDraft, writes } = await typeDraft();

  setDraft('chat', '');
  await vi.advanceTimersByTimeAsync(0);

  expect(writes.at(-1)).toEqual({});
});

test('a draft is stored at once when the app enters the background', async () => {
  const { writes } = await typeDraft();

  focusManager.setFocused(false);
  await vi.advanceTimersByTimeAsync(0);

  expect(writes.at(-1)).toEqual({ chat: 'Hey' });
});
