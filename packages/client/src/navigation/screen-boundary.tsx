import { NavigationContext } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { use, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { SessionContext } from '../core/session/context.ts';
import { ScreenHeader } from '../ui/layout/screen-header.tsx';
import { Screen } from '../ui/layout/screen.tsx';
import { EmptyState } from '../ui/status/empty-state.tsx';

/** Contains a rendering error. The outbox and the recorder live outside React, and keep running. */
export function ScreenBoundary({ children }: PropsWithChildren): ReactElement {
  return <ErrorBoundary FallbackComponent={FailedScreen}>{children}</ErrorBoundary>;
}

function FailedScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const session = use(SessionContext);
  const isInStack = use(NavigationContext)?.getState().type === 'stack';

  function retryScreen(): void {
    // A cached response may be the cause. Offline it is kept, since nothing could replace it.
    if (session?.connectivity.store.getState().isOnline) void session.queryClient.resetQueries();
    resetErrorBoundary();
  }

  return (
    <Screen
      header={<ScreenHeader title="Something went wrong" variant={isInStack ? 'stack' : 'large'} />}
    >
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        message="This screen couldn't be shown"
        hint="Your unsent changes and any recording are safe."
        action={{ label: 'Try again', onPress: retryScreen }}
      />
    </Screen>
  );
}
