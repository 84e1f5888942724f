import { ApiError } from '@turnout/domain/api/errors.ts';
import { expect, test } from 'vitest';
import { persistQueries, restoreQueries } from './persistence.ts';
import { createQueryClient } from './query-client.ts';

function createPersistedClient() {
  const storedValues = new Map();
  const storage = {
    getItem: async (key) => storedValues.get(key) ?? null,
    setItem: async (key, value) => void storedValues.set(key, value),
    removeItem: async (key) => void storedValues.delete(key),
    getAllKeys: async () => [...storedValues.keys()],
  };
  const queryClient = createQueryClient();
  persistQueries(queryClient, storage);

  async function readAfterRestart(queryKey) {
    const restartedClient = createQueryClient();
    await restoreQueries(restartedClient, storage);
    return restartedClient.getQueryData(queryKey);
  }
  return { queryClient, storedValues, readAfterRestart };
}

test('a response is restored however old it is', async () => {
  const { queryClient, readAfterRestart } = createPersistedClient();

  queryClient.setQueryData(['getEvent'], { title: 'Run' }, { updatedAt: 1 });

  expect(await readAfterRestart(['getEvent'])).toEqual({ title: 'Run' });
});

test('only the first page of a list is stored', async () => {
  const { queryClient, readAfterRestart } = createPersistedClient();

  queryClient.setQueryData(['getFeed'], {
    pages: ['first', 'second'],
    pageParams: [null, 'cursor'],
  });

  expect(await readAfterRestart(['getFeed'])).toEqual({ pages: ['first'], pageParams: [null] });
});

test("beyond 200 queries the oldest are dropped, except for each endpoint's newest", async () => {
  const { queryClient, readAfterRestart } = createPersistedClient();
  queryClient.setQueryData(['getFeed'], 'feed', { updatedAt: 1 });

  for (let index = 0; index <= 200; index += 1) {
    queryClient.setQueryData(['getEvent', index], 'event', { updatedAt: 2 + index });
  }

  expect(await readAfterRestart(['getEvent', 0])).toBeUndefined();
  expect(await readAfterRestart(['getEvent', 1])).toBe('event');
  expect(await readAfterRestart(['getFeed'])).toBe('feed');
});

test('a response that the user may no longer see is deleted from storage', async () => {
  const { queryClient, readAfterRestart } = createPersistedClient();
  queryClient.setQueryData(['getEvent'], { title: 'Run' });

  const queryFn = () => Promise.reject(new ApiError('not-found', 'Not found'));
  await expect(queryClient.query({ queryKey: ['getEvent'], queryFn })).rejects.toThrow();

  expect(await readAfterRestart(['getEvent'])).toBeUndefined();
});

test('a damaged cache is dropped', async () => {
  const { storedValues, readAfterRestart } = createPersistedClient();
  storedValues.set('damaged', '{"version":');

  await readAfterRestart(['getEvent']);

  expect(storedValues.size).toBe(0);
});
