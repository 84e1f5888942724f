import type { QueryClient } from '@tanstack/react-query';
import type { CommunityView } from '@turnout/domain/communities/community.ts';
import { setCachedResponse } from '../../core/query/cache.ts';
import { updateCachedEntities } from '../../core/query/update-entities.ts';

/** `community` is null when the change has hidden it from the user. */
export async function storeCommunity(
  queryClient: QueryClient,
  community: CommunityView | null,
): Promise<void> {
  if (community) {
    const isMatch = (value: object): value is CommunityView =>
      'id' in value && value.id === community.id && 'memberCount' in value;
    updateCachedEntities(queryClient, isMatch, () => community);
    await setCachedResponse(
      queryClient,
      'getCommunity',
      { params: { id: community.id } },
      community,
    );
  }
  // A community's name and membership reach the feed, chats, posts, events and counters.
  void queryClient.invalidateQueries();
}
