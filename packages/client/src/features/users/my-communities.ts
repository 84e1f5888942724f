import type { CommunityView } from '@turnout/domain/communities/community.ts';
import { getMainActivity } from '@turnout/domain/interests/activity.ts';
import { useApiList } from '../../core/query/hooks.ts';
import type { Option } from '../../ui/controls/option.ts';

/** Every community of the user, for a form's choices. Empty until the list has loaded. */
export function useMyCommunities(): CommunityView[] {
  return useApiList('listMyCommunities', {}).data?.pages[0]?.items ?? [];
}

export function useHostedCommunities(): CommunityView[] {
  return useMyCommunities().filter((community) => community.role === 'host');
}

export function toCommunityOption(community: CommunityView): Option<string> {
  return { value: community.id, label: community.name, activity: getMainActivity(community) };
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
