import {
  communityFieldsSchema,
  getCommunityPlace,
  type CommunityFields,
} from '@turnout/domain/communities/community.ts';
import { placeSchema, type Place } from '@turnout/domain/places/place.ts';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useAppForm } from '../../ui/form/use-app-form.ts';
import { useUnsavedChangesGuard } from '../../ui/form/use-unsaved-changes-guard.ts';
import { validateWith } from '../../ui/form/validation.ts';
import { Screen } from '../../ui/layout/screen.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { ACTIVITY_OPTIONS } from '../../ui/theme/activity-style.ts';
import { PlaceField } from '../places/place-field.tsx';

interface FormValues extends Pick<
  CommunityFields,
  'name' | 'description' | 'activities' | 'requiresApproval'
> {
  area: Place | null;
}

// The area does not default to the user's home, which a community would make public.
const BLANK_VALUES: FormValues = {
  name: '',
  description: '',
  activities: [],
  requiresApproval: false,
  area: null,
};

const formSchema = communityFieldsSchema
  .omit({ lat: true, lon: true, areaLabel: true })
  .extend({ area: z.object(placeSchema.shape, 'Choose an area') })
  .transform(({ area: { label, lat, lon }, ...fields }): CommunityFields => ({
    ...fields,
    areaLabel: label,
    lat,
    lon,
  }));

interface CommunityEditorProps {
  header: ReactElement;
  /** Read on mount only, so a refetch never disturbs the form. Omitted for a new community. */
  initialFields?: CommunityFields;
  submitLabel: string;
  onSubmit: (fields: CommunityFields) => Promise<void>;
}

export function CommunityEditor({
  header,
  initialFields,
  submitLabel,
  onSubmit,
}: CommunityEditorProps): ReactElement {
  const [defaultValues] = useState<FormValues>(
    initialFields ? { ...initialFields, area: getCommunityPlace(initialFields) } : BLANK_VALUES,
  );
  const form = useAppForm({
    defaultValues,
    ...validateWith(formSchema),
    onSubmit: ({ value }) => onSubmit(formSchema.parse(value)),
  });
  useUnsavedChangesGuard(form);

  const footer = (
    <>
      <form.FormError />
      <form.SubmitButton label={submitLabel} />
    </>
  );

  return (
    <form.AppForm>
      <Screen header={header} footer={footer}>
        <Stack gap="xl">
          <form.AppField name="name">
            {(field) => <field.TextField label="Name" placeholder="Your club, group or studio" />}
          </form.AppField>
          <form.AppField name="activities">
            {(field) => (
              <field.MultiChoiceField
                label="Activities"
                options={ACTIVITY_OPTIONS}
                hint="The first one you choose becomes its icon."
              />
            )}
          </form.AppField>
          <form.AppField name="area">
            {() => <PlaceField label="Area" hint="Where you usually meet. Everyone can see it." />}
          </form.AppField>
          <form.AppField name="description">
            {(field) => (
              <field.TextField
                label="Description"
                placeholder="Who it's for and what you do together (optional)"
                multiline
              />
            )}
          </form.AppField>
          <form.AppField name="requiresApproval">
            {(field) => (
              <field.SwitchField
                label="Approve new members"
                hint="People ask to join, and a host lets them in."
              />
            )}
          </form.AppField>
        </Stack>
      </Screen>
    </form.AppForm>
  );
}
