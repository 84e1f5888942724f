import { MAX_CAPACITY, MAX_SERIES_DATE_COUNT } from '@turnout/domain/events/event-input.ts';
import { LEVEL_LABELS, LEVELS } from '@turnout/domain/interests/skill.ts';
import { useRef } from 'react';
import { withForm } from '../../../ui/form/use-app-form.ts';
import { Section } from '../../../ui/layout/section.tsx';
import { Stack } from '../../../ui/layout/stack.tsx';
import { ACTIVITY_OPTIONS } from '../../../ui/theme/activity-style.ts';
import { PlaceField } from '../../places/place-field.tsx';
import { RECURRENCE_LABELS } from '../labels.ts';
import { CommunityField } from './community-field.tsx';
import { eventFormOptions } from './form-options.ts';
import { computeMovedEnd } from './form-values.ts';
import { PaceFields } from './pace-fields.tsx';
import { SignUpFields } from './sign-up-fields.tsx';
import { TimeZoneField } from './time-zone-field.tsx';
import { VisibilityField } from './visibility-field.tsx';

const LEVEL_OPTIONS = LEVELS.map((level) => ({ value: level, label: LEVEL_LABELS[level] }));
const REPEAT_OPTIONS = [
  { value: null, label: 'Never' },
  { value: 1, label: RECURRENCE_LABELS[1] },
  { value: 2, label: RECURRENCE_LABELS[2] },
];

export const BasicsSection = withForm({
  ...eventFormOptions,
  render: ({ form }) => (
    <Stack gap="xl">
      <form.AppField name="title">
        {(field) => <field.TextField label="Title" placeholder="Give it a short, clear name" />}
      </form.AppField>
      <form.AppField name="activity">
        {(field) => <field.ChoiceField label="Activity" options={ACTIVITY_OPTIONS} />}
      </form.AppField>
      <form.AppField name="communityId">{() => <CommunityField />}</form.AppField>
    </Stack>
  ),
});

export const ScheduleSection = withForm({
  ...eventFormOptions,
  props: { canChangeRecurrence: true },
  render: function Render({ form, canChangeRecurrence }) {
    const previousStartRef = useRef(form.getFieldValue('startAt'));

    function moveEnd({ value: startAt }: { value: string }): void {
      const previous = { startAt: previousStartRef.current, endAt: form.getFieldValue('endAt') };
      form.setFieldValue('endAt', computeMovedEnd(previous, startAt));
      previousStartRef.current = startAt;
    }

    /** A new place brings its own time zone, unless the host has chosen one in this form. */
    function resetTimeZone(): void {
      if (form.getFieldMeta('timeZone')?.isDefaultValue) form.setFieldValue('timeZone', null);
    }

    return (
      <Section title="Where and when">
        <Stack gap="xl">
          <form.AppField name="place" listeners={{ onChange: resetTimeZone }}>
            {() => <PlaceField label="Place" />}
          </form.AppField>
          <form.AppField name="startAt" listeners={{ onChange: moveEnd }}>
            {(field) => <field.DateTimeField label="Start" />}
          </form.AppField>
          <Stack>
            <form.AppField name="endAt">
              {(field) => <field.DateTimeField label="End" />}
            </form.AppField>
            <form.AppField name="timeZone">{() => <TimeZoneField />}</form.AppField>
          </Stack>
          {canChangeRecurrence && <RecurrenceFields form={form} />}
        </Stack>
      </Section>
    );
  },
});

const RecurrenceFields = withForm({
  ...eventFormOptions,
  render: ({ form }) => (
    <>
      <form.AppField name="recurrence.everyWeeks">
        {(field) => (
          <field.ChoiceField label="Repeat" variant="segmented" options={REPEAT_OPTIONS} />
        )}
      </form.AppField>
      <form.Subscribe selector={({ values }) => values.recurrence.everyWeeks !== null}>
        {(isRepeating) =>
          isRepeating && (
            <form.AppField name="recurrence.count">
              {(field) => (
                <field.NumberField
                  label="Number of dates"
                  format="integer"
                  hint={`Up to ${MAX_SERIES_DATE_COUNT}, including the first. Each has its own sign-ups.`}
                />
              )}
            </form.AppField>
          )
        }
      </form.Subscribe>
    </>
  ),
});

export const DetailsSection = withForm({
  ...eventFormOptions,
  render: ({ form }) => (
    <Section title="Details">
      <Stack gap="xl">
        <form.AppField name="description">
          {(field) => (
            <field.TextField
              label="Description"
              placeholder="Where to meet, what to bring and what to expect (optional)"
              multiline
            />
          )}
        </form.AppField>
        <form.AppField name="level">
          {(field) => <field.ChoiceField label="Level" options={LEVEL_OPTIONS} />}
        </form.AppField>
        <PaceFields form={form} />
        <form.AppField name="capacity">
          {(field) => (
            <field.NumberField
              label="Capacity"
              format="integer"
              hint={`Up to ${MAX_CAPACITY}. Once it's full, people join a waitlist.`}
            />
          )}
        </form.AppField>
        <form.Subscribe selector={({ values }) => values.communityId !== null}>
          {(hasCommunity) => (
            <form.AppField name="visibility">
              {(field) => <VisibilityField value={field.state.value} hasCommunity={hasCommunity} />}
            </form.AppField>
          )}
        </form.Subscribe>
        <SignUpFields form={form} />
      </Stack>
    </Section>
  ),
});
