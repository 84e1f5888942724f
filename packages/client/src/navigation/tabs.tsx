import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabParamList } from '../core/routes.ts';
import { useUnreadThreadCount } from '../features/chat/unread.ts';
import { useRecorderState } from '../features/tracking/use-recorder.ts';
import { FeedScreen } from '../screens/feed-screen.tsx';
import { useTheme } from '../ui/theme/theme.ts';
import { sizes, space, typography } from '../ui/theme/tokens.ts';
import { DeferredScreen } from './deferred.tsx';
import { ScreenBoundary } from './screen-boundary.tsx';

const Tab = createBottomTabNavigator<TabParamList>();

const DOT_STYLE = { top: 0, minWidth: space.md, height: space.md };

export function Tabs(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const columnMargin = Math.max(0, (useWindowDimensions().width - sizes.columnWidth) / 2);
  const isWide = columnMargin > 0;
  const unreadThreadCount = useUnreadThreadCount();
  const recordingStatus = useRecorderState((state) => state.recording?.status);
  const isRecording = recordingStatus === 'recording';
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      screenOptions={({ route }) => ({
        headerShown: false,
        // The default label is the `title` option, which `ScreenHeader` sets.
        tabBarLabel: route.name,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
        tabBarLabelStyle: isWide ? typography.detailStrong : typography.captionStrong,
        // Five labels share the width, so they have no room to grow.
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: {
          fontFamily: typography.captionStrong.fontFamily,
          color: colors.onAccent,
        },
        tabBarStyle: { height: sizes.header + insets.bottom, paddingHorizontal: columnMargin },
      })}
    >
      <Tab.Screen name="Feed" component={FeedScreen} options={createIconOptions(House)} />
      <Tab.Screen name="Explore" component={DeferredScreen} options={createIconOptions(Compass)} />
      <Tab.Screen
        name="Track"
        component={DeferredScreen}
        options={{
          ...createIconOptions(Route),
          ...(recordingStatus && {
            tabBarBadge: '',
            tabBarBadgeStyle: {
              ...DOT_STYLE,
              backgroundColor: isRecording ? colors.accent : colors.warning,
            },
            tabBarAccessibilityLabel: `Track, ${isRecording ? 'recording' : 'activity not saved yet'}`,
          }),
        }}
      />
      <Tab.Screen
        name="Chats"
        component={DeferredScreen}
        options={{
          ...createIconOptions(MessageCircle),
          ...(unreadThreadCount > 0 && {
            tabBarBadge: unreadThreadCount,
            // Voice control needs the name to hold the visible text in its order: badge, then label.
            tabBarAccessibilityLabel: `Unread: ${unreadThreadCount}, Chats`,
          }),
        }}
      />
      <Tab.Screen
        name="Profile"
        component={DeferredScreen}
        options={createIconOptions(CircleUser)}
      />
    </Tab.Navigator>
  );
}

function createIconOptions(Glyph: LucideIcon): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <Glyph color={color} size={sizes.iconLarge} /> };
}
