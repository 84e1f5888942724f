import type { ReactElement, ReactNode } from 'react';
import { Animated, View, type DimensionValue } from 'react-native';
import { Card } from '../layout/card.tsx';
import { Row, Stack } from '../layout/stack.tsx';
import { usePulseProgress } from '../theme/motion.ts';
import { useTheme } from '../theme/theme.ts';
import { radius, sizes, space } from '../theme/tokens.ts';

/** Pulses the `SkeletonBlock`s inside it, and is one "Loading" element to a screen reader. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const opacity = usePulseProgress().interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.55, 1],
  });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={{ gap: space.md, opacity }}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  /** Defaults to the height of a line of text. */
  height?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = space.lg,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radius.control, backgroundColor: colors.fill }} />
  );
}

/** Stands in for `ListRow`s. */
export function RowsSkeleton({ count = 6 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <RowBlocks key={index} />
      ))}
    </Skeleton>
  );
}

/** Stands in for cards the size of an event card. */
export function CardsSkeleton({ count = 3 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <RowBlocks />
          <SkeletonBlock width="60%" />
          <Row justify="space-between">
            <SkeletonBlock width="35%" />
            <SkeletonBlock width={sizes.largeControl} height={sizes.compactControl} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

/** Stands in for the body of a detail screen or a form. */
export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="75%" height={space.xxl} />
      <RowBlocks />
      <RowBlocks />
      <SkeletonBlock height={sizes.mapPreview} />
      <SkeletonBlock />
      <SkeletonBlock width="60%" />
    </Skeleton>
  );
}

function RowBlocks(): ReactElement {
  return (
    <Row gap="md" style={{ minHeight: sizes.row }}>
      <SkeletonBlock width={sizes.control} height={sizes.control} />
      <Stack flex gap="sm">
        <SkeletonBlock width="70%" />
        <SkeletonBlock width="40%" height={space.md} />
      </Stack>
    </Row>
  );
}
