import type { ActivityView } from '@turnout/domain/activities/activity.ts';
import { useApiList } from '../../core/query/hooks.ts';
import { useApplyUnsentActivities } from './unsent-activities.ts';

/** The first page of the user's activities, newest first, unsent ones included. */
export function useRecentActivities(): ActivityView[] {
  const { data } = useApiList('listActivities', {});
  const applyUnsentActivities = useApplyUnsentActivities();
  return applyUnsentActivities(data?.pages[0]?.items ?? []);
}
