import type { Activity } from '@turnout/domain/interests/activity.ts';
import { formatDistance } from '@turnout/domain/units/distance.ts';
import type { Units } from '@turnout/domain/users/user.ts';
import type { ReactElement } from 'react';
import { useMe } from '../../core/session/me.ts';
import { FilterChip } from '../../ui/controls/filter-chip.tsx';
import { ACTIVITY_OPTIONS } from '../../ui/theme/activity-style.ts';

/** The imperial values are 1, 2, 5, 10, 15 and 30 miles. */
const DISTANCES_KM: Record<Units, number[]> = {
  metric: [1, 2, 5, 10, 25, 50],
  imperial: [1.61, 3.22, 8.05, 16.09, 24.14, 48.28],
};

interface ChipProps<Value> {
  /** Null means no filter. */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function ActivityChip(props: ChipProps<Activity>): ReactElement {
  return (
    <FilterChip
      {...props}
      label="Activity"
      options={[{ value: null, label: 'Any activity' }, ...ACTIVITY_OPTIONS]}
    />
  );
}

/** For a distance in kilometres, which it shows in the user's units. */
export function DistanceChip({
  defaultLabel = 'Nearby',
  ...props
}: ChipProps<number> & { defaultLabel?: string }): ReactElement {
  const { units } = useMe();
  const distanceOptions = DISTANCES_KM[units].map((distanceKm) => ({
    value: distanceKm,
    label: formatDistance(distanceKm * 1000, units),
  }));
  return (
    <FilterChip
      {...props}
      label="Distance"
      options={[{ value: null, label: defaultLabel }, ...distanceOptions]}
    />
  );
}
