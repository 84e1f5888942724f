import type { Action } from '../../ui/action.ts';
import { useConfirm } from '../../ui/overlay/confirm.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useRecorder } from './use-recorder.ts';

/** An action that deletes the unsaved recording after a confirmation. */
export function useDiscardRecording(): Omit<Action, 'label'> {
  const recorder = useRecorder();
  const confirm = useConfirm();
  return useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Discard this recording?',
      message: "Its route and time will be deleted. This can't be undone.",
      confirmLabel: 'Discard recording',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await recorder.discard();
  });
}
