import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';
import { useAppForm } from '../../ui/form/use-app-form.ts';
import { validateWith } from '../../ui/form/validation.ts';
import { useHardwareBack } from '../../ui/hooks/use-hardware-back.ts';
import { Intro } from '../../ui/layout/intro.tsx';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { ProgressBar } from '../../ui/status/progress-bar.tsx';
import { GoalsField } from './goals-field.tsx';
import { InterestsField } from './interests-field.tsx';
import { LocationExplanation } from './location-explanation.tsx';
import { DISCOVERABILITY_LABELS, HomeField, NameField } from './profile-fields.tsx';
import { profileFormSchema, type ProfileFormValues } from './profile-form.ts';

export const ONBOARDING_STEPS = [
  {
    name: 'identity',
    title: 'A bit about you',
    explanation: "Tell us what to call you and where to look, and we'll find what's on.",
    schema: profileFormSchema.pick({ displayName: true, home: true }),
  },
  {
    name: 'interests',
    title: 'What do you enjoy?',
    explanation: 'Pick your activities and your level in each. Events that match come first.',
    schema: profileFormSchema.pick({ interests: true }),
  },
  {
    name: 'goals',
    title: 'What brings you here?',
    explanation: 'Goals help us suggest people who want the same things. They are optional.',
    schema: profileFormSchema.pick({ goals: true }),
  },
  {
    name: 'location',
    title: "See what's close by",
    explanation:
      'Turnout can measure distances from where you are. Your device will ask you first.',
    schema: z.object({}),
  },
] as const;

export interface OnboardingValues extends ProfileFormValues {
  isDiscoverable: boolean;
}

/** Which of the last step's two buttons was pressed. */
export interface LocationChoice {
  shouldUseLocation: boolean;
}

const USE_LOCATION: LocationChoice = { shouldUseLocation: true };
const USE_HOME: LocationChoice = { shouldUseLocation: false };

interface OnboardingStepProps {
  stepIndex: number;
  initialValues: OnboardingValues;
  /** Shown above the step's buttons. */
  notice: ReactNode;
  onBack: (values: OnboardingValues) => void;
  onSubmit: (values: OnboardingValues, choice: LocationChoice) => Promise<void>;
}

export function OnboardingStep({
  stepIndex,
  initialValues,
  notice,
  onBack,
  onSubmit,
}: OnboardingStepProps): ReactElement {
  const { name, title, explanation, schema } = ONBOARDING_STEPS[stepIndex] ?? ONBOARDING_STEPS[0];
  const form = useAppForm({
    defaultValues: initialValues,
    ...validateWith(schema),
    onSubmitMeta: USE_HOME,
    onSubmit: ({ value, meta }) => onSubmit(value, meta),
  });
  const goBack = (): void => onBack(form.state.values);
  useHardwareBack(stepIndex > 0 ? goBack : undefined);

  const header = (
    <ScreenHeader title={`Step ${stepIndex + 1} of ${ONBOARDING_STEPS.length}`} onBack={goBack}>
      <ProgressBar label="Profile set-up" value={stepIndex + 1} max={ONBOARDING_STEPS.length} />
    </ScreenHeader>
  );
  const footer = (
    <>
      {notice}
      <form.FormError />
      {name === 'location' ? (
        <>
          <form.SubmitButton label="Use my location" icon={LocateFixed} meta={USE_LOCATION} />
          <form.SubmitButton label="Use my home area" variant="plain" meta={USE_HOME} />
        </>
      ) : (
        <form.SubmitButton label="Continue" />
      )}
    </>
  );

  return (
    <form.AppForm>
      <Screen header={header} footer={footer}>
        <Intro title={title}>{explanation}</Intro>
        {name === 'identity' && (
          <>
            <form.AppField name="displayName">{() => <NameField />}</form.AppField>
            <form.AppField name="home">{() => <HomeField />}</form.AppField>
            <RowGroup>
              <form.AppField name="isDiscoverable">
                {(field) => <field.SwitchField {...DISCOVERABILITY_LABELS} />}
              </form.AppField>
            </RowGroup>
          </>
        )}
        {name === 'interests' && (
          <form.AppField name="interests">{() => <InterestsField />}</form.AppField>
        )}
        {name === 'goals' && <form.AppField name="goals">{() => <GoalsField />}</form.AppField>}
        {name === 'location' && <LocationExplanation />}
      </Screen>
    </form.AppForm>
  );
}
