import type { SharedActivityView } from '@turnout/domain/activities/activity.ts';
import { useApiList, useApiQuery } from '../../../core/query/hooks.ts';
import { flattenPages } from '../../../ui/query/flatten-pages.ts';
import { useActivityEntries, useApplyPendingActivities } from '../../activities/pending.ts';

export interface ActivityPreview {
  /** What others will see. Null while it is unknown. */
  activity: SharedActivityView | null;
  /** Only the server can cut a route, so the status is `unknown` until it has answered. */
  mapStatus: 'available' | 'no-route' | 'all-hidden' | 'unknown';
}

export function useActivityPreview(activityId: string | null, hasMap: boolean): ActivityPreview {
  const id = activityId ?? '';
  const isLinked = activityId !== null;
  const isSaved = useActivityEntries(id).length === 0;
  const { data: views } = useApiQuery(
    'previewSharedActivity',
    { params: { id } },
    { enabled: isLinked && isSaved, isTransient: true },
  );
  const applyPendingActivities = useApplyPendingActivities();
  const pages = useApiList('listActivities', {}, { enabled: isLinked }).data?.pages ?? [];
  const ownActivity = applyPendingActivities(flattenPages(pages, (item) => item.id)).find(
    (item) => item.id === id,
  );
  const hasRoute = Boolean(ownActivity?.outline.length);

  if (views?.withMap) {
    return { activity: hasMap ? views.withMap : views.withoutMap, mapStatus: 'available' };
  }
  if (views) return { activity: views.withoutMap, mapStatus: hasRoute ? 'all-hidden' : 'no-route' };
  if (!ownActivity) return { activity: null, mapStatus: 'no-route' };
  const { type, durationSec, distanceM } = ownActivity;
  return {
    activity: { type, durationSec, distanceM, lines: [], isPartial: false },
    mapStatus: hasRoute ? 'unknown' : 'no-route',
  };
}
