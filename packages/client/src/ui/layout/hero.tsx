import type { Activity } from '@turnout/domain/interests/activity.ts';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIcon } from '../graphics/activity-icon.tsx';
import { Text } from '../text.tsx';
import { useActivityStyle } from '../theme/activity-style.ts';
import { space } from '../theme/tokens.ts';
import { columnStyle } from './column.ts';
import { Stack } from './stack.tsx';

interface HeroProps {
  activity: Activity;
  title: string;
  /** Replaces the activity's icon. */
  cover?: ReactNode;
  /** Drawn below the title: tags or a line of detail. */
  children?: ReactNode;
}

/** The top of a detail screen. It continues a `ScreenHeader` that has the same `activity`. */
export function Hero({ activity, title, cover, children }: HeroProps): ReactElement {
  const { tint } = useActivityStyle(activity);
  return (
    <View style={{ backgroundColor: tint, paddingTop: space.sm, paddingBottom: space.xl }}>
      <Stack gap="md" style={[columnStyle, { paddingHorizontal: space.lg }]}>
        {cover ?? <ActivityIcon activity={activity} size="large" isSolid />}
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        {children}
      </Stack>
    </View>
  );
}
