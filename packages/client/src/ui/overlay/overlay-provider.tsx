import { useState, type ReactElement, type ReactNode } from 'react';
import { ConfirmContext, createConfirmStore } from './confirm-store.ts';
import { ConfirmOutlet } from './confirm.tsx';
import { ToastProvider } from './toast.tsx';

/** Serves `Sheet`, `useConfirm()` and `useToast()`. Mount it once, inside `SafeAreaProvider`. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [confirmStore] = useState(createConfirmStore);
  return (
    <ConfirmContext value={confirmStore}>
      <ToastProvider>{children}</ToastProvider>
      <ConfirmOutlet />
    </ConfirmContext>
  );
}
