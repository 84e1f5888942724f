import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiClient } from '@turnout/domain/api/client.ts';
import type { LinkTarget, ShareLink } from '@turnout/domain/links/link.ts';

/** Resolving an invite link also accepts it, for which `api` needs a session. */
export function useLinkTarget(api: ApiClient, { kind, id }: ShareLink): UseQueryResult<LinkTarget> {
  return useQuery({
    queryKey: ['link-target', kind, id],
    queryFn: () =>
      kind === 'invite'
        ? api.acceptInviteLink({ params: { token: id } })
        : api.getLinkTarget({ params: { kind, id } }),
    // A link is resolved once each time that it is opened.
    staleTime: 'static',
    gcTime: 0,
    meta: { isTransient: true },
  });
}
