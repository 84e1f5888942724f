import type { SharedActivityView } from '@turnout/domain/activities/activity.ts';
import { selectSharedView, type ShareOptions } from '@turnout/domain/activities/shared-views.ts';
import { useOutboxEntries } from '../../../core/outbox/hooks.ts';
import { useApiList, useApiQuery } from '../../../core/query/hooks.ts';
import { flattenPages } from '../../../ui/query/flatten-pages.ts';
import {
  useActivityEntries,
  useApplyUnsentActivities,
} from '../../activities/unsent-activities.ts';
import { setActivityLinkCommand } from '../../activity-links/commands.ts';

export interface ActivityPreview {
  /** What others will see. Null while it is unknown. */
  activity: SharedActivityView | null;
  /** Only the server can cut a route, so the status is `unknown` until it has answered. */
  mapStatus: 'available' | 'no-route' | 'all-hidden' | 'unknown';
  hasEventStretch: boolean;
}

export function useActivityPreview(
  activityId: string | null,
  options: ShareOptions,
): ActivityPreview {
  const id = activityId ?? '';
  const isLinked = activityId !== null;
  const unsentEntries = [
    ...useActivityEntries(id),
    ...useOutboxEntries(setActivityLinkCommand, (payload) => payload.activityId === id),
  ];
  const isSaved = unsentEntries.length === 0;
  const { data } = useApiQuery(
    'previewSharedActivity',
    { params: { id } },
    { enabled: isLinked && isSaved, isTransient: true },
  );
  // An unsent change reaches the server before the post does, so it outdates a cached preview.
  const views = isSaved ? data : undefined;
  const applyUnsentActivities = useApplyUnsentActivities();
  const pages = useApiList('listActivities', {}, { enabled: isLinked }).data?.pages ?? [];
  const ownActivity = applyUnsentActivities(flattenPages(pages, (item) => item.id)).find(
    (item) => item.id === id,
  );
  const hasRoute = Boolean(ownActivity?.outline.length);

  if (views) {
    const canShowMap = selectSharedView(views, { ...options, hasMap: true }).lines.length > 0;
    const noMapStatus = hasRoute ? 'all-hidden' : 'no-route';
    return {
      activity: selectSharedView(views, options),
      mapStatus: canShowMap ? 'available' : noMapStatus,
      hasEventStretch: views.eventStretch !== null,
    };
  }
  if (!ownActivity) return { activity: null, mapStatus: 'no-route', hasEventStretch: false };
  const { type, durationSec, distanceM } = ownActivity;
  return {
    activity: { type, durationSec, distanceM, lines: [], isPartial: false },
    mapStatus: hasRoute ? 'unknown' : 'no-route',
    hasEventStretch: false,
  };
}
