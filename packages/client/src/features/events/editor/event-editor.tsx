import type { EventFields } from '@turnout/domain/events/event-input.ts';
import { useState, type ReactElement } from 'react';
import { useAppForm } from '../../../ui/form/use-app-form.ts';
import { useUnsavedChangesGuard } from '../../../ui/form/use-unsaved-changes-guard.ts';
import { useToast } from '../../../ui/overlay/toast.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Row } from '../../../ui/stack.tsx';
import { InviteesField } from '../invitations/invitees-field.tsx';
import { SCOPE_OPTIONS } from '../labels.ts';
import { eventFormOptions } from './form-options.ts';
import { BasicsSection, DetailsSection, ScheduleSection } from './form-sections.tsx';
import { eventFormSchema, type EventFormValues } from './form-values.ts';
import { useSaveEvent } from './use-save-event.ts';

/** `initialValues` and `savedFields` are read on mount only, so a refetch never disturbs the form. */
interface EventEditorProps {
  header: ReactElement;
  eventId: string;
  initialValues: EventFormValues;
  /** What an edit is compared with. Null when the event is yet to be created. */
  savedFields: EventFields | null;
  isDraft: boolean;
  onSaved: () => void;
}

export function EventEditor({
  header,
  eventId,
  initialValues,
  savedFields,
  isDraft,
  onSaved,
}: EventEditorProps): ReactElement {
  const showToast = useToast();
  const saveEvent = useSaveEvent(eventId, savedFields);
  const [defaultValues] = useState(initialValues);
  const form = useAppForm({
    ...eventFormOptions,
    defaultValues,
    onSubmit: async ({ value, meta: { shouldPublish } }) => {
      // A draft series is edited as a whole.
      const scope = isDraft ? 'later' : value.scope;
      const outcome = await saveEvent(eventFormSchema.parse(value), {
        scope,
        shouldPublish,
        inviteeIds: value.inviteeIds,
      });
      // Event Detail shows a queued change as waiting to send.
      if (outcome === 'sent') showToast(shouldPublish ? 'Event published' : 'Saved');
      onSaved();
    },
  });
  useUnsavedChangesGuard(form);

  const footer = (
    <>
      <form.FormError />
      {isDraft ? (
        <Row>
          <form.SubmitButton label="Save draft" variant="tinted" flex />
          <form.SubmitButton label="Publish" meta={{ shouldPublish: true }} flex />
        </Row>
      ) : (
        <form.SubmitButton label="Save changes" />
      )}
    </>
  );

  return (
    <form.AppForm>
      <Screen header={header} footer={footer}>
        {!isDraft && savedFields?.recurrence && (
          <form.AppField name="scope">
            {(field) => (
              <field.ChoiceField
                label="Apply changes to"
                variant="segmented"
                options={SCOPE_OPTIONS}
              />
            )}
          </form.AppField>
        )}
        <BasicsSection form={form} />
        <ScheduleSection form={form} canChangeRecurrence={isDraft} />
        <DetailsSection form={form} />
        <form.AppField name="inviteeIds">{() => <InviteesField />}</form.AppField>
      </Screen>
    </form.AppForm>
  );
}
