import { useState } from 'react';
import type { Action } from '../controls/action.ts';
import { useToast } from '../overlay/toast.tsx';

/** Adapts an async function to a button: it is busy while running, and a failure shows as a toast. */
export function useAction(runAction: () => Promise<void>): Required<Omit<Action, 'label'>> {
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress(): Promise<void> {
    setIsBusy(true);
    await runAction().catch((error: unknown) => {
      showToast(error instanceof Error ? error.message : 'Something went wrong', 'error');
    });
    setIsBusy(false);
  }

  return { isBusy, onPress: () => void handlePress() };
}
