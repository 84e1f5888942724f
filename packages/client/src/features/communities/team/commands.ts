import type { TeamRole } from '@turnout/domain/communities/team-endpoints.ts';
import type { Command } from '../../../core/outbox/command.ts';

export interface MemberPayload {
  communityId: string;
  userId: string;
  /** Names the person in the list of unsent changes. */
  displayName: string;
}

const ROLE_NAMES: Record<TeamRole, string> = {
  member: 'a member',
  host: 'a co-host',
  owner: 'the owner',
};

const DECISION_VERBS = {
  approveMember: 'Approve',
  declineRequest: 'Decline',
  removeMember: 'Remove',
  banMember: 'Ban',
  unbanMember: 'Unban',
};
/** The name of the endpoint that applies the decision. */
export type MemberDecision = keyof typeof DECISION_VERBS;

function getMemberSubject({ communityId, userId }: MemberPayload): string {
  return `member:${communityId}:${userId}`;
}

export const setRoleCommand: Command<MemberPayload & { role: TeamRole }> = {
  type: 'communities.set-role',
  describe: ({ displayName, role }) => `Make ${displayName} ${ROLE_NAMES[role]}`,
  getSubject: getMemberSubject,
  async send({ api, queryClient }, { communityId, userId, role }) {
    await api.setMemberRole({ params: { id: communityId, userId }, body: { role } });
    await queryClient.invalidateQueries();
  },
};

export const decideMemberCommand: Command<MemberPayload & { decision: MemberDecision }> = {
  type: 'communities.decide-member',
  describe: ({ displayName, decision }) => `${DECISION_VERBS[decision]} ${displayName}`,
  getSubject: getMemberSubject,
  async send({ api, queryClient }, { communityId, userId, decision }) {
    await api[decision]({ params: { id: communityId, userId } });
    await queryClient.invalidateQueries();
  },
};
