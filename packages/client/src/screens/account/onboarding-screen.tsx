import type { ReactElement } from 'react';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';

export function OnboardingScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Onboarding" />}>{null}</Screen>;
}
