import type { QueryClient } from '@tanstack/react-query';
import type { ThreadView } from '@turnout/domain/chat/thread.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { isActiveStatus } from '@turnout/domain/events/spots.ts';
import { getDirectChatPath, getPersonPath } from '@turnout/domain/links/screen-paths.ts';
import { removeCachedItems, updateCachedEntities } from '../../core/query/update-entities.ts';

/** The fields by which an item of any list can belong to a user. */
interface CachedItem extends Partial<Pick<EventView, 'id' | 'hostId' | 'registration'>> {
  authorId?: string;
  peer?: ThreadView['peer'];
  path?: string;
  kind?: string;
  event?: CachedItem;
  post?: CachedItem;
}

/** Applies a block to the device's copy, which is all that an offline screen has. */
export function removeUserFromCache(queryClient: QueryClient, userId: string): void {
  removeCachedItems(queryClient, (item) => belongsToUser(item, userId));
  updateCachedEntities(
    queryClient,
    (value: Partial<ThreadView>): value is ThreadView => value.lastMessage?.senderId === userId,
    (thread) => ({ ...thread, lastMessage: null }),
  );
}

function belongsToUser(item: CachedItem, userId: string): boolean {
  if (item.kind === 'event' && item.event) return belongsToUser(item.event, userId);
  if (item.kind === 'post' && item.post) return belongsToUser(item.post, userId);
  // A joined event stays, so that the user can still leave it.
  if (item.hostId === userId) return !isActiveStatus(item.registration?.status ?? 'none');
  return (
    [item.id, item.authorId, item.peer?.id].includes(userId) ||
    item.path === getPersonPath(userId) ||
    item.path === getDirectChatPath(userId)
  );
}
