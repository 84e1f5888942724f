import type { ActivityFields, ActivityView } from '@turnout/domain/activities/activity.ts';
import { filterRoute } from '@turnout/domain/activities/route-filter.ts';
import { trimRoute } from '@turnout/domain/activities/route-points.ts';
import type { Fix } from '@turnout/domain/activities/route.ts';
import type { TrimmedFigures, TrimRange } from '@turnout/domain/activities/trim.ts';
import type { Command } from '../../core/outbox/command.ts';
import { storeActivity, updateCachedDetail } from './cache.ts';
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
  createsSubject: true,
  isUpload: () => true,
  async send({ api, queryClient }, { activity: { id, outline, ...fields }, route }) {
    const savedActivity = await api.createActivity({ params: { id }, body: { ...fields, route } });
    updateCachedDetail(queryClient, id, () => ({
      ...savedActivity,
      route: filterRoute(route, fields.type),
    }));
    await storeActivity(queryClient, id, savedActivity);
  },
};

export const updateActivityCommand: Command<
  ActivityPayload & { changes: Partial<ActivityFields> }
> = {
  type: 'activities.update',
  describe: ({ activity }) => `Edit your ${getActivityTitle(activity).toLowerCase()}`,
  getSubject: ({ activity }) => getActivitySubject(activity.id),
  async send({ api, queryClient }, { activity: { id }, changes }) {
    const savedActivity = await api.updateActivity({ params: { id }, body: changes });
    updateCachedDetail(queryClient, id, (detail) => detail && { ...detail, ...savedActivity });
    await storeActivity(queryClient, id, savedActivity);
  },
};

export const trimActivityCommand: Command<
  ActivityPayload & { range: TrimRange; changes: TrimmedFigures }
> = {
  type: 'activities.trim',
  describe: ({ activity }) => `Trim your ${getActivityTitle(activity).toLowerCase()}`,
  getSubject: ({ activity }) => getActivitySubject(activity.id),
  async send({ api, queryClient }, { activity: { id }, range }) {
    const savedActivity = await api.trimActivity({ params: { id }, body: range });
    updateCachedDetail(
      queryClient,
      id,
      (detail) => detail && { ...detail, ...savedActivity, route: trimRoute(detail.route, range) },
    );
    await storeActivity(queryClient, id, savedActivity);
  },
};

export const deleteActivityCommand: Command<ActivityPayload> = {
  type: 'activities.delete',
  describe: ({ activity }) => `Delete your ${getActivityTitle(activity).toLowerCase()}`,
  getSubject: ({ activity }) => getActivitySubject(activity.id),
  async send({ api, queryClient }, { activity: { id } }) {
    await api.deleteActivity({ params: { id } });
    await storeActivity(queryClient, id, null);
  },
};

export const activityCommands: Command[] = [
  createActivityCommand,
  updateActivityCommand,
  trimActivityCommand,
  deleteActivityCommand,
];
