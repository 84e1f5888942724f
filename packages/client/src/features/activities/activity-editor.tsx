import type { ActivityFields } from '@turnout/domain/activities/activity.ts';
import { DISTANCE_UNITS } from '@turnout/domain/units/distance.ts';
import { useState, type ReactElement } from 'react';
import { useMe } from '../../core/session/me.ts';
import { useAppForm } from '../../ui/form/use-app-form.ts';
import { useUnsavedChangesGuard } from '../../ui/form/use-unsaved-changes-guard.ts';
import { validateWith } from '../../ui/form/validation.ts';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { createActivityFormSchema, toActivityFields, toActivityFormValues } from './form-values.ts';
import { MOVEMENT_OPTIONS } from './labels.ts';
import { NotesField } from './notes-field.tsx';

const DURATION_INPUTS = [
  { name: 'hours', label: 'Hours' },
  { name: 'minutes', label: 'Minutes' },
  { name: 'seconds', label: 'Seconds' },
] as const;

interface ActivityEditorProps {
  title: string;
  initialFields: ActivityFields;
  /** Also leaves the screen. A rejection shows in the form. */
  onSave: (fields: ActivityFields) => Promise<void>;
}

export function ActivityEditor({
  title,
  initialFields,
  onSave,
}: ActivityEditorProps): ReactElement {
  const { units } = useMe();
  const [defaultValues] = useState(() => toActivityFormValues(initialFields, units));
  const form = useAppForm({
    defaultValues,
    ...validateWith(createActivityFormSchema(units)),
    onSubmit: ({ value }) => onSave(toActivityFields(value, units)),
  });
  useUnsavedChangesGuard(form);

  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title={title} />}
        footer={
          <>
            <form.FormError />
            <form.SubmitButton label="Save" />
          </>
        }
      >
        <form.AppField name="type">
          {(field) => (
            <field.ChoiceField label="Type" options={MOVEMENT_OPTIONS} variant="segmented" />
          )}
        </form.AppField>
        <form.AppField name="startedAt">
          {(field) => <field.DateTimeField label="Start" />}
        </form.AppField>
        <Row role="group" aria-label="Duration" align="flex-start">
          {DURATION_INPUTS.map(({ name, label }) => (
            <Stack key={name} flex>
              <form.AppField name={name}>
                {(field) => <field.NumberField label={label} format="integer" placeholder="0" />}
              </form.AppField>
            </Stack>
          ))}
        </Row>
        <form.AppField name="distance">
          {(field) => (
            <field.NumberField
              label="Distance (optional)"
              format="decimal"
              unit={DISTANCE_UNITS[units].symbol}
            />
          )}
        </form.AppField>
        <form.AppField name="notes">{() => <NotesField />}</form.AppField>
      </Screen>
    </form.AppForm>
  );
}
