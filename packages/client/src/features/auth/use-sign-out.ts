import { useOutbox } from '../../core/outbox/hooks.ts';
import { useAuth } from '../../core/session/context.ts';
import type { ConfirmOptions } from '../../ui/overlay/confirm-store.ts';
import { useConfirm } from '../../ui/overlay/confirm.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';
import { useRecorderState } from '../tracking/use-recorder.ts';

/** Returns a function that signs out after a confirmation, which warns of what would be lost. */
export function useSignOut(): () => Promise<void> {
  const auth = useAuth();
  const outbox = useOutbox();
  const confirm = useConfirm();
  const showToast = useToast();
  const hasRecording = useRecorderState((state) => state.recording !== null);

  return async () => {
    const unsentCount = outbox.store.getState().entries.length;
    if (!(await confirm(createConfirmOptions(unsentCount, hasRecording)))) return;
    await auth.signOut().catch(() => showToast("Signing out didn't finish. Try again.", 'error'));
  };
}

function createConfirmOptions(unsentCount: number, hasRecording: boolean): ConfirmOptions {
  if (unsentCount === 0 && !hasRecording)
    return { title: 'Sign out of Turnout?', confirmLabel: 'Sign out' };
  const subject = unsentCount === 1 ? "1 change hasn't" : `${unsentCount} changes haven't`;
  const warnings = [
    hasRecording && "Your recording hasn't been saved, and will be deleted.",
    unsentCount > 0 && `${subject} been sent yet, and will be deleted from this device.`,
  ];
  return {
    title: `Sign out and lose ${hasRecording ? 'your recording' : 'unsent changes'}?`,
    message: warnings.filter(Boolean).join(' '),
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}
