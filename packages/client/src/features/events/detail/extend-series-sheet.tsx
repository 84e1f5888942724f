import { seriesExtensionSchema } from '@turnout/domain/events/event-input.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { formatQuantity } from '@turnout/domain/units/count.ts';
import type { ReactElement } from 'react';
import { useOutbox } from '../../../core/outbox/hooks.ts';
import { useAppForm } from '../../../ui/form/use-app-form.ts';
import { validateWith } from '../../../ui/form/validation.ts';
import { Sheet } from '../../../ui/overlay/sheet.tsx';
import { useToast } from '../../../ui/overlay/toast.tsx';
import { Text } from '../../../ui/text.tsx';
import { extendSeriesCommand } from '../commands.ts';

const DEFAULT_VALUES: { count: number | null } = { count: 4 };

interface ExtendSeriesSheetProps {
  event: EventView;
  isOpen: boolean;
  onClose: () => void;
}

export function ExtendSeriesSheet({ isOpen, ...props }: ExtendSeriesSheetProps): ReactElement {
  return (
    <Sheet title="Add more dates" isOpen={isOpen} onClose={props.onClose}>
      <ExtensionForm {...props} />
    </Sheet>
  );
}

function ExtensionForm({ event, onClose }: Omit<ExtendSeriesSheetProps, 'isOpen'>): ReactElement {
  const outbox = useOutbox();
  const showToast = useToast();
  const form = useAppForm({
    defaultValues: DEFAULT_VALUES,
    ...validateWith(seriesExtensionSchema),
    onSubmit: async ({ value }) => {
      const { count } = seriesExtensionSchema.parse(value);
      const payload = { eventId: event.id, title: event.title, count };
      const outcome = await outbox.submit(extendSeriesCommand, payload);
      if (outcome !== 'queued') showToast(`Added ${formatQuantity(count, 'date')}`);
      onClose();
    },
  });
  return (
    <form.AppForm>
      <Text color="muted">
        They follow the last date, with the series&apos; usual time, place and details. They&apos;re
        published straight away.
      </Text>
      <form.AppField name="count">
        {(field) => <field.NumberField label="Number of dates" format="integer" />}
      </form.AppField>
      <form.FormError />
      <form.SubmitButton label="Add dates" />
    </form.AppForm>
  );
}
