import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { createQueryClient } from '../query/query-client.ts';
import { SessionContext } from './context.ts';
import type { Session } from './session.ts';

/** `session` is null while nobody is signed in. */
export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: Session | null }>): ReactElement {
  const [signedOutQueryClient] = useState(createQueryClient);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') session?.refresh();
      focusManager.setFocused(appState === 'active');
    });
    return () => subscription.remove();
  }, [session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session?.queryClient ?? signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}
