import {
  codeSchema,
  newPasswordSchema,
  type AddressInput,
} from '@turnout/domain/auth/credentials.ts';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '../../ui/controls/button.tsx';
import { submitForm } from '../../ui/form/submit-form.ts';
import { useAppForm } from '../../ui/form/use-app-form.ts';
import { validateWith } from '../../ui/form/validation.ts';
import { useHardwareBack } from '../../ui/hooks/use-hardware-back.ts';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { CodeIntro } from './code-intro.tsx';
import { CodeField, NewPasswordField } from './credential-fields.tsx';
import { useRequestCode, useSignIn } from './requests.ts';
import { SendCodeButton } from './send-code-button.tsx';

const codeOnlySchema = z.object({ code: codeSchema });
const codeAndPasswordSchema = codeOnlySchema.extend({ password: newPasswordSchema });

interface CodeStepProps {
  address: AddressInput;
  isPasswordReset: boolean;
  onBack: () => void;
}

export function CodeStep({ address, isPasswordReset, onBack }: CodeStepProps): ReactElement {
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  const [hasPasswordField, setHasPasswordField] = useState(isPasswordReset);
  const schema = hasPasswordField ? codeAndPasswordSchema : codeOnlySchema;
  const form = useAppForm({
    defaultValues: { code: '', password: '' },
    ...validateWith(schema),
    onSubmit: ({ value }) => signIn({ ...address, ...schema.parse(value) }),
  });
  useHardwareBack(onBack);

  function submitCompleteCode({ value }: { value: string }): void {
    if (!hasPasswordField && codeSchema.safeParse(value).success) void submitForm(form);
  }

  function togglePasswordField(): void {
    // Resetting drops the password's validation error, which would block the next submit.
    form.reset({ ...form.state.values, password: '' }, { keepDefaultValues: true });
    setHasPasswordField(!hasPasswordField);
  }

  return (
    <form.AppForm>
      <Screen header={<ScreenHeader title="Sign in" onBack={onBack} />}>
        <CodeIntro address={address} />
        <Stack gap="lg">
          <form.AppField name="code" listeners={{ onChange: submitCompleteCode }}>
            {() => <CodeField />}
          </form.AppField>
          {hasPasswordField && (
            <form.AppField name="password">{() => <NewPasswordField />}</form.AppField>
          )}
          <form.FormError />
          <form.SubmitButton label={hasPasswordField ? 'Save password and sign in' : 'Sign in'} />
          <Row wrap gap="none" justify="space-evenly">
            <SendCodeButton
              label="Send a new code"
              size="compact"
              sendCode={() => requestCode(address)}
            />
            {!isPasswordReset && (
              <Button
                label={hasPasswordField ? 'Skip the password' : 'Also set a password'}
                variant="plain"
                size="compact"
                onPress={togglePasswordField}
              />
            )}
          </Row>
          <Text variant="detail" color="muted" align="center">
            Only the newest code works. The link in the message signs you in too.
          </Text>
        </Stack>
      </Screen>
    </form.AppForm>
  );
}
