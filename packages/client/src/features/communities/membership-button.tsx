import type { CommunityView } from '@turnout/domain/communities/community.ts';
import type { ReactElement } from 'react';
import { isWaitingEntry } from '../../core/outbox/entry.ts';
import { useOutbox } from '../../core/outbox/hooks.ts';
import { useIsOnline } from '../../core/session/context.ts';
import { useMe } from '../../core/session/me.ts';
import { Button, type ButtonProps } from '../../ui/controls/button.tsx';
import { useAction } from '../../ui/hooks/use-action.ts';
import { useConfirm } from '../../ui/overlay/confirm.tsx';
import { EntryStatus } from '../sync/entry-status.tsx';
import { setMembershipCommand } from './commands.ts';
import { useCommunityEntries } from './queries.ts';

interface MembershipButtonProps extends Pick<ButtonProps, 'size' | 'flex'> {
  community: CommunityView;
}

/** Joins, asks to join, or undoes either. It draws nothing for the owner and for a banned user. */
export function MembershipButton({
  community: { id, name, role, ownerId, standing, requiresApproval },
  ...props
}: MembershipButtonProps): ReactElement | null {
  const me = useMe();
  const outbox = useOutbox();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const waitingEntry = useCommunityEntries(setMembershipCommand, id).find(isWaitingEntry);
  const needsApproval = requiresApproval && role === null;
  const hasJoinedOrAsked = role !== null || (needsApproval && standing === 'requested');
  // Offline, the button reverses the waiting change.
  const isJoined = waitingEntry && !isOnline ? waitingEntry.payload.isJoined : hasJoinedOrAsked;

  function confirmLeaving(): Promise<boolean> {
    const hostNote = role === 'host' ? ' Your upcoming events here pass to its owner.' : '';
    return confirm({
      title: 'Leave this community?',
      message: `You'll lose its chat, its members' posts and your spots at members-only events.${hostNote} You can ${requiresApproval ? 'ask to join' : 'join'} again later.`,
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      isDestructive: true,
    });
  }

  const { onPress } = useAction(async () => {
    if (isJoined && !needsApproval && !(await confirmLeaving())) return;
    await outbox.enqueue(setMembershipCommand, { communityId: id, name, isJoined: !isJoined });
  });

  if (ownerId === me.id || standing === 'banned') return null;
  // The full-size button shares a screen with the Join buttons of events.
  const joinLabel = props.size === 'compact' ? 'Join' : 'Join community';
  const labels = needsApproval
    ? { join: 'Ask to join', leave: 'Cancel request' }
    : { join: joinLabel, leave: 'Leave' };
  const label = isJoined ? labels.leave : labels.join;
  return (
    <Button
      {...props}
      label={label}
      accessibleName={`${label} ${name}`}
      variant={isJoined ? 'neutral' : 'filled'}
      isBusy={waitingEntry !== undefined && isOnline}
      onPress={onPress}
    />
  );
}

/** The user's waiting or refused Join or Leave, if there is one. */
export function MembershipStatus({ communityId }: { communityId: string }): ReactElement | null {
  const entry = useCommunityEntries(setMembershipCommand, communityId).at(-1);
  return entry ? <EntryStatus entry={entry} /> : null;
}
