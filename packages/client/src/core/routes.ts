import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ShareLink } from '@turnout/domain/links/link.ts';
import type { PostFilter, PostKind } from '@turnout/domain/posts/post.ts';
import type { SubjectKind } from '@turnout/domain/safety/report.ts';

// The screens and their parameters. `navigation/linking.ts` gives each one its path.

export type TabParamList = {
  Feed: undefined;
  Explore: undefined;
  Track: undefined;
  Chats: undefined;
  Profile: undefined;
};

export type ProgressTab = 'weight' | 'history' | 'milestones';

export type StackParamList = {
  SignIn: undefined;
  SignInLink: { token: string };
  Onboarding: undefined;
  SharedLink: ShareLink;
  FinishOnboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EventDetail: { eventId: string };
  Attendees: { eventId: string };
  NewEvent: { communityId?: string } | undefined;
  EditEvent: { eventId: string };
  DuplicateEvent: { eventId: string };
  EventSearch: undefined;
  MyEvents: undefined;
  HostDashboard: undefined;
  Attendance: { eventId: string };
  Door: { eventId: string };
  Progress: { tab?: ProgressTab } | undefined;
  Communities: undefined;
  MyCommunities: undefined;
  NewCommunity: undefined;
  CommunityDetail: { communityId: string };
  EditCommunity: { communityId: string };
  CommunityMembers: { communityId: string; list?: 'members' | 'requested' | 'banned' };
  CommunityEvents: { communityId: string };
  PostComposer:
    { eventId?: string; activityId?: string; communityId?: string; kind?: PostKind } | undefined;
  PostDetail: { postId: string };
  Posts: PostFilter | undefined;
  ActivitySummary: undefined;
  ManualWorkout: undefined;
  ActivityDetail: { activityId: string };
  EditActivity: { activityId: string };
  TrimActivity: { activityId: string };
  Import: undefined;
  ImportDetail: { importId: string };
  Thread: { threadId: string };
  /** `displayName` is the title until the thread has loaded. */
  DirectChat: { userId: string; displayName?: string };
  People: { list: 'suggested' | 'connections' } | undefined;
  Person: { userId: string };
  ConnectionRequests: undefined;
  Report: { subjectKind: SubjectKind; subjectId: string };
  BlockedPeople: undefined;
  EndedChats: undefined;
  Card: undefined;
  Notifications: undefined;
  UnsentChanges: undefined;
  EditProfile: undefined;
  Settings: undefined;
  CalendarSubscription: undefined;
  Password: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can be merged.
    interface RootParamList extends StackParamList {}
  }
}
