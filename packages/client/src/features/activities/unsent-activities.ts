import type { ActivityView } from '@turnout/domain/activities/activity.ts';
import { useCallback } from 'react';
import type { OutboxEntry } from '../../core/outbox/entry.ts';
import { useOutboxEntries, useWaitingPayloads } from '../../core/outbox/hooks.ts';
import {
  createActivityCommand,
  deleteActivityCommand,
  trimActivityCommand,
  updateActivityCommand,
} from './commands.ts';

/** Returns a function that applies the unsent changes to saved activities, and sorts them newest first. */
export function useApplyUnsentActivities(): (savedActivities: ActivityView[]) => ActivityView[] {
  const creations = useOutboxEntries(createActivityCommand);
  const updates = useOutboxEntries(updateActivityCommand);
  const trims = useOutboxEntries(trimActivityCommand);
  const deletions = useWaitingPayloads(deleteActivityCommand);

  return useCallback(
    (savedActivities) => {
      const activities = [...creations.map(({ payload }) => payload.activity), ...savedActivities];
      const activitiesById = new Map(activities.map((activity) => [activity.id, activity]));
      for (const { payload } of [...trims, ...updates]) {
        const activity = activitiesById.get(payload.activity.id);
        if (activity) activitiesById.set(activity.id, { ...activity, ...payload.changes });
      }
      for (const { activity } of deletions) activitiesById.delete(activity.id);
      return [...activitiesById.values()].sort(
        (a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt),
      );
    },
    [creations, trims, updates, deletions],
  );
}

/** The unsent changes to one activity. */
export function useActivityEntries(activityId: string): OutboxEntry[] {
  const isMatch = ({ activity }: { activity: ActivityView }): boolean => activity.id === activityId;
  return [
    ...useOutboxEntries(createActivityCommand, isMatch),
    ...useOutboxEntries(updateActivityCommand, isMatch),
    ...useOutboxEntries(trimActivityCommand, isMatch),
    ...useOutboxEntries(deleteActivityCommand, isMatch),
  ];
}
