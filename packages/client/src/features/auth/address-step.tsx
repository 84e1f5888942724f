import { SIGN_IN_FAILED_MESSAGE } from '@turnout/domain/auth/policy.ts';
import type { PropsWithChildren, ReactElement } from 'react';
import { useServerConfig } from '../../core/server-config.ts';
import { useAuthState } from '../../core/session/context.ts';
import { Button } from '../../ui/controls/button.tsx';
import { useAppForm } from '../../ui/form/use-app-form.ts';
import { useHardwareBack } from '../../ui/hooks/use-hardware-back.ts';
import { Intro } from '../../ui/layout/intro.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Banner } from '../../ui/status/banner.tsx';
import type { AddressFormValues } from './address-form.ts';
import { CurrentPasswordField, EmailField, PhoneField } from './credential-fields.tsx';
import { LegalNotice } from './legal.tsx';
import { WelcomeLayout } from './welcome-layout.tsx';

type Mode = Pick<AddressFormValues, 'method' | 'addressKind'>;

interface AddressStepProps {
  intro?: ReactElement;
  initialValues: AddressFormValues;
  /** Receives the typed values with the new mode. The parent mounts a fresh step with them. */
  onModeChange: (values: AddressFormValues) => void;
  onSubmit: (values: AddressFormValues) => Promise<void>;
}

export function AddressStep({
  intro,
  initialValues,
  onModeChange,
  onSubmit,
}: AddressStepProps): ReactElement {
  const { method, addressKind } = initialValues;
  const authState = useAuthState();
  const hasSessionExpired = authState.status === 'signed-out' && authState.hasSessionExpired;
  const form = useAppForm({
    defaultValues: initialValues,
    onSubmit: ({ value }) => onSubmit(value),
  });

  function changeMode(mode: Partial<Mode>): void {
    onModeChange({ ...form.state.values, ...mode });
  }

  const controls = (
    <form.AppForm>
      <form.AppField name={addressKind}>
        {() => (addressKind === 'email' ? <EmailField /> : <PhoneField />)}
      </form.AppField>
      {method === 'password' && (
        <form.AppField name="password">
          {() => <CurrentPasswordField label="Password" />}
        </form.AppField>
      )}
      <form.Subscribe selector={(state) => state.submissionAttempts > 0}>
        {(hasSubmitted) =>
          hasSessionExpired &&
          !hasSubmitted && <Banner tone="danger" message={SIGN_IN_FAILED_MESSAGE} />
        }
      </form.Subscribe>
      <form.FormError />
      <form.SubmitButton label={method === 'password' ? 'Sign in' : 'Send me a code'} />
      <ModeButtons mode={initialValues} onChange={changeMode} />
    </form.AppForm>
  );
  if (method !== 'reset') return <WelcomeLayout intro={intro}>{controls}</WelcomeLayout>;
  return <ResetLayout onBack={() => changeMode({ method: 'password' })}>{controls}</ResetLayout>;
}

function ResetLayout({
  onBack,
  children,
}: PropsWithChildren<{ onBack: () => void }>): ReactElement {
  useHardwareBack(onBack);
  return (
    <Screen header={<ScreenHeader title="Sign in" onBack={onBack} />}>
      <Intro title="Reset your password">
        We&apos;ll send you a code, and then you can choose a new password.
      </Intro>
      <Stack gap="lg" style={{ flexGrow: 1 }}>
        {children}
      </Stack>
      <LegalNotice />
    </Screen>
  );
}

interface ModeButtonsProps {
  mode: Mode;
  onChange: (mode: Partial<Mode>) => void;
}

function ModeButtons({ mode: { method, addressKind }, onChange }: ModeButtonsProps): ReactElement {
  const isSmsEnabled = useServerConfig().data?.isSmsEnabled ?? false;

  function renderButton(label: string, mode: Partial<Mode>): ReactElement {
    return <Button label={label} variant="plain" size="compact" onPress={() => onChange(mode)} />;
  }

  return (
    <Row wrap gap="none" justify="space-evenly">
      {method === 'code' && renderButton('Use a password', { method: 'password' })}
      {method === 'password' && renderButton('Forgot password?', { method: 'reset' })}
      {method === 'password' && renderButton('Use a code', { method: 'code' })}
      {addressKind === 'email' &&
        isSmsEnabled &&
        renderButton('Use phone number', { addressKind: 'phone' })}
      {addressKind === 'phone' && renderButton('Use e-mail', { addressKind: 'email' })}
    </Row>
  );
}
