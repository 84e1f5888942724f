import { codeSchema, passwordSchema } from '@turnout/domain/auth/credentials.ts';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useAppForm } from '../../ui/form/use-app-form.ts';
import { validateWith } from '../../ui/form/validation.ts';
import { useConfirm } from '../../ui/overlay/confirm.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';
import { ProofField, type ProofKind } from './ownership-steps.tsx';
import { useDeleteAccount } from './requests.ts';

const SCHEMA_BY_PROOF_KIND = {
  code: z.object({ code: codeSchema }),
  password: z.object({ password: passwordSchema }),
};

export function DeleteAccountForm({ proofKind }: { proofKind: ProofKind }): ReactElement {
  const confirm = useConfirm();
  const showToast = useToast();
  const deleteAccount = useDeleteAccount();
  const schema = SCHEMA_BY_PROOF_KIND[proofKind];
  const form = useAppForm({
    defaultValues: { code: '', password: '' },
    ...validateWith(schema),
    onSubmit: async ({ value }) => {
      const isConfirmed = await confirm({
        title: 'Delete your account for good?',
        message: "You won't be able to get it back.",
        confirmLabel: 'Delete for good',
        cancelLabel: 'Keep my account',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteAccount(schema.parse(value));
      showToast('Your account has been deleted');
    },
  });

  return (
    <form.AppForm>
      <form.AppField name={proofKind}>{() => <ProofField kind={proofKind} />}</form.AppField>
      <form.FormError />
      <form.SubmitButton label="Delete my account" variant="danger" />
    </form.AppForm>
  );
}
