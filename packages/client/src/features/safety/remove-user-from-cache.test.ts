import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { removeUserFromCache } from './remove-user-from-cache.ts';

function applyBlock(items) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['list'], { pages: [{ items }] });
  removeUserFromCache(queryClient, 'blocked');
  return queryClient.getQueryData(['list']).pages[0].items;
}

test.each([
  ['the user', { id: 'blocked' }],
  ['their post', { authorId: 'blocked' }],
  ['their post in the feed', { kind: 'post', post: { authorId: 'blocked' } }],
  ['their event in the feed', { kind: 'event', event: { hostId: 'blocked' } }],
  ['the direct thread', { kind: 'direct', peer: { id: 'blocked' } }],
  ['their request notification', { path: '/people/blocked' }],
])('a list loses %s', (_name, item) => {
  expect(applyBlock([item, { id: 'other' }])).toEqual([{ id: 'other' }]);
});

test('an event that the reader has joined stays, without the avatar', () => {
  const event = { hostId: 'blocked', registration: { status: 'going' } };

  const items = applyBlock([{ ...event, attendees: [{ id: 'blocked' }] }]);

  expect(items).toEqual([{ ...event, attendees: [] }]);
});

test('a thread loses the preview of their message', () => {
  expect(applyBlock([{ lastMessage: { senderId: 'blocked' } }])).toEqual([{ lastMessage: null }]);
});
