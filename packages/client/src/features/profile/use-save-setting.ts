import type { ProfileChanges } from '@turnout/domain/users/user.ts';
import { useOutbox } from '../../core/outbox/hooks.ts';
import { updateMeCommand } from '../../core/session/me.ts';
import { useToast } from '../../ui/overlay/toast.tsx';

/** Returns a function that queues a change. `useMe` reflects it without waiting for the server. */
export function useSaveSetting(): (changes: ProfileChanges) => void {
  const outbox = useOutbox();
  const showToast = useToast();
  return (changes) => {
    outbox
      .enqueue(updateMeCommand, changes)
      .catch((error: Error) => showToast(error.message, 'error'));
  };
}
