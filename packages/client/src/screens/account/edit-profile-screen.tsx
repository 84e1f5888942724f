import { useState, type ReactElement } from 'react';
import { useOutbox } from '../../core/outbox/hooks.ts';
import { updateMeCommand, useMe } from '../../core/session/me.ts';
import { GoalsField } from '../../features/profile/goals-field.tsx';
import { InterestsField } from '../../features/profile/interests-field.tsx';
import { HomeField, NameField } from '../../features/profile/profile-fields.tsx';
import {
  getProfileChanges,
  profileFormSchema,
  toProfileFormValues,
} from '../../features/profile/profile-form.ts';
import { ProfilePhotoEditor } from '../../features/profile/profile-photo-editor.tsx';
import { useAppForm } from '../../ui/form/use-app-form.ts';
import { useUnsavedChangesGuard } from '../../ui/form/use-unsaved-changes-guard.ts';
import { validateWith } from '../../ui/form/validation.ts';
import { useGoBack } from '../../ui/hooks/use-go-back.ts';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';

export function EditProfileScreen(): ReactElement {
  const me = useMe();
  const outbox = useOutbox();
  const showToast = useToast();
  const goBack = useGoBack();
  const [initialValues] = useState(() => toProfileFormValues(me));
  const form = useAppForm({
    defaultValues: initialValues,
    ...validateWith(profileFormSchema),
    onSubmit: async ({ value }) => {
      const changes = getProfileChanges(initialValues, value);
      if (Object.keys(changes).length > 0) {
        const outcome = await outbox.submit(updateMeCommand, changes);
        showToast(outcome === 'queued' ? 'Waiting to send' : 'Profile saved');
      }
      goBack();
    },
  });
  useUnsavedChangesGuard(form);

  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title="Edit profile" />}
        footer={
          <>
            <form.FormError />
            <form.SubmitButton label="Save" />
          </>
        }
      >
        <ProfilePhotoEditor />
        <form.AppField name="displayName">{() => <NameField />}</form.AppField>
        <form.AppField name="home">{() => <HomeField />}</form.AppField>
        <form.AppField name="interests">{() => <InterestsField />}</form.AppField>
        <form.AppField name="goals">{() => <GoalsField />}</form.AppField>
      </Screen>
    </form.AppForm>
  );
}
