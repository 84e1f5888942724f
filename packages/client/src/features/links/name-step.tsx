import type { LinkTarget } from '@turnout/domain/links/link.ts';
import { splitPlaceLabel } from '@turnout/domain/places/label.ts';
import { chooseDefaultUnits } from '@turnout/domain/users/default-units.ts';
import { getLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useOutbox } from '../../core/outbox/hooks.ts';
import type { Outbox } from '../../core/outbox/outbox.ts';
import { updateMeCommand } from '../../core/session/me.ts';
import { useAppForm } from '../../ui/form/use-app-form.ts';
import { validateWith } from '../../ui/form/validation.ts';
import { Intro } from '../../ui/layout/intro.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Banner } from '../../ui/status/banner.tsx';
import { useSignOut } from '../auth/use-sign-out.ts';
import { setMembershipCommand } from '../communities/commands.ts';
import { setRegistrationCommand } from '../events/commands.ts';
import { NameField } from '../profile/profile-fields.tsx';
import {
  EMPTY_PROFILE_FORM,
  getProfileChanges,
  profileFormSchema,
} from '../profile/profile-form.ts';
import { LinkTargetCard } from './link-intro.tsx';

const QUEUED_MESSAGE = "You haven't joined yet. We'll send this as soon as you're connected.";

/** Replaces onboarding for a newcomer who came through a link: it asks for a name, and joins. */
export function NameStep({ target }: { target: LinkTarget }): ReactElement {
  const outbox = useOutbox();
  const signOut = useSignOut();
  const [isQueued, setIsQueued] = useState(false);
  const form = useAppForm({
    defaultValues: EMPTY_PROFILE_FORM,
    ...validateWith(profileFormSchema.pick({ displayName: true })),
    onSubmit: async ({ value }) => {
      const outcome = await outbox.submit(updateMeCommand, {
        ...getProfileChanges(EMPTY_PROFILE_FORM, { ...value, home: target.area }),
        units: chooseDefaultUnits(getLocales()[0]),
        // Both stay off until the rest of onboarding asks about them.
        isDiscoverable: false,
        sharesLocation: false,
      });
      if (target.canJoin) await enqueueJoin(outbox, target);
      setIsQueued(outcome === 'queued');
    },
  });

  const footer = (
    <>
      {isQueued && <Banner tone="warning" message={QUEUED_MESSAGE} />}
      <form.FormError />
      <form.SubmitButton label={target.canJoin ? 'Join' : 'Continue'} />
    </>
  );
  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title="Last step" onBack={() => void signOut()} />}
        footer={footer}
      >
        <Intro title="What should we call you?">
          We&apos;ll start with {splitPlaceLabel(target.area.label).name} as your home area. You can
          change it later.
        </Intro>
        <form.AppField name="displayName">{() => <NameField />}</form.AppField>
        <LinkTargetCard target={target} />
      </Screen>
    </form.AppForm>
  );
}

function enqueueJoin(outbox: Outbox, { kind, id, title }: LinkTarget): Promise<void> {
  return kind === 'event'
    ? outbox.enqueue(setRegistrationCommand, { eventId: id, title, isJoined: true })
    : outbox.enqueue(setMembershipCommand, { communityId: id, name: title, isJoined: true });
}
