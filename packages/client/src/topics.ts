import type { EndpointName } from '@turnout/domain/api/contract.ts';
import type { UserTopic } from '@turnout/domain/realtime/topics.ts';

/** The endpoints that are fetched again when `/ws/me` reports a change to a topic. */
export const ENDPOINTS_BY_TOPIC: Record<UserTopic, EndpointName[]> = {
  achievements: ['getMyStats', 'listMilestones'],
  activities: [
    'listActivities',
    'listActivityTotals',
    'listPersonalBests',
    'listMilestones',
    'getMyStats',
  ],
  card: ['getMemberCard', 'listOffers'],
  communities: [
    'getCommunity',
    'listMyCommunities',
    'listCommunityMembers',
    'listCommunityEvents',
    'listNonMembers',
  ],
  hosting: ['listHostedEvents', 'listRegistrants', 'getEvent'],
  imports: ['listActivityImports', 'getActivityImport'],
  notifications: ['listNotifications', 'listReminders'],
  people: ['getPerson', 'listPeople', 'listConnections', 'listConnectionRequests', 'listBlocks'],
  threads: ['listThreads', 'listUnreadThreads'],
};
