import { expect, test } from 'vitest';
import { createQueryClient } from './query-client.ts';
import { updateCachedEntities } from './update-entities.ts';

function renameEntity(queryClient, id) {
  updateCachedEntities(
    queryClient,
    (value) => value.id === id,
    (entity) => ({ ...entity, title: 'New' }),
  );
}

test('an entity is updated in every response that embeds it', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['detail'], { id: 'a', title: 'Old' });
  queryClient.setQueryData(['list'], {
    items: [{ event: { id: 'a', title: 'Old' } }, { id: 'b' }],
  });

  renameEntity(queryClient, 'a');

  expect(queryClient.getQueryData(['detail'])).toEqual({ id: 'a', title: 'New' });
  expect(queryClient.getQueryData(['list'])).toEqual({
    items: [{ event: { id: 'a', title: 'New' } }, { id: 'b' }],
  });
});

test('an invalidated query stays invalidated', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['detail'], { id: 'a' });
  await queryClient.invalidateQueries();

  renameEntity(queryClient, 'a');

  expect(queryClient.getQueryState(['detail']).isInvalidated).toBe(true);
});
