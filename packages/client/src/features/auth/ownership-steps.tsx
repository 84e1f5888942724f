import { getOwnAddress, type CodePurpose } from '@turnout/domain/auth/credentials.ts';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useMe } from '../../core/session/me.ts';
import { CodeIntro } from './code-intro.tsx';
import { CodeField, CurrentPasswordField } from './credential-fields.tsx';
import { useRequestOwnCode } from './requests.ts';
import { SendCodeButton } from './send-code-button.tsx';

export type ProofKind = 'code' | 'password';

interface OwnershipStepsProps {
  purpose: CodePurpose;
  /** Shown to a user with no password, above the button that sends them a code. */
  intro: ReactNode;
  renderForm: (proofKind: ProofKind) => ReactElement;
}

/** Leads to a form that needs the user's password, or else a fresh code. */
export function OwnershipSteps({ purpose, intro, renderForm }: OwnershipStepsProps): ReactElement {
  const me = useMe();
  const [step, setStep] = useState<'intro' | ProofKind>(me.hasPassword ? 'password' : 'intro');
  const requestOwnCode = useRequestOwnCode();

  async function sendCode(): Promise<void> {
    await requestOwnCode(purpose);
    setStep('code');
  }

  if (step === 'intro') {
    return (
      <>
        {intro}
        <SendCodeButton label="Send me a code" variant="filled" sendCode={sendCode} />
      </>
    );
  }
  const buttonLabel = step === 'code' ? 'Send a new code' : 'Forgot it? Use a code';
  return (
    <Fragment key={step}>
      {step === 'code' && <CodeIntro address={getOwnAddress(me)} />}
      {renderForm(step)}
      <SendCodeButton label={buttonLabel} size="compact" sendCode={sendCode} />
    </Fragment>
  );
}

export function ProofField({ kind }: { kind: ProofKind }): ReactElement {
  return kind === 'code' ? <CodeField /> : <CurrentPasswordField label="Current password" />;
}
