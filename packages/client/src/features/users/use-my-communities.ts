import type { CommunityView } from '@turnout/domain/communities/community.ts';
import { useApiList } from '../../core/query/hooks.ts';

/** Every community of the user, for a form's choices. Empty until the list has loaded. */
export function useMyCommunities(): CommunityView[] {
  return useApiList('listMyCommunities', {}).data?.pages[0]?.items ?? [];
}

/** Every card of a list can call it: the list is fetched again only after it is invalidated. */
export function useIsCommunityHost(communityId: string | null): boolean {
  const { data } = useApiList(
    'listMyCommunities',
    {},
    { enabled: communityId !== null, staleTime: Infinity },
  );
  return (
    data?.pages[0]?.items.some(({ id, role }) => id === communityId && role === 'host') ?? false
  );
}
