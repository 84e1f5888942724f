import { useSelector, type AnyFormApi } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from '../controls/button.tsx';
import { useFormContext } from './contexts.ts';
import { submitForm } from './submit-form.ts';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy' | 'isDisabled'> {
  /** Reaches `onSubmit` as `meta`, to distinguish several submit buttons. */
  meta?: unknown;
}

export function SubmitButton({ meta, ...props }: SubmitButtonProps): ReactElement {
  const form: AnyFormApi = useFormContext();
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);
  const [isSubmitter, setIsSubmitter] = useState(false);

  async function handlePress(): Promise<void> {
    setIsSubmitter(true);
    await submitForm(form, meta);
    setIsSubmitter(false);
  }

  return (
    <Button
      {...props}
      isBusy={isSubmitting && isSubmitter}
      isDisabled={isSubmitting && !isSubmitter}
      onPress={() => void handlePress()}
    />
  );
}
