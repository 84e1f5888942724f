import type { ReactElement } from 'react';
import { FormTextField } from '../../ui/form/text-fields.tsx';
import { PlaceField } from '../places/place-field.tsx';

export const DISCOVERABILITY_LABELS = {
  label: 'Show me to people nearby',
  hint: 'People who like the same things can find you, but never your position.',
};

export function NameField(): ReactElement {
  return (
    <FormTextField
      label="Name"
      hint="Hosts and other members see this."
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}

export function HomeField(): ReactElement {
  return <PlaceField label="Home area" hint="A town or neighbourhood is enough." />;
}
