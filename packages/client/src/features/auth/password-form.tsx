import { codeSchema, newPasswordSchema, passwordSchema } from '@turnout/domain/auth/credentials.ts';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useAppForm } from '../../ui/form/use-app-form.ts';
import { useUnsavedChangesGuard } from '../../ui/form/use-unsaved-changes-guard.ts';
import { validateWith } from '../../ui/form/validation.ts';
import { NewPasswordField } from './credential-fields.tsx';
import { ProofField, type ProofKind } from './ownership-steps.tsx';
import { useChangePassword } from './requests.ts';

const SCHEMA_BY_PROOF_KIND = {
  code: z.object({ code: codeSchema, newPassword: newPasswordSchema }),
  password: z.object({ password: passwordSchema, newPassword: newPasswordSchema }),
};

interface PasswordFormProps {
  proofKind: ProofKind;
  onSaved: () => void;
}

export function PasswordForm({ proofKind, onSaved }: PasswordFormProps): ReactElement {
  const changePassword = useChangePassword();
  const schema = SCHEMA_BY_PROOF_KIND[proofKind];
  const form = useAppForm({
    defaultValues: { code: '', password: '', newPassword: '' },
    ...validateWith(schema),
    onSubmit: async ({ value }) => {
      await changePassword(schema.parse(value));
      onSaved();
    },
  });
  useUnsavedChangesGuard(form);

  return (
    <form.AppForm>
      <form.AppField name={proofKind}>{() => <ProofField kind={proofKind} />}</form.AppField>
      <form.AppField name="newPassword">{() => <NewPasswordField />}</form.AppField>
      <form.FormError />
      <form.SubmitButton label="Save password" />
    </form.AppForm>
  );
}
