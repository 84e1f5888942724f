import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '@turnout/domain/api/errors.ts';
import { CODE_LIFETIME_MINUTES } from '@turnout/domain/auth/policy.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../core/routes.ts';
import { useSignIn } from '../../features/auth/requests.ts';
import { WelcomeLayout } from '../../features/auth/welcome-layout.tsx';
import { Button } from '../../ui/controls/button.tsx';
import { useAnnouncement } from '../../ui/hooks/use-announcement.ts';
import { Banner } from '../../ui/status/banner.tsx';
import { Text } from '../../ui/text.tsx';

/** It waits for a press, because a mail scanner that opens the link would otherwise use it up. */
export function SignInLinkScreen({ navigation, route }: ScreenProps<'SignInLink'>): ReactElement {
  const linkToken = route.params.token;
  const signIn = useMutation({ mutationFn: useSignIn() });
  // Opening a newer link changes the parameters of this same screen.
  const error = signIn.variables?.linkToken === linkToken ? signIn.error : null;
  useAnnouncement(error?.message);

  return (
    <WelcomeLayout>
      {error && <Banner tone="danger" message={error.message} />}
      {hasErrorCode(error, 'sign-in-failed', 'invalid-input') ? (
        <>
          <Button
            label="Get a new code"
            onPress={() => navigation.reset({ routes: [{ name: 'SignIn' }] })}
          />
          <Text variant="detail" color="muted" align="center">
            A link works once, for {CODE_LIFETIME_MINUTES} minutes.
          </Text>
        </>
      ) : (
        <Button
          label="Sign in on this device"
          isBusy={signIn.isPending}
          onPress={() => signIn.mutate({ linkToken })}
        />
      )}
    </WelcomeLayout>
  );
}
