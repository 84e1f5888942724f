import { chooseDefaultUnits } from '@turnout/domain/users/default-units.ts';
import { getLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useOutbox } from '../../core/outbox/hooks.ts';
import { updateMeCommand } from '../../core/session/me.ts';
import { useSignOut } from '../../features/auth/use-sign-out.ts';
import {
  ONBOARDING_STEPS,
  OnboardingStep,
  type LocationChoice,
  type OnboardingValues,
} from '../../features/profile/onboarding-step.tsx';
import { EMPTY_PROFILE_FORM, getProfileChanges } from '../../features/profile/profile-form.ts';
import { useRequestLocation } from '../../features/profile/use-request-location.ts';
import { Banner } from '../../ui/banner.tsx';

const QUEUED_MESSAGE = "Your answers are saved. We'll carry on as soon as you're connected.";

export function OnboardingScreen(): ReactElement {
  const outbox = useOutbox();
  const requestLocation = useRequestLocation();
  const signOut = useSignOut();
  const [stepIndex, setStepIndex] = useState(0);
  const [draft, setDraft] = useState({ ...EMPTY_PROFILE_FORM, isDiscoverable: true });
  const [isQueued, setIsQueued] = useState(false);

  function openStep(index: number, values: OnboardingValues): void {
    setDraft(values);
    setStepIndex(index);
  }

  function handleBack(values: OnboardingValues): void {
    if (stepIndex === 0) void signOut();
    else openStep(stepIndex - 1, values);
  }

  async function handleSubmit(values: OnboardingValues, choice: LocationChoice): Promise<void> {
    if (stepIndex < ONBOARDING_STEPS.length - 1) {
      openStep(stepIndex + 1, values);
      return;
    }
    // Once the server has the home area, the navigator replaces this screen with the tabs.
    const outcome = await outbox.submit(updateMeCommand, {
      ...getProfileChanges(EMPTY_PROFILE_FORM, values),
      isDiscoverable: values.isDiscoverable,
      sharesLocation: choice.shouldUseLocation && (await requestLocation()),
      units: chooseDefaultUnits(getLocales()[0]),
    });
    setIsQueued(outcome === 'queued');
  }

  return (
    <OnboardingStep
      key={stepIndex}
      stepIndex={stepIndex}
      initialValues={draft}
      notice={isQueued && <Banner tone="warning" message={QUEUED_MESSAGE} />}
      onBack={handleBack}
      onSubmit={handleSubmit}
    />
  );
}
