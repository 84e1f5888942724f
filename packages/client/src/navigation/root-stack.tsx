import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { StackParamList } from '../core/routes.ts';
import { SyncBannerProvider } from '../features/sync/sync-banner.tsx';
import { SignInScreen } from '../screens/account/sign-in-screen.tsx';
import { SharedLinkScreen } from '../screens/shared-link-screen.tsx';
import { DeferredScreen } from './deferred.tsx';
import { ONBOARDED_ROUTE_NAMES } from './linking.ts';
import { ScreenBoundary } from './screen-boundary.tsx';
import type { Stage } from './stage.ts';
import { Tabs } from './tabs.tsx';

const Stack = createNativeStackNavigator<StackParamList>();

const OPTIONS_BY_ROUTE_NAME: Partial<Record<keyof StackParamList, NativeStackNavigationOptions>> = {
  // On iOS, dragging a slider to the right would also swipe the screen away.
  TrimActivity: { gestureEnabled: false },
};

export function RootStack({ stage }: { stage: Stage }): ReactElement {
  return (
    // `lastUnhandled` reopens a link that arrived before sign-in and onboarding.
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {stage === 'signed-out' && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInLink" component={DeferredScreen} />
        </Stack.Group>
      )}
      {stage === 'onboarding' && <Stack.Screen name="Onboarding" component={DeferredScreen} />}
      {stage === 'onboarded' && (
        <Stack.Group
          screenLayout={({ children }) => (
            <SyncBannerProvider>
              <ScreenBoundary>{children}</ScreenBoundary>
            </SyncBannerProvider>
          )}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          {ONBOARDED_ROUTE_NAMES.map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              component={DeferredScreen}
              options={OPTIONS_BY_ROUTE_NAME[name]}
            />
          ))}
        </Stack.Group>
      )}
      <Stack.Screen name="SharedLink" component={SharedLinkScreen} />
    </Stack.Navigator>
  );
}
