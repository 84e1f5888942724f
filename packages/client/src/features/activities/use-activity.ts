import type { ActivityDetail, ActivityView } from '@turnout/domain/activities/activity.ts';
import { filterRoute } from '@turnout/domain/activities/route-filter.ts';
import { trimRoute } from '@turnout/domain/activities/route-points.ts';
import type { RoutePoint } from '@turnout/domain/activities/route.ts';
import { useMemo } from 'react';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { useApiList, useApiQuery } from '../../core/query/hooks.ts';
import type { QueryState } from '../../ui/query/query-state.ts';
import { createActivityCommand, trimActivityCommand } from './commands.ts';
import { useApplyUnsentActivities } from './unsent-activities.ts';

/**
 * An activity with its unsent changes applied. Routes are too large to keep on the device, so
 * until one loads, and offline, the outline from the cached list stands in for it.
 */
export function useActivity(id: string): QueryState<ActivityDetail> {
  const [creation] = useOutboxEntries(createActivityCommand, ({ activity }) => activity.id === id);
  const trims = useOutboxEntries(trimActivityCommand, ({ activity }) => activity.id === id);
  const {
    data: detail,
    error,
    isFetching,
    refetch,
  } = useApiQuery('getActivity', { params: { id } }, { enabled: !creation, isTransient: true });
  const { data: list } = useApiList('listActivities', {}, { enabled: false });
  const applyUnsentActivities = useApplyUnsentActivities();

  const savedActivities = detail ? [detail] : (list?.pages.flatMap((page) => page.items) ?? []);
  const activity = applyUnsentActivities(savedActivities).find((candidate) => candidate.id === id);
  const outline = activity?.outline;
  const savedRoute = detail?.route;
  const untrimmedRoute = useMemo(() => {
    if (creation) return filterRoute(creation.payload.route, creation.payload.activity.type);
    return savedRoute ?? toUntimedRoute(outline ?? []);
  }, [creation, savedRoute, outline]);
  const route = useMemo(
    () => trims.reduce((points, { payload }) => trimRoute(points, payload.range), untrimmedRoute),
    [trims, untrimmedRoute],
  );

  return { data: activity && { ...activity, route }, error, isFetching, refetch };
}

function toUntimedRoute(outline: ActivityView['outline']): RoutePoint[] {
  return outline.flatMap((line, segment) => line.map((point) => ({ ...point, segment })));
}
