import type { UseQueryResult } from '@tanstack/react-query';
import type { CommunityView } from '@turnout/domain/communities/community.ts';
import type { Command } from '../../core/outbox/command.ts';
import type { OutboxEntry } from '../../core/outbox/entry.ts';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { useApiQuery } from '../../core/query/hooks.ts';
import { createCommunityCommand } from './commands.ts';

/** The waiting and refused entries of `command` for one community, oldest first. */
export function useCommunityEntries<Payload extends { communityId: string }>(
  command: Command<Payload>,
  communityId: string,
): OutboxEntry<Payload>[] {
  return useOutboxEntries(command, (payload) => payload.communityId === communityId);
}

/** Makes no request while the community's creation is in the outbox, since it would find nothing. */
export function useCommunity(communityId: string): UseQueryResult<CommunityView> {
  const isUnsent = useCommunityEntries(createCommunityCommand, communityId).length > 0;
  return useApiQuery('getCommunity', { params: { id: communityId } }, { enabled: !isUnsent });
}
