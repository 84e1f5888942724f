import type { Action } from '../controls/action.ts';
import type { ConfirmOptions } from '../overlay/confirm-store.ts';
import { useConfirm } from '../overlay/confirm.tsx';
import { useAction } from './use-action.ts';

/** An action that asks first. It has the label of the dialog's confirming button. */
export function useConfirmedAction(
  options: ConfirmOptions,
  runAction: () => Promise<void>,
): Action & Pick<ConfirmOptions, 'isDestructive'> {
  const confirm = useConfirm();
  const action = useAction(async () => {
    if (await confirm(options)) await runAction();
  });
  return { ...action, label: options.confirmLabel, isDestructive: options.isDestructive };
}
