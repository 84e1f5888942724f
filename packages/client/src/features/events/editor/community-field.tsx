import type { ReactElement } from 'react';
import { ChoiceField } from '../../../ui/form/choice-fields.tsx';
import { toCommunityOption, useHostedCommunities } from '../../users/my-communities.ts';

/** For a community's id, or null. It draws nothing for a user who hosts no community. */
export function CommunityField(): ReactElement | null {
  const options = useHostedCommunities().map(toCommunityOption);
  if (options.length === 0) return null;

  return (
    <ChoiceField
      label="Community"
      options={[{ value: null, label: 'No community' }, ...options]}
      hint="Its members see the event in their feeds."
    />
  );
}
