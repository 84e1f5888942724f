import type { ReactElement } from 'react';
import { OwnershipSteps } from '../../features/auth/ownership-steps.tsx';
import { PasswordForm } from '../../features/auth/password-form.tsx';
import { Intro } from '../../ui/intro.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useGoBack } from '../../ui/use-go-back.ts';

export function PasswordScreen(): ReactElement {
  const showToast = useToast();
  const goBack = useGoBack();

  function handleSaved(): void {
    showToast('Password saved');
    goBack();
  }

  return (
    <Screen header={<ScreenHeader title="Password" />}>
      <OwnershipSteps
        purpose="set-password"
        intro={
          <Intro title="Set a password">
            With a password you can sign in without waiting for a code. First we&apos;ll send one,
            to check that it&apos;s you.
          </Intro>
        }
        renderForm={(proofKind) => <PasswordForm proofKind={proofKind} onSaved={handleSaved} />}
      />
    </Screen>
  );
}
