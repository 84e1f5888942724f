import { StatusBar } from 'expo-status-bar';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { commands } from './commands.ts';
import { createAuth } from './core/session/auth.ts';
import { AuthContext, useAuth, useAuthState } from './core/session/context.ts';
import { SessionProvider } from './core/session/session-provider.tsx';
import { Navigation } from './navigation/navigation.tsx';
import { ScreenBoundary } from './navigation/screen-boundary.tsx';
import { PlatformContext } from './platform/context.ts';
import type { Platform } from './platform/platform.ts';
import { Screen } from './ui/layout/screen.tsx';
import { OverlayProvider } from './ui/overlay/overlay-provider.tsx';
import { EmptyState } from './ui/status/empty-state.tsx';

export function App({ platform }: { platform: Platform }): ReactElement {
  const [auth] = useState(() => createAuth({ platform, commands, createId: platform.createUuid }));
  useEffect(() => {
    void auth.restoreSession();
    return auth.close;
  }, [auth]);

  return (
    <PlatformContext value={platform}>
      <AuthContext value={auth}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <OverlayProvider>
            <AppContent />
          </OverlayProvider>
        </SafeAreaProvider>
      </AuthContext>
    </PlatformContext>
  );
}

function AppContent(): ReactElement | null {
  const auth = useAuth();
  const authState = useAuthState();
  if (authState.status === 'restoring') return null;

  if (authState.status === 'unreadable') {
    return (
      <Screen>
        <EmptyState
          icon={LockKeyhole}
          message="Turnout couldn't open your account on this device"
          hint="Nothing has been lost."
          action={{ label: 'Try again', onPress: () => void auth.restoreSession() }}
        />
      </Screen>
    );
  }

  const session = authState.status === 'signed-in' ? authState.session : null;
  return (
    <SessionProvider session={session}>
      <ScreenBoundary>
        <Navigation session={session} />
      </ScreenBoundary>
    </SessionProvider>
  );
}
