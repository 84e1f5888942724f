import type { Command } from '../../core/outbox/command.ts';
import { invalidateEndpoints } from '../../core/query/cache.ts';
import { getActivitySubject } from '../activities/commands.ts';

export const setActivityLinkCommand: Command<{
  activityId: string;
  eventId: string;
  title: string;
  isLinked: boolean;
}> = {
  type: 'activities.set-event-link',
  describe: ({ title, isLinked }) =>
    isLinked ? `Link your recording to ${title}` : `Unlink your recording from ${title}`,
  getSubject: ({ activityId }) => getActivitySubject(activityId),
  isCollapsible: true,
  async send({ api, queryClient }, { activityId, eventId, isLinked }) {
    const params = { id: activityId };
    await (isLinked
      ? api.linkActivity({ params, body: { eventId } })
      : api.unlinkActivity({ params }));
    await invalidateEndpoints(queryClient, [
      'listEventMatches',
      'previewSharedActivity',
      'getEventPace',
    ]);
  },
};
