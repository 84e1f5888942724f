import { useState, type ReactElement } from 'react';
import {
  EMPTY_ADDRESS_FORM,
  toAddressInput,
  type AddressFormValues,
} from '../../features/auth/address-form.ts';
import { AddressStep } from '../../features/auth/address-step.tsx';
import { useRequestCode, useSignIn } from '../../features/auth/requests.ts';
import { Deferred } from '../../navigation/deferred.tsx';

export function SignInScreen(): ReactElement {
  return <SignInFlow />;
}

/** `intro` replaces the welcome above the address field. */
export function SignInFlow({ intro }: { intro?: ReactElement }): ReactElement {
  const requestCode = useRequestCode();
  const signIn = useSignIn();
  const [values, setValues] = useState(EMPTY_ADDRESS_FORM);
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function handleSubmit(submittedValues: AddressFormValues): Promise<void> {
    const address = toAddressInput(submittedValues);
    if (submittedValues.method === 'password') {
      await signIn({ ...address, password: submittedValues.password });
      return;
    }
    await requestCode(address);
    setValues(submittedValues);
    setIsCodeSent(true);
  }

  if (isCodeSent) {
    return (
      <Deferred
        render={({ CodeStep }) => (
          <CodeStep
            address={toAddressInput(values)}
            isPasswordReset={values.method === 'reset'}
            onBack={() => setIsCodeSent(false)}
          />
        )}
      />
    );
  }
  return (
    <AddressStep
      key={`${values.method} ${values.addressKind}`}
      intro={intro}
      initialValues={values}
      onModeChange={setValues}
      onSubmit={handleSubmit}
    />
  );
}
