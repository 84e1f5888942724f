import type { EventFields } from '@turnout/domain/events/event-input.ts';
import { useState, type ReactElement } from 'react';
import { SubmitButton } from '../../../ui/form/submit-button.tsx';
import { useAppForm } from '../../../ui/form/use-app-form.ts';
import { useUnsavedChangesGuard } from '../../../ui/form/use-unsaved-changes-guard.ts';
import { Screen } from '../../../ui/layout/screen.tsx';
import { Row } from '../../../ui/layout/stack.tsx';
import { useToast } from '../../../ui/overlay/toast.tsx';
import { InviteesField } from '../invitations/invitees-field.tsx';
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
    onSubmit: async ({ value, meta: { scope = 'this', shouldPublish = false } }) => {
      const outcome = await saveEvent(eventFormSchema.parse(value), {
        // A draft series is edited as a whole.
        scope: isDraft ? 'later' : scope,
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
      <SaveButtons isDraft={isDraft} isSeries={Boolean(savedFields?.recurrence)} />
    </>
  );

  return (
    <form.AppForm>
      <Screen header={header} footer={footer}>
        <BasicsSection form={form} />
        <ScheduleSection form={form} canChangeRecurrence={isDraft} />
        <DetailsSection form={form} />
        <form.AppField name="inviteeIds">{() => <InviteesField />}</form.AppField>
      </Screen>
    </form.AppForm>
  );
}

function SaveButtons({ isDraft, isSeries }: { isDraft: boolean; isSeries: boolean }): ReactElement {
  if (isDraft) {
    return (
      <Row wrap>
        <SubmitButton label="Save draft" variant="tinted" flex />
        <SubmitButton label="Publish" meta={{ shouldPublish: true }} flex />
      </Row>
    );
  }
  if (!isSeries) return <SubmitButton label="Save changes" />;
  return (
    <Row wrap align="stretch">
      <SubmitButton label="Save this and later" meta={{ scope: 'later' }} variant="tinted" flex />
      <SubmitButton label="Save this date" flex />
    </Row>
  );
}
