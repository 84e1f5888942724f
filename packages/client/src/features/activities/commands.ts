import type { QueryClient } from '@tanstack/react-query';
import type {
  ActivityDetail,
  ActivityFields,
  ActivityView,
} from '@turnout/domain/activities/activity.ts';
import type { Fix } from '@turnout/domain/activities/route.ts';
import type { Command } from '../../core/outbox/command.ts';
import { getListKey, getQueryKey, type ListData } from '../../core/query/cache.ts';
import { getActivityTitle } from './labels.ts';

interface ActivityPayload {
  /** The activity as it was when the change was queued. */
  activity: ActivityView;
}

/** A queued post that links an activity lists this subject as a dependency. */
export function getActivitySubject(activityId: string): string {
  return `activity:${activityId}`;
}

export const createActivityCommand: Command<ActivityPayload & { route: Fix[] }> = {
  type: 'activities.create',
  describe: ({ activity }) => `Save your ${getActivityTitle(activity).toLowerCase()}`,
  getSubject: ({ activity }) => getActivitySubject(activity.id),
  isUpload: true,
  async send({ api, queryClient }, { activity: { id, outline, ...fields }, route }) {
    const savedActivity = await api.createActivity({ params: { id }, body: { ...fields, route } });
    storeActivity(queryClient, id, savedActivity);
  },
};

export const updateActivityCommand: Command<
  ActivityPayload & { changes: Partial<ActivityFields> }
> = {
  type: 'activities.update',
  describe: ({ activity }) => `Edit your ${getActivityTitle(activity).toLowerCase()}`,
  getSubject: ({ activity }) => getActivitySubject(activity.id),
  async send({ api, queryClient }, { activity: { id }, changes }) {
    storeActivity(queryClient, id, await api.updateActivity({ params: { id }, body: changes }));
  },
};

export const deleteActivityCommand: Command<ActivityPayload> = {
  type: 'activities.delete',
  describe: ({ activity }) => `Delete your ${getActivityTitle(activity).toLowerCase()}`,
  getSubject: ({ activity }) => getActivitySubject(activity.id),
  async send({ api, queryClient }, { activity: { id } }) {
    await api.deleteActivity({ params: { id } });
    storeActivity(queryClient, id, null);
  },
};

export const activityCommands: Command[] = [
  createActivityCommand,
  updateActivityCommand,
  deleteActivityCommand,
];

/** Puts `activity` in the cached list and detail. Null removes it from the list. */
function storeActivity(queryClient: QueryClient, id: string, activity: ActivityView | null): void {
  queryClient.setQueryData<ListData<'listActivities'>>(getListKey('listActivities', {}), (list) => {
    if (!list) return list;
    const pages = list.pages.map((page, index) => {
      const otherItems = page.items.filter((item) => item.id !== id);
      return { ...page, items: activity && index === 0 ? [activity, ...otherItems] : otherItems };
    });
    return { ...list, pages };
  });
  queryClient.setQueryData<ActivityDetail>(
    getQueryKey('getActivity', { params: { id } }),
    (detail) => detail && { ...detail, ...activity },
  );
  // Totals, milestones, profile counters and shared moments all derive from activities.
  void queryClient.invalidateQueries();
}
