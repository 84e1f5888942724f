import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../layout/stack.tsx';
import { Text } from '../text.tsx';
import { makeStyles } from '../theme/theme.ts';
import { radius, space } from '../theme/tokens.ts';
import { Avatar, type AvatarProps } from './avatar.tsx';

const MAX_AVATAR_COUNT = 3;
const RING_WIDTH = 2;

interface AvatarStackProps {
  /** The accessible name, such as "12 going". */
  label: string;
  people: readonly Pick<AvatarProps, 'name' | 'image'>[];
  /** The size of the whole group, when `people` is a sample of it. */
  totalCount?: number;
}

/** Overlapping avatars followed by "+N". It draws nothing when `people` is empty. */
export function AvatarStack({
  label,
  people,
  totalCount = people.length,
}: AvatarStackProps): ReactElement | null {
  const styles = useStyles();
  if (people.length === 0) return null;
  const shownPeople = people.slice(0, MAX_AVATAR_COUNT);
  const hiddenCount = totalCount - shownPeople.length;

  return (
    <Row accessible role="img" aria-label={label} gap="none">
      {shownPeople.map(({ name, image }, index) => (
        <View key={index} style={[styles.ring, index > 0 && styles.overlapping]}>
          <Avatar name={name} image={image} size="small" />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="detailStrong" color="muted" style={styles.hiddenCount}>
          +{hiddenCount}
        </Text>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ring: {
    margin: -RING_WIDTH,
    padding: RING_WIDTH,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  overlapping: { marginLeft: -space.xs },
  hiddenCount: { marginLeft: space.xs },
}));
