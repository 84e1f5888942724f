import { getOwnAddress } from '@turnout/domain/auth/credentials.ts';
import { useState, type ReactElement } from 'react';
import { useMe } from '../../core/session/me.ts';
import { CodeIntro } from '../../features/auth/code-intro.tsx';
import { PasswordForm } from '../../features/auth/password-form.tsx';
import { SendCodeButton } from '../../features/auth/send-code-button.tsx';
import { Intro } from '../../ui/intro.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useGoBack } from '../../ui/use-go-back.ts';

export function PasswordScreen(): ReactElement {
  const me = useMe();
  const showToast = useToast();
  const goBack = useGoBack();
  const [step, setStep] = useState<'intro' | 'password' | 'code'>(
    me.hasPassword ? 'password' : 'intro',
  );
  const address = getOwnAddress(me);
  const openCodeStep = (): void => setStep('code');

  function handleSaved(): void {
    showToast('Password saved');
    goBack();
  }

  return (
    <Screen header={<ScreenHeader title="Password" />}>
      {step === 'intro' && (
        <>
          <Intro title="Set a password">
            With a password you can sign in without waiting for a code. First we&apos;ll send one,
            to check that it&apos;s you.
          </Intro>
          <SendCodeButton
            label="Send me a code"
            variant="filled"
            address={address}
            onSent={openCodeStep}
          />
        </>
      )}
      {step === 'password' && (
        <>
          <PasswordForm proofKind="password" onSaved={handleSaved} />
          <SendCodeButton
            label="Forgot it? Use a code"
            size="compact"
            address={address}
            onSent={openCodeStep}
          />
        </>
      )}
      {step === 'code' && (
        <>
          <CodeIntro address={address} />
          <PasswordForm proofKind="code" onSaved={handleSaved} />
          <SendCodeButton label="Send a new code" size="compact" address={address} />
        </>
      )}
    </Screen>
  );
}
