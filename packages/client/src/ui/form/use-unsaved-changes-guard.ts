import { useSelector, type AnyFormApi, type AnyFormState } from '@tanstack/react-form';
import { useLeaveGuard } from '../hooks/use-leave-guard.ts';
import { useConfirm } from '../overlay/confirm.tsx';

/**
 * Asks before the screen is removed while `form` differs from its default values. Navigation from
 * inside `onSubmit` is not interrupted. To stay on the screen after a save, call `form.reset(value)`.
 */
export function useUnsavedChangesGuard(form: Pick<AnyFormApi, 'store'>): void {
  const confirm = useConfirm();

  async function confirmLeaving(): Promise<boolean> {
    // `onSubmit` can navigate before React has rendered the form's latest state.
    if (!hasUnsavedChanges(form.store.state)) return true;
    return confirm({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  useLeaveGuard(useSelector(form.store, hasUnsavedChanges), confirmLeaving);
}

function hasUnsavedChanges(state: AnyFormState): boolean {
  return !state.isDefaultValue && !state.isSubmitting;
}
