import { useOutbox } from '../../core/outbox/hooks.ts';
import { useAuth } from '../../core/session/context.ts';
import type { ConfirmOptions } from '../../ui/overlay/confirm-store.ts';
import { useConfirm } from '../../ui/overlay/confirm.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';

/** Returns a function that signs out after a confirmation, which warns of unsent changes. */
export function useSignOut(): () => Promise<void> {
  const auth = useAuth();
  const outbox = useOutbox();
  const confirm = useConfirm();
  const showToast = useToast();

  return async () => {
    const unsentCount = outbox.store.getState().entries.length;
    if (!(await confirm(createConfirmOptions(unsentCount)))) return;
    await auth.signOut().catch(() => showToast("Signing out didn't finish. Try again.", 'error'));
  };
}

function createConfirmOptions(unsentCount: number): ConfirmOptions {
  if (unsentCount === 0) return { title: 'Sign out of Turnout?', confirmLabel: 'Sign out' };
  const subject = unsentCount === 1 ? "1 change hasn't" : `${unsentCount} changes haven't`;
  return {
    title: 'Sign out and lose unsent changes?',
    message: `${subject} been sent yet, and will be deleted from this device.`,
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}
