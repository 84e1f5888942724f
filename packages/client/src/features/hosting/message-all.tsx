import type { EventView } from '@turnout/domain/events/event.ts';
import { hostMessageSchema } from '@turnout/domain/hosting/register.ts';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactElement } from 'react';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { useSession } from '../../core/session/context.ts';
import { Button } from '../../ui/controls/button.tsx';
import { useAppForm } from '../../ui/form/use-app-form.ts';
import { useUnsavedChangesGuard } from '../../ui/form/use-unsaved-changes-guard.ts';
import { validateWith } from '../../ui/form/validation.ts';
import { Sheet } from '../../ui/overlay/sheet.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';
import { EntryStatus } from '../sync/entry-status.tsx';
import { messageRegistrantsCommand } from './commands.ts';

/** The form lives outside its sheet, so closing the sheet keeps the text. */
export function MessageAllButton({ event }: { event: EventView }): ReactElement {
  const { outbox, createId } = useSession();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const { id: eventId, title } = event;
  const form = useAppForm({
    defaultValues: { text: '' },
    ...validateWith(hostMessageSchema),
    onSubmit: async ({ value: { text }, formApi }) => {
      const payload = { eventId, title, messageId: createId(), text };
      const outcome = await outbox.submit(messageRegistrantsCommand, payload);
      if (outcome === 'sent') showToast('Message sent to everyone');
      setIsOpen(false);
      formApi.reset();
    },
  });
  useUnsavedChangesGuard(form);

  return (
    <form.AppForm>
      <Button
        label="Message all"
        icon={Megaphone}
        variant="tinted"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title="Message all"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={<form.SubmitButton label="Send" />}
      >
        <form.AppField name="text">
          {(field) => (
            <field.TextField
              label="Message"
              hint="It's posted to the event chat. Everyone going or waiting for a spot is notified."
              multiline
              autoFocus
            />
          )}
        </form.AppField>
        <form.FormError />
      </Sheet>
    </form.AppForm>
  );
}

export function UnsentHostMessage({ eventId }: { eventId: string }): ReactElement | undefined {
  const [entry] = useOutboxEntries(
    messageRegistrantsCommand,
    (payload) => payload.eventId === eventId,
  );
  return entry && <EntryStatus entry={entry} waitingLabel="Your message is waiting to send" />;
}
