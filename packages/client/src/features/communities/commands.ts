import type { CommunityFields } from '@turnout/domain/communities/community.ts';
import type { Command } from '../../core/outbox/command.ts';
import { storeCommunity } from './cache.ts';
import { decideMemberCommand, setRoleCommand } from './team/commands.ts';

interface CommunityPayload {
  communityId: string;
  /** Names the community in the list of unsent changes. */
  name: string;
}

export function getCommunitySubject({ communityId }: { communityId: string }): string {
  return `community:${communityId}`;
}

export const createCommunityCommand: Command<{ communityId: string; fields: CommunityFields }> = {
  type: 'communities.create',
  describe: ({ fields }) => `Start ${fields.name}`,
  getSubject: getCommunitySubject,
  createsSubject: true,
  async send({ api, queryClient }, { communityId, fields }) {
    const community = await api.createCommunity({ params: { id: communityId }, body: fields });
    await storeCommunity(queryClient, community);
  },
};

export const updateCommunityCommand: Command<
  CommunityPayload & { changes: Partial<CommunityFields> }
> = {
  type: 'communities.update',
  describe: ({ name }) => `Edit ${name}`,
  getSubject: getCommunitySubject,
  async send({ api, queryClient }, { communityId, changes }) {
    const community = await api.updateCommunity({ params: { id: communityId }, body: changes });
    await storeCommunity(queryClient, community);
  },
};

export const setMembershipCommand: Command<CommunityPayload & { isJoined: boolean }> = {
  type: 'communities.set-membership',
  describe: ({ name, isJoined }) => `${isJoined ? 'Join' : 'Leave'} ${name}`,
  getSubject: ({ communityId }) => `membership:${communityId}`,
  isCollapsible: true,
  async send({ api, queryClient }, { communityId, isJoined }) {
    const input = { params: { id: communityId } };
    const { community } = await (isJoined ? api.joinCommunity(input) : api.leaveCommunity(input));
    await storeCommunity(queryClient, community);
  },
};

export const communityCommands: Command[] = [
  createCommunityCommand,
  updateCommunityCommand,
  setMembershipCommand,
  setRoleCommand,
  decideMemberCommand,
];
