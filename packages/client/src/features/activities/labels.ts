import type { ActivityView } from '@turnout/domain/activities/activity.ts';
import {
  MOVEMENT_LABELS,
  MOVEMENT_TYPES,
  type MovementType,
} from '@turnout/domain/activities/movement-type.ts';
import type { Activity } from '@turnout/domain/interests/activity.ts';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import type { Option } from '../../ui/controls/option.ts';

/** The interest category whose icon and hue a movement type uses. */
export function toInterestCategory(type: MovementType): Activity {
  return type === 'ride' ? 'cycling' : type;
}

export const MOVEMENT_OPTIONS: Option<MovementType>[] = MOVEMENT_TYPES.map((type) => ({
  value: type,
  label: MOVEMENT_LABELS[type],
}));

/** "Morning run", by the device's time zone. */
export function getActivityTitle({
  type,
  startedAt,
}: Pick<ActivityView, 'type' | 'startedAt'>): string {
  return `${getPartOfDay(new Date(startedAt).getHours())} ${type === 'other' ? 'workout' : type}`;
}

function getPartOfDay(hour: number): string {
  if (hour < 4 || hour >= 22) return 'Night';
  if (hour < 12) return 'Morning';
  return hour < 17 ? 'Afternoon' : 'Evening';
}

/** "Sat 9 Jan, 9:00", with the year when it is not the present one. */
export function formatStartTime(startedAt: string): string {
  return format(startedAt, isThisYear(startedAt) ? 'EEE d MMM, H:mm' : 'd MMM yyyy, H:mm');
}
