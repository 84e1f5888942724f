import type { ActivityView } from '@turnout/domain/activities/activity.ts';
import { useApiList } from '../../core/query/hooks.ts';
import { useApplyPendingActivities } from './pending.ts';

/** The first page of the user's activities, newest first, unsent ones included. */
export function useRecentActivities(): ActivityView[] {
  const { data } = useApiList('listActivities', {});
  const applyPending = useApplyPendingActivities();
  return applyPending(data?.pages[0]?.items ?? []);
}
