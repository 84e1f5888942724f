import { guestFieldsSchema } from '@turnout/domain/hosting/register.ts';
import type { ReactElement } from 'react';
import { useSession } from '../../../core/session/context.ts';
import { useAppForm } from '../../../ui/form/use-app-form.ts';
import { validateWith } from '../../../ui/form/validation.ts';
import { Sheet } from '../../../ui/overlay/sheet.tsx';
import { useToast } from '../../../ui/overlay/toast.tsx';
import { setGuestCommand } from './commands.ts';

interface GuestSheetProps {
  eventId: string;
  /** Read on mount only. */
  initialName?: string;
  isOpen: boolean;
  onClose: () => void;
}

export function GuestSheet({
  eventId,
  initialName = '',
  isOpen,
  onClose,
}: GuestSheetProps): ReactElement {
  const { outbox, createId } = useSession();
  const showToast = useToast();
  const form = useAppForm({
    defaultValues: { name: initialName },
    ...validateWith(guestFieldsSchema),
    onSubmit: async ({ value, formApi }) => {
      const guest = { id: createId(), ...guestFieldsSchema.parse(value) };
      const outcome = await outbox.submit(setGuestCommand, { eventId, guest, isPresent: true });
      if (outcome === 'sent') showToast(`${guest.name} is checked in`);
      onClose();
      formApi.reset();
    },
  });

  return (
    <form.AppForm>
      <Sheet
        title="Add by name"
        isOpen={isOpen}
        onClose={onClose}
        footer={<form.SubmitButton label="Check in" />}
      >
        <form.AppField name="name">
          {(field) => (
            <field.TextField
              label="Name"
              hint="If they use Turnout, scan their card instead, so that the event counts for them."
              autoFocus
            />
          )}
        </form.AppField>
        <form.FormError />
      </Sheet>
    </form.AppForm>
  );
}
