import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Row, Stack } from '../layout/stack.tsx';
import { Text } from '../text.tsx';
import { palettes, radius, sizes, space } from '../theme/tokens.ts';
import { Logo } from './logo.tsx';

const BACKGROUND_COLOR = '#06382A';
const LANE_COLOR = palettes.dark.accent;
const LANE_RADII = [132, 154, 176, 198, 220];
/** Each is in the middle of a lane of the bend. */
const RUNNER_POSITIONS = [
  { cx: -140, cy: 29 },
  { cx: -145, cy: -79 },
  { cx: 142, cy: -84 },
];

interface PassProps {
  /** What the pass is, such as "Member". */
  kind: string;
  holderName: string;
  detail: string;
  avatar: ReactNode;
  /** A `QrCode`. */
  children: ReactNode;
}

/** A wallet-style pass. Like a printed card, it is the same in both colour schemes. */
export function Pass({ kind, holderName, detail, avatar, children }: PassProps): ReactElement {
  return (
    <View style={styles.pass}>
      <TrackPattern />
      <Row justify="space-between" wrap>
        <Row>
          <Logo size={sizes.compactControl} />
          <Text variant="heading" style={styles.primaryText}>
            Turnout
          </Text>
        </Row>
        <Text variant="captionStrong" style={styles.kind}>
          {kind}
        </Text>
      </Row>
      {children}
      <Row gap="md">
        {avatar}
        <Stack flex>
          <Text variant="heading" style={styles.primaryText}>
            {holderName}
          </Text>
          <Text variant="detail" style={styles.secondaryText}>
            {detail}
          </Text>
        </Stack>
      </Row>
    </View>
  );
}

/** The lanes of a running track, around the centre of the pass. */
function TrackPattern(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="-180 -180 360 360">
        {LANE_RADII.map((laneRadius) => (
          <Circle key={laneRadius} r={laneRadius} fill="none" stroke={LANE_COLOR} opacity={0.16} />
        ))}
        {RUNNER_POSITIONS.map((position) => (
          <Circle key={position.cx} {...position} r={5} fill={LANE_COLOR} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pass: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    alignSelf: 'center',
    overflow: 'hidden',
    gap: space.xl,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: BACKGROUND_COLOR,
  },
  primaryText: { color: palettes.light.onAccent },
  secondaryText: { color: palettes.light.accentTint },
  kind: { color: LANE_COLOR, letterSpacing: 1.5, textTransform: 'uppercase' },
});
