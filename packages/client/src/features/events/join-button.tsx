import type { EventView } from '@turnout/domain/events/event.ts';
import { isSpotFinal } from '@turnout/domain/events/lifecycle.ts';
import type { SignUpPhase } from '@turnout/domain/events/sign-up.ts';
import { countSpotsLeft, isActiveStatus } from '@turnout/domain/events/spots.ts';
import type { ReactElement } from 'react';
import { isWaitingEntry } from '../../core/outbox/entry.ts';
import { useIsOnline, useSession } from '../../core/session/context.ts';
import { Button, type ButtonProps } from '../../ui/controls/button.tsx';
import { useAction } from '../../ui/hooks/use-action.ts';
import { useNow } from '../../ui/hooks/use-now.ts';
import { useConfirm } from '../../ui/overlay/confirm.tsx';
import { requestNotificationPermissionOnce } from '../notifications/permission.ts';
import { setRegistrationCommand } from './commands.ts';
import { useRegistrationEntry } from './use-registration-entry.ts';
import { useSignUpPhase } from './use-sign-up-phase.ts';

interface JoinButtonProps extends Pick<ButtonProps, 'size' | 'flex'> {
  event: EventView;
}

/** Join, Join waitlist or Leave. Its parent shows the status of `useRegistrationEntry`. */
export function JoinButton({ event, ...props }: JoinButtonProps): ReactElement {
  const session = useSession();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const entry = useRegistrationEntry(event.id);
  const phase = useSignUpPhase(event);
  const isFinal = isSpotFinal(event, event.registration.status, useNow());
  const isWaiting = isWaitingEntry(entry);
  const isSending = isWaiting && isOnline;
  // Offline, the button reverses the waiting change.
  const isJoined =
    isWaiting && !isOnline ? entry.payload.isJoined : isActiveStatus(event.registration.status);

  function confirmLeaving(): Promise<boolean> {
    return confirm({
      ...getLeaveQuestion(event),
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      isDestructive: true,
    });
  }

  const { onPress } = useAction(async () => {
    if (isJoined && !(await confirmLeaving())) return;
    const payload = { eventId: event.id, title: event.title, isJoined: !isJoined };
    await session.outbox.enqueue(setRegistrationCommand, payload);
    if (payload.isJoined) requestNotificationPermissionOnce(session).catch(console.warn);
  });

  const leaveLabel = isFinal ? 'Started' : 'Leave';
  const label = isJoined ? leaveLabel : getJoinLabel(event, phase);
  // Joining is not a host's main action.
  const joinVariant = event.isHost ? 'tinted' : 'filled';
  return (
    <Button
      {...props}
      label={label}
      accessibleName={`${label} ${event.title}`}
      variant={isJoined ? 'neutral' : joinVariant}
      isBusy={isSending}
      isDisabled={isJoined ? isFinal : phase.name === 'upcoming'}
      onPress={onPress}
    />
  );
}

function getLeaveQuestion({ registration }: EventView): { title: string; message: string } {
  if (registration.status === 'entered') {
    return { title: 'Leave the draw?', message: 'You can enter again until it closes.' };
  }
  if (registration.status === 'waitlist') {
    const message = registration.drawPriority
      ? "You'll lose your place in line, and won't count as having missed out next time."
      : "If you join again, you'll go to the back of the line.";
    return { title: 'Leave the waitlist?', message };
  }
  return { title: 'Leave this event?', message: 'Your spot will be free for someone else.' };
}

function getJoinLabel(event: EventView, phase: SignUpPhase): string {
  if (phase.name === 'upcoming') return 'Not open yet';
  if (phase.name === 'window') return 'Enter draw';
  const hasSpot =
    countSpotsLeft(event) > event.enteredCount || event.registration.status === 'going';
  return hasSpot ? 'Join' : 'Join waitlist';
}
