import { visibilitySchema, type EventFields } from '@turnout/domain/events/event-input.ts';
import type { ReactElement } from 'react';
import { ChoiceField } from '../../../ui/form/choice-fields.tsx';
import { VISIBILITY_LABELS } from '../labels.ts';

const VISIBILITY_HINTS = {
  public: 'Anyone can find it and join.',
  members: "Only the community's members and the people you invite can see it.",
  invite: 'Only the people you invite can see it.',
};

interface VisibilityFieldProps {
  value: EventFields['visibility'];
  hasCommunity: boolean;
}

export function VisibilityField({ value, hasCommunity }: VisibilityFieldProps): ReactElement {
  const options = visibilitySchema.options
    .filter((option) => option !== 'members' || hasCommunity || option === value)
    .map((option) => ({ value: option, label: VISIBILITY_LABELS[option] }));
  return <ChoiceField label="Visibility" options={options} hint={VISIBILITY_HINTS[value]} />;
}
