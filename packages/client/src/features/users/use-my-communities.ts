import type { CommunityView } from '@turnout/domain/communities/community.ts';
import { useApiList } from '../../core/query/hooks.ts';

/** Every community of the user, for a form's choices. Empty until the list has loaded. */
export function useMyCommunities(): CommunityView[] {
  return useApiList('listMyCommunities', {}).data?.pages[0]?.items ?? [];
}
