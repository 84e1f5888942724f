import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../text.tsx';
import { PINNED_TEXT_MAX_SCALE } from '../theme/font-scale.ts';
import { makeStyles } from '../theme/theme.ts';
import { radius, sizes, space } from '../theme/tokens.ts';

const MAX_SHOWN_COUNT = 99;

/** A count of unread items. It draws nothing when `count` is 0. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={`${count} unread`} style={styles.badge}>
      <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={PINNED_TEXT_MAX_SCALE}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    minWidth: sizes.icon,
    minHeight: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
