import { chooseDefaultUnits } from '@turnout/domain/users/default-units.ts';
import { getLocales } from 'expo-localization';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useOutbox } from '../../core/outbox/hooks.ts';
import type { SubmitOutcome } from '../../core/outbox/outcome-waiters.ts';
import { updateMeCommand, useMe } from '../../core/session/me.ts';
import { useSignOut } from '../../features/auth/use-sign-out.ts';
import {
  ONBOARDING_STEPS,
  OnboardingStep,
  type LocationChoice,
  type OnboardingValues,
} from '../../features/profile/onboarding-step.tsx';
import {
  EMPTY_PROFILE_FORM,
  getProfileChanges,
  toProfileFormValues,
  type ProfileFormValues,
} from '../../features/profile/profile-form.ts';
import { useRequestLocation } from '../../features/profile/use-request-location.ts';
import { useGoBack } from '../../ui/hooks/use-go-back.ts';
import { Banner } from '../../ui/status/banner.tsx';

const QUEUED_MESSAGE = "Your answers are saved. We'll carry on as soon as you're connected.";

/** Once the server has the home area, the navigator replaces this screen with the tabs. */
export function OnboardingScreen(): ReactElement {
  const signOut = useSignOut();
  const [isQueued, setIsQueued] = useState(false);
  return (
    <OnboardingFlow
      initialValues={EMPTY_PROFILE_FORM}
      notice={isQueued && <Banner tone="warning" message={QUEUED_MESSAGE} />}
      onExit={() => void signOut()}
      onSaved={(outcome) => setIsQueued(outcome === 'queued')}
    />
  );
}

/** For a user who joined through a link, and gave only a name. */
export function FinishOnboardingScreen(): ReactElement {
  const me = useMe();
  const goBack = useGoBack();
  const [initialValues] = useState(() => toProfileFormValues(me));
  return <OnboardingFlow initialValues={initialValues} onExit={goBack} onSaved={goBack} />;
}

interface OnboardingFlowProps {
  initialValues: ProfileFormValues;
  notice?: ReactNode;
  /** Called for Back on the first step. */
  onExit: () => void;
  onSaved: (outcome: SubmitOutcome) => void;
}

function OnboardingFlow({
  initialValues,
  notice,
  onExit,
  onSaved,
}: OnboardingFlowProps): ReactElement {
  const outbox = useOutbox();
  const requestLocation = useRequestLocation();
  const [stepIndex, setStepIndex] = useState(0);
  const [draft, setDraft] = useState({ ...initialValues, isDiscoverable: true });

  function openStep(index: number, values: OnboardingValues): void {
    setDraft(values);
    setStepIndex(index);
  }

  function handleBack(values: OnboardingValues): void {
    if (stepIndex === 0) onExit();
    else openStep(stepIndex - 1, values);
  }

  async function handleSubmit(values: OnboardingValues, choice: LocationChoice): Promise<void> {
    if (stepIndex < ONBOARDING_STEPS.length - 1) {
      openStep(stepIndex + 1, values);
      return;
    }
    const outcome = await outbox.submit(updateMeCommand, {
      ...getProfileChanges(initialValues, values),
      isDiscoverable: values.isDiscoverable,
      sharesLocation: choice.shouldUseLocation && (await requestLocation()),
      units: chooseDefaultUnits(getLocales()[0]),
    });
    onSaved(outcome);
  }

  return (
    <OnboardingStep
      key={stepIndex}
      stepIndex={stepIndex}
      initialValues={draft}
      notice={notice}
      onBack={handleBack}
      onSubmit={handleSubmit}
    />
  );
}
