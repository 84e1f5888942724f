import { useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import type { ScreenProps, StackParamList } from '../../core/routes.ts';
import { ActivityField } from '../../features/posts/composer/activity-field.tsx';
import { AudienceFields } from '../../features/posts/composer/audience-fields.tsx';
import { EventField } from '../../features/posts/composer/event-field.tsx';
import {
  BLANK_VALUES,
  postFormOptions,
  type PostFormValues,
} from '../../features/posts/composer/form-options.ts';
import { PhotoField } from '../../features/posts/composer/photo-field.tsx';
import { useActivityPreview } from '../../features/posts/composer/use-activity-preview.ts';
import { usePublishPost } from '../../features/posts/composer/use-publish-post.ts';
import { useAppForm } from '../../ui/form/use-app-form.ts';
import { useUnsavedChangesGuard } from '../../ui/form/use-unsaved-changes-guard.ts';
import { useGoBack } from '../../ui/hooks/use-go-back.ts';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';

const PLACEHOLDERS = { moment: 'How did it go?', update: 'What should members know?' };
const AUDIENCE_SUBTITLES = {
  community: 'For community members',
  connections: 'For your connections',
  public: 'For everyone',
};

export function PostComposerScreen({ route }: ScreenProps<'PostComposer'>): ReactElement {
  const goBack = useGoBack();
  const showToast = useToast();
  const publishPost = usePublishPost();
  const form = useAppForm({
    ...postFormOptions,
    defaultValues: createDefaultValues(route.params),
    onSubmit: ({ value }) => submitPost(value),
  });
  useUnsavedChangesGuard(form);
  const kind = useSelector(form.store, ({ values }) => values.kind);
  const audience = useSelector(form.store, ({ values }) => values.audience);
  const activityId = useSelector(form.store, ({ values }) => values.activityId);
  const hasMap = useSelector(form.store, ({ values }) => values.hasMap);
  const isEventStretch = useSelector(form.store, ({ values }) => values.isEventStretch);
  const activityPreview = useActivityPreview(activityId, { hasMap, isEventStretch });

  async function submitPost(values: PostFormValues): Promise<void> {
    const outcome = await publishPost(values, activityPreview.activity);
    showToast(outcome === 'sent' ? 'Posted' : 'Saved. It will be posted as soon as possible.');
    goBack();
  }

  function resetShareOptions(): void {
    form.setFieldValue('hasMap', BLANK_VALUES.hasMap);
    form.setFieldValue('isEventStretch', BLANK_VALUES.isEventStretch);
  }

  const mapSwitch = (
    <form.AppField name="hasMap">
      {(field) => (
        <field.SwitchField
          label="Show the map"
          hint={
            isEventStretch && activityPreview.hasEventStretch
              ? 'Any part near your home stays hidden.'
              : 'The parts near your start, your finish and your home stay hidden.'
          }
        />
      )}
    </form.AppField>
  );
  const stretchSwitch = (
    <form.AppField name="isEventStretch">
      {(field) => (
        <field.SwitchField
          label="Only the event's part"
          hint="From the meeting point and back to it, without your way there or home."
        />
      )}
    </form.AppField>
  );
  const footer = (
    <>
      <form.FormError />
      <form.SubmitButton label="Post" />
    </>
  );

  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title={`New ${kind}`} subtitle={AUDIENCE_SUBTITLES[audience]} />}
        footer={footer}
      >
        <Stack gap="md">
          <form.AppField name="text">
            {(field) => (
              <field.TextField label={`Your ${kind}`} placeholder={PLACEHOLDERS[kind]} multiline />
            )}
          </form.AppField>
          <RowGroup>
            <form.AppField name="photoUrl">{() => <PhotoField />}</form.AppField>
            <form.AppField name="eventId">{() => <EventField />}</form.AppField>
            <form.AppField name="activityId" listeners={{ onChange: resetShareOptions }}>
              {() => (
                <ActivityField
                  preview={activityPreview}
                  mapSwitch={mapSwitch}
                  stretchSwitch={stretchSwitch}
                />
              )}
            </form.AppField>
          </RowGroup>
        </Stack>
        <AudienceFields form={form} />
      </Screen>
    </form.AppForm>
  );
}

function createDefaultValues(params: StackParamList['PostComposer']): PostFormValues {
  const { communityId = null, eventId = null, activityId = null, kind } = params ?? {};
  const values = { ...BLANK_VALUES, eventId, activityId };
  if (!communityId) return values;
  return {
    ...values,
    communityId,
    audience: 'community',
    kind: kind === 'update' ? kind : 'moment',
  };
}
