import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { StackParamList } from '../core/routes.ts';
import { SyncBannerProvider } from '../features/sync/sync-banner.tsx';
import { CalendarSubscriptionScreen } from '../screens/account/calendar-subscription-screen.tsx';
import { DeleteAccountScreen } from '../screens/account/delete-account-screen.tsx';
import { EditProfileScreen } from '../screens/account/edit-profile-screen.tsx';
import { FinishOnboardingScreen, OnboardingScreen } from '../screens/account/onboarding-screen.tsx';
import { PasswordScreen } from '../screens/account/password-screen.tsx';
import { SettingsScreen } from '../screens/account/settings-screen.tsx';
import { SignInLinkScreen } from '../screens/account/sign-in-link-screen.tsx';
import { SignInScreen } from '../screens/account/sign-in-screen.tsx';
import { ActivityDetailScreen } from '../screens/activities/activity-detail-screen.tsx';
import { ActivitySummaryScreen } from '../screens/activities/activity-summary-screen.tsx';
import { EditActivityScreen } from '../screens/activities/edit-activity-screen.tsx';
import { ImportDetailScreen } from '../screens/activities/import-detail-screen.tsx';
import { ImportScreen } from '../screens/activities/import-screen.tsx';
import { ManualWorkoutScreen } from '../screens/activities/manual-workout-screen.tsx';
import { TrimActivityScreen } from '../screens/activities/trim-activity-screen.tsx';
import { CardScreen } from '../screens/card-screen.tsx';
import { DirectChatScreen } from '../screens/chat/direct-chat-screen.tsx';
import { ThreadScreen } from '../screens/chat/thread-screen.tsx';
import { CommunitiesScreen } from '../screens/communities/communities-screen.tsx';
import { CommunityDetailScreen } from '../screens/communities/community-detail-screen.tsx';
import { CommunityEventsScreen } from '../screens/communities/community-events-screen.tsx';
import { CommunityMembersScreen } from '../screens/communities/community-members-screen.tsx';
import { EditCommunityScreen } from '../screens/communities/edit-community-screen.tsx';
import { MyCommunitiesScreen } from '../screens/communities/my-communities-screen.tsx';
import { NewCommunityScreen } from '../screens/communities/new-community-screen.tsx';
import { AttendeesScreen } from '../screens/events/attendees-screen.tsx';
import { DuplicateEventScreen } from '../screens/events/duplicate-event-screen.tsx';
import { EditEventScreen } from '../screens/events/edit-event-screen.tsx';
import { EventDetailScreen } from '../screens/events/event-detail-screen.tsx';
import { EventSearchScreen } from '../screens/events/event-search-screen.tsx';
import { MyEventsScreen } from '../screens/events/my-events-screen.tsx';
import { NewEventScreen } from '../screens/events/new-event-screen.tsx';
import { AttendanceScreen } from '../screens/hosting/attendance-screen.tsx';
import { DoorScreen } from '../screens/hosting/door-screen.tsx';
import { HostDashboardScreen } from '../screens/hosting/host-dashboard-screen.tsx';
import { NotificationsScreen } from '../screens/notifications-screen.tsx';
import { BlockedPeopleScreen } from '../screens/people/blocked-people-screen.tsx';
import { ConnectionRequestsScreen } from '../screens/people/connection-requests-screen.tsx';
import { PeopleScreen } from '../screens/people/people-screen.tsx';
import { PersonScreen } from '../screens/people/person-screen.tsx';
import { ReportScreen } from '../screens/people/report-screen.tsx';
import { PostComposerScreen } from '../screens/posts/post-composer-screen.tsx';
import { PostDetailScreen } from '../screens/posts/post-detail-screen.tsx';
import { PostsScreen } from '../screens/posts/posts-screen.tsx';
import { ProgressScreen } from '../screens/progress-screen.tsx';
import { SharedLinkScreen } from '../screens/shared-link-screen.tsx';
import { UnsentChangesScreen } from '../screens/unsent-changes-screen.tsx';
import { ScreenBoundary } from './screen-boundary.tsx';
import type { Stage } from './stage.ts';
import { Tabs } from './tabs.tsx';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootStack({ stage }: { stage: Stage }): ReactElement {
  return (
    // `lastUnhandled` reopens a link that arrived before sign-in and onboarding.
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {stage === 'signed-out' && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
        </Stack.Group>
      )}
      {stage === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
      {stage === 'onboarded' && (
        <Stack.Group
          screenLayout={({ children }) => (
            <SyncBannerProvider>
              <ScreenBoundary>{children}</ScreenBoundary>
            </SyncBannerProvider>
          )}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="EventDetail" component={EventDetailScreen} />
          <Stack.Screen name="Attendees" component={AttendeesScreen} />
          <Stack.Screen name="NewEvent" component={NewEventScreen} />
          <Stack.Screen name="EditEvent" component={EditEventScreen} />
          <Stack.Screen name="DuplicateEvent" component={DuplicateEventScreen} />
          <Stack.Screen name="EventSearch" component={EventSearchScreen} />
          <Stack.Screen name="MyEvents" component={MyEventsScreen} />
          <Stack.Screen name="HostDashboard" component={HostDashboardScreen} />
          <Stack.Screen name="Attendance" component={AttendanceScreen} />
          <Stack.Screen name="Door" component={DoorScreen} />
          <Stack.Screen name="Progress" component={ProgressScreen} />
          <Stack.Screen name="Communities" component={CommunitiesScreen} />
          <Stack.Screen name="MyCommunities" component={MyCommunitiesScreen} />
          <Stack.Screen name="NewCommunity" component={NewCommunityScreen} />
          <Stack.Screen name="CommunityDetail" component={CommunityDetailScreen} />
          <Stack.Screen name="EditCommunity" component={EditCommunityScreen} />
          <Stack.Screen name="CommunityMembers" component={CommunityMembersScreen} />
          <Stack.Screen name="CommunityEvents" component={CommunityEventsScreen} />
          <Stack.Screen name="PostComposer" component={PostComposerScreen} />
          <Stack.Screen name="PostDetail" component={PostDetailScreen} />
          <Stack.Screen name="Posts" component={PostsScreen} />
          <Stack.Screen name="ActivityDetail" component={ActivityDetailScreen} />
          <Stack.Screen name="ActivitySummary" component={ActivitySummaryScreen} />
          <Stack.Screen name="EditActivity" component={EditActivityScreen} />
          {/* On iOS, dragging a slider to the right would also swipe the screen away. */}
          <Stack.Screen
            name="TrimActivity"
            component={TrimActivityScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="ImportDetail" component={ImportDetailScreen} />
          <Stack.Screen name="ManualWorkout" component={ManualWorkoutScreen} />
          <Stack.Screen name="Thread" component={ThreadScreen} />
          <Stack.Screen name="DirectChat" component={DirectChatScreen} />
          <Stack.Screen name="People" component={PeopleScreen} />
          <Stack.Screen name="Person" component={PersonScreen} />
          <Stack.Screen name="ConnectionRequests" component={ConnectionRequestsScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
          <Stack.Screen name="Card" component={CardScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="FinishOnboarding" component={FinishOnboardingScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="CalendarSubscription" component={CalendarSubscriptionScreen} />
          <Stack.Screen name="Password" component={PasswordScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="SharedLink" component={SharedLinkScreen} />
    </Stack.Navigator>
  );
}
