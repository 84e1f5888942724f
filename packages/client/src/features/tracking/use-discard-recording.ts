import type { Action } from '../../ui/controls/action.ts';
import { useConfirmedAction } from '../../ui/hooks/use-confirmed-action.ts';
import { useRecorder } from './use-recorder.ts';

/** An action that deletes the unsaved recording after a confirmation. */
export function useDiscardRecording(): Omit<Action, 'label'> {
  const recorder = useRecorder();
  return useConfirmedAction(
    {
      title: 'Discard this recording?',
      message: "Its route and time will be deleted. This can't be undone.",
      confirmLabel: 'Discard recording',
      cancelLabel: 'Keep it',
      isDestructive: true,
    },
    () => recorder.discard(),
  );
}
