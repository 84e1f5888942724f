import type { Activity } from '@turnout/domain/interests/activity.ts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIcon } from '../../ui/graphics/activity-icon.tsx';
import type { TileSize } from '../../ui/graphics/icon-tile.tsx';
import { Logo } from '../../ui/graphics/logo.tsx';
import { columnStyle } from '../../ui/layout/column.ts';
import { Intro } from '../../ui/layout/intro.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { sizes } from '../../ui/theme/tokens.ts';
import { LegalNotice } from './legal.tsx';

/** `x` and `y` are offsets from the logo's centre. The whole fits a 320-point screen. */
const TILES: { activity: Activity; size: TileSize; x: number; y: number; rotate: string }[] = [
  { activity: 'run', size: 'regular', x: -84, y: -48, rotate: '-10deg' },
  { activity: 'tennis', size: 'small', x: -122, y: 6, rotate: '8deg' },
  { activity: 'yoga', size: 'small', x: -76, y: 54, rotate: '-6deg' },
  { activity: 'gathering', size: 'small', x: 78, y: -54, rotate: '8deg' },
  { activity: 'hiking', size: 'small', x: 122, y: -6, rotate: '-8deg' },
  { activity: 'cycling', size: 'regular', x: 84, y: 48, rotate: '10deg' },
];

interface WelcomeLayoutProps {
  /** Replaces the illustration and the greeting. */
  intro?: ReactNode;
  children: ReactNode;
}

/** The first screen that a visitor sees, around the controls that sign them in. */
export function WelcomeLayout({ intro, children }: WelcomeLayoutProps): ReactElement {
  return (
    <Screen>
      <Stack gap="xl" justify="center" style={[styles.column, { flexGrow: 1 }]}>
        {intro ?? (
          <>
            <Illustration />
            <Intro title="Welcome to Turnout" align="center">
              Find a run, a game or a class near you,{'\n'}and people to go with.
            </Intro>
          </>
        )}
        <Stack gap="lg">{children}</Stack>
      </Stack>
      <View style={styles.column}>
        <LegalNotice />
      </View>
    </Screen>
  );
}

function Illustration(): ReactElement {
  return (
    <Stack align="center" justify="center" padding="xxl">
      <Logo />
      {TILES.map(({ activity, size, x, y, rotate }) => (
        <View
          key={activity}
          style={{
            position: 'absolute',
            transform: [{ translateX: x }, { translateY: y }, { rotate }],
          }}
        >
          <ActivityIcon activity={activity} size={size} />
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { ...columnStyle, maxWidth: sizes.dialogWidth },
});
