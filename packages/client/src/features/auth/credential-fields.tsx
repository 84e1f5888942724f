import { MIN_PASSWORD_LENGTH } from '@turnout/domain/auth/policy.ts';
import type { ComponentProps, ReactElement } from 'react';
import { useFormContext } from '../../ui/form/contexts.ts';
import { submitForm } from '../../ui/form/submit-form.ts';
import { FormTextField } from '../../ui/form/text-fields.tsx';

// Each field sets the keyboard and the autofill hint of its credential.

type FieldProps = ComponentProps<typeof FormTextField>;

/** The keyboard's return key submits the form. */
function CredentialField(props: FieldProps): ReactElement {
  const form = useFormContext();
  return (
    <FormTextField
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={() => void submitForm(form)}
      {...props}
    />
  );
}

export function EmailField(): ReactElement {
  return (
    <CredentialField
      label="E-mail"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
    />
  );
}

export function PhoneField(): ReactElement {
  return <CredentialField label="Phone number" inputMode="tel" autoComplete="tel" />;
}

export function CodeField(): ReactElement {
  return (
    <CredentialField label="Code" inputMode="numeric" autoComplete="one-time-code" autoFocus />
  );
}

export function CurrentPasswordField({ label }: Pick<FieldProps, 'label'>): ReactElement {
  return <CredentialField label={label} secureTextEntry autoComplete="current-password" />;
}

export function NewPasswordField(): ReactElement {
  return (
    <CredentialField
      label="New password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters. Saving it signs out your other devices.`}
      secureTextEntry
      autoComplete="new-password"
    />
  );
}
