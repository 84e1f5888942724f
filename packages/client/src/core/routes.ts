import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// The screens and their parameters. `navigation/linking.ts` gives each one its path.

export type TabParamList = {
  Feed: undefined;
  Explore: undefined;
  Track: undefined;
  Chats: undefined;
  Profile: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  SignInLink: { token: string };
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EventDetail: { eventId: string };
  Attendees: { eventId: string };
  NewEvent: undefined;
  EditEvent: { eventId: string };
  MyEvents: undefined;
  ActivitySummary: undefined;
  ManualWorkout: undefined;
  ActivityDetail: { activityId: string };
  EditActivity: { activityId: string };
  Thread: { threadId: string };
  DirectChat: { userId: string };
  Notifications: undefined;
  UnsentChanges: undefined;
  EditProfile: undefined;
  Settings: undefined;
  Password: undefined;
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
