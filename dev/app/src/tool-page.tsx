import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { OverlayProvider } from '@turnout/client/ui/overlay/overlay-provider.tsx';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

// Everything is on loopback, which works while the computer has no network.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchInterval: 1000 },
    mutations: { networkMode: 'always' },
  },
});

/** The providers of the desk and the mailbox, whose queries poll once a second. */
export function ToolPage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  useEffect(() => {
    document.title = `${title} · Turnout`;
  }, [title]);

  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider>
        <OverlayProvider>{children}</OverlayProvider>
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}
