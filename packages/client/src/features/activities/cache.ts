import type { QueryClient } from '@tanstack/react-query';
import type { ActivityDetail, ActivityView } from '@turnout/domain/activities/activity.ts';
import { getListKey, getQueryKey, type ListData } from '../../core/query/cache.ts';

/** Creates no query, since a new one would be stored on the device with its route. */
export function updateCachedDetail(
  queryClient: QueryClient,
  id: string,
  updateDetail: (detail?: ActivityDetail) => ActivityDetail | undefined,
): void {
  queryClient.setQueriesData(
    { queryKey: getQueryKey('getActivity', { params: { id } }) },
    updateDetail,
  );
}

/** Puts `activity` in the cached list. Null removes it. */
export async function storeActivity(
  queryClient: QueryClient,
  id: string,
  activity: ActivityView | null,
): Promise<void> {
  const queryKey = getListKey('listActivities', {});
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<ListData<'listActivities'>>(queryKey, (list) => {
    if (!list) return list;
    const pages = list.pages.map((page, index) => {
      const otherItems = page.items.filter((item) => item.id !== id);
      return { ...page, items: activity && index === 0 ? [activity, ...otherItems] : otherItems };
    });
    return { ...list, pages };
  });
  // Totals, milestones, profile counters and shared moments all derive from activities.
  void queryClient.invalidateQueries();
}
