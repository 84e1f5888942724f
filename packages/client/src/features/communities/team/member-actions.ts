import type { CommunityView, Member } from '@turnout/domain/communities/community.ts';
import Ban from 'lucide-react-native/icons/ban';
import Crown from 'lucide-react-native/icons/crown';
import ShieldMinus from 'lucide-react-native/icons/shield-minus';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import UserX from 'lucide-react-native/icons/user-x';
import { useOutbox } from '../../../core/outbox/hooks.ts';
import { useMe } from '../../../core/session/me.ts';
import { useConfirmedAction } from '../../../ui/hooks/use-confirmed-action.ts';
import type { MenuAction } from '../../../ui/overlay/action-menu.tsx';
import { decideMemberCommand, setRoleCommand, type MemberPayload } from './commands.ts';

/** What the user may do to `member`. Only the owner changes roles, or acts on a co-host. */
export function useMemberActions(community: CommunityView, member: Member): MenuAction[] {
  const me = useMe();
  const payload = { communityId: community.id, userId: member.id, displayName: member.displayName };
  const ownerActions = [
    useCohostAction(payload, member.role === 'host'),
    useHandOverAction(payload),
  ];
  const hostActions = [useRemoveAction(payload), useBanAction(payload)];
  if (community.role !== 'host' || member.id === me.id) return [];
  if (community.ownerId === me.id) return [...ownerActions, ...hostActions];
  return member.role === 'host' ? [] : hostActions;
}

function useCohostAction(payload: MemberPayload, isCohost: boolean): MenuAction {
  const outbox = useOutbox();
  const appointment = {
    title: `Make ${payload.displayName} a co-host?`,
    message: "They can then manage all of this community's events, members and chats.",
    confirmLabel: 'Make co-host',
  };
  const dismissal = {
    title: `Remove ${payload.displayName} as a co-host?`,
    message: 'They stay a member, and their upcoming events here pass to you.',
    confirmLabel: 'Remove as co-host',
  };
  const action = useConfirmedAction(isCohost ? dismissal : appointment, () =>
    outbox.enqueue(setRoleCommand, { ...payload, role: isCohost ? 'member' : 'host' }),
  );
  return { ...action, icon: isCohost ? ShieldMinus : ShieldPlus };
}

function useHandOverAction(payload: MemberPayload): MenuAction {
  const outbox = useOutbox();
  const action = useConfirmedAction(
    {
      title: `Hand this community over to ${payload.displayName}?`,
      message: 'You stay on as a co-host. Only they can hand it back.',
      confirmLabel: 'Make owner',
    },
    () => outbox.enqueue(setRoleCommand, { ...payload, role: 'owner' }),
  );
  return { ...action, icon: Crown };
}

function useRemoveAction(payload: MemberPayload): MenuAction {
  const outbox = useOutbox();
  const action = useConfirmedAction(
    {
      title: `Remove ${payload.displayName}?`,
      message:
        'They lose the chat and their spots at members-only events. Unlike a ban, it lets them come back.',
      confirmLabel: 'Remove',
      isDestructive: true,
    },
    () => outbox.enqueue(decideMemberCommand, { ...payload, decision: 'removeMember' }),
  );
  return { ...action, label: 'Remove from community', icon: UserX };
}

export function useBanAction(payload: MemberPayload): MenuAction {
  const outbox = useOutbox();
  const action = useConfirmedAction(
    {
      title: `Ban ${payload.displayName}?`,
      message:
        "They lose their spots, and can't join this community or its events until you lift the ban.",
      confirmLabel: 'Ban',
      isDestructive: true,
    },
    () => outbox.enqueue(decideMemberCommand, { ...payload, decision: 'banMember' }),
  );
  return { ...action, icon: Ban };
}
