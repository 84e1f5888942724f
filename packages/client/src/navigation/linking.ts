import type { LinkingOptions } from '@react-navigation/native';
import type { StackParamList, TabParamList } from '../core/routes.ts';

const TAB_PATHS: Record<keyof TabParamList, string> = {
  Feed: '',
  Explore: 'explore',
  Track: 'track',
  Chats: 'chats',
  Profile: 'profile',
};

const SIGN_UP_PATHS = { SignIn: 'sign-in', SignInLink: 'sign-in/:token', Onboarding: 'welcome' };

type OnboardedRouteName = Exclude<
  keyof StackParamList,
  'Tabs' | 'SharedLink' | keyof typeof SIGN_UP_PATHS
>;

/** Stored notifications and sent e-mails hold these paths, so a released path must keep working. */
const ONBOARDED_PATHS: Record<OnboardedRouteName, string> = {
  FinishOnboarding: 'profile/finish',
  NewEvent: 'events/new',
  EventDetail: 'events/:eventId',
  EditEvent: 'events/:eventId/edit',
  Attendees: 'events/:eventId/attendees',
  DuplicateEvent: 'events/:eventId/duplicate',
  EventSearch: 'search',
  MyEvents: 'my-events',
  HostDashboard: 'hosting',
  Attendance: 'events/:eventId/attendance',
  Door: 'events/:eventId/door',
  Progress: 'progress',
  Communities: 'communities',
  MyCommunities: 'my-communities',
  NewCommunity: 'communities/new',
  CommunityDetail: 'communities/:communityId',
  EditCommunity: 'communities/:communityId/edit',
  CommunityMembers: 'communities/:communityId/members',
  CommunityEvents: 'communities/:communityId/events',
  PostComposer: 'posts/new',
  PostDetail: 'posts/:postId',
  Posts: 'posts',
  ActivitySummary: 'track/summary',
  ManualWorkout: 'activities/new',
  ActivityDetail: 'activities/:activityId',
  EditActivity: 'activities/:activityId/edit',
  TrimActivity: 'activities/:activityId/trim',
  Import: 'imports',
  ImportDetail: 'imports/:importId',
  Thread: 'chats/:threadId',
  DirectChat: 'chats/with/:userId',
  People: 'people',
  Person: 'people/:userId',
  ConnectionRequests: 'people/requests',
  Report: 'report/:subjectKind(post|comment|message|event|community|person)/:subjectId',
  BlockedPeople: 'settings/blocked',
  EndedChats: 'settings/ended-chats',
  Card: 'card',
  Notifications: 'notifications',
  UnsentChanges: 'unsent',
  EditProfile: 'profile/edit',
  Settings: 'settings',
  CalendarSubscription: 'settings/calendar',
  Password: 'settings/password',
  DeleteAccount: 'settings/delete-account',
};

export const ONBOARDED_ROUTE_NAMES = Object.keys(ONBOARDED_PATHS) as OnboardedRouteName[];

/** A browser gets the server's page for the alias, and that page leads to `path`. */
const SHARED_LINK_CONFIG = {
  path: 'join/:kind(event|community|invite)/:id',
  alias: ['share/:kind(event|community|invite)/:id'],
};

export function createLinking(prefixes: string[]): LinkingOptions<StackParamList> {
  return {
    prefixes,
    config: {
      initialRouteName: 'Tabs',
      screens: {
        ...SIGN_UP_PATHS,
        ...ONBOARDED_PATHS,
        SharedLink: SHARED_LINK_CONFIG,
        Tabs: { screens: TAB_PATHS },
      },
    },
  };
}
