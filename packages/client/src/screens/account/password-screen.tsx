import type { ReactElement } from 'react';
import { OwnershipSteps } from '../../features/auth/ownership-steps.tsx';
import { PasswordForm } from '../../features/auth/password-form.tsx';
import { useGoBack } from '../../ui/hooks/use-go-back.ts';
import { Intro } from '../../ui/layout/intro.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';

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
