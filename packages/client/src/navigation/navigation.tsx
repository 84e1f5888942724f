import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import type { Session } from '../core/session/session.ts';
import { usePlatform } from '../platform/context.ts';
import { SessionEffects } from '../session-effects.tsx';
import { useTheme } from '../ui/theme/theme.ts';
import { ChunkPrefetcher } from './chunk-loader.ts';
import { createLinking } from './linking.ts';
import { RootStack } from './root-stack.tsx';
import { useStage } from './stage.ts';

export function Navigation({ session }: { session: Session | null }): ReactElement {
  const { linkPrefixes } = usePlatform();
  const linking = useMemo(() => createLinking(linkPrefixes), [linkPrefixes]);
  return (
    <NavigationContainer
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{ formatter: formatDocumentTitle }}
    >
      <RootStack stage={useStage(session)} />
      <ChunkPrefetcher />
      {session && <SessionEffects />}
    </NavigationContainer>
  );
}

function formatDocumentTitle(options: { title?: string } | undefined): string {
  return options?.title ? `${options.title} · Turnout` : 'Turnout';
}

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [scheme, colors],
  );
}
