import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useTimeout } from '../../platform/use-timeout.ts';
import { Medal, type MedalProps } from '../graphics/medal.tsx';
import { useAnnouncement } from '../hooks/use-announcement.ts';
import { Stack } from '../layout/stack.tsx';
import { Text } from '../text.tsx';
import { HUES } from '../theme/hues.ts';
import { useBurstProgress, useEntranceProgress } from '../theme/motion.ts';
import { makeStyles, useTheme } from '../theme/theme.ts';
import { floatingShadow, radius, sizes, space } from '../theme/tokens.ts';

const DURATION_MS = 4500;
const CONFETTI_HUES = [...Object.values(HUES), ...Object.values(HUES)];
/** Successive multiples of the golden angle spread evenly with no visible pattern. */
const GOLDEN_ANGLE_RADIANS = 2.39996;

interface CelebrationProps {
  caption: string;
  title: string;
  medal: MedalProps;
  onDone: () => void;
}

/** A card with a burst of confetti. It takes no touches or focus, so it interrupts nothing. */
export function Celebration({ caption, title, medal, onDone }: CelebrationProps): ReactElement {
  const styles = useStyles();
  const scale = useEntranceProgress().interpolate({ inputRange: [0, 1], outputRange: [0.7, 1] });
  useAnnouncement(`${caption}: ${title}`);
  useTimeout(onDone, DURATION_MS);

  return (
    <View style={styles.region}>
      <Confetti />
      <Animated.View role="status" style={[styles.card, { transform: [{ scale }] }]}>
        <Medal {...medal} />
        <Stack style={{ flexShrink: 1 }}>
          <Text variant="detailStrong" color="accent">
            {caption}
          </Text>
          <Text variant="heading">{title}</Text>
        </Stack>
      </Animated.View>
    </View>
  );
}

/** With reduced motion the burst starts at its end, where nothing is visible. */
function Confetti(): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const progress = useBurstProgress();
  const opacity = progress.interpolate({ inputRange: [0, 0.85, 1], outputRange: [1, 1, 0] });
  const animateTo = (end: number): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [0, end] });

  return (
    <View aria-hidden style={styles.confettiOrigin}>
      {CONFETTI_HUES.map((hue, index) => {
        const transform = [
          { rotate: `${index * GOLDEN_ANGLE_RADIANS}rad` },
          { translateX: animateTo(sizes.largeControl + index * 3) },
        ];
        const style = { opacity, transform, backgroundColor: hue[scheme].solid };
        return <Animated.View key={index} style={[styles.confettiPiece, style]} />;
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  region: {
    position: 'absolute',
    // Above a footer or the tab bar, and below a new activity's figures and its offer to link.
    bottom: '16%',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    maxWidth: '100%',
    padding: space.lg,
    paddingRight: space.xl,
    borderRadius: radius.sheet,
    borderWidth: sizes.focusRing,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  confettiOrigin: { position: 'absolute', top: '50%', left: '50%' },
  confettiPiece: {
    position: 'absolute',
    width: space.md,
    height: space.xs,
    borderRadius: radius.full,
  },
}));
