import type { Activity } from '@turnout/domain/interests/activity.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../text.tsx';
import { useActivityStyle } from '../theme/activity-style.ts';
import { makeStyles, useTheme } from '../theme/theme.ts';
import { radius, sizes, space } from '../theme/tokens.ts';
import { Icon } from './icon.tsx';

interface ActivityPinProps {
  activity: Activity;
  /** Events are circles and communities are squares. */
  shape?: 'circle' | 'square';
}

export function ActivityPin({ activity, shape = 'circle' }: ActivityPinProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon: Glyph, solid } = useActivityStyle(activity);
  return (
    <View style={[styles.bubble, shape === 'square' && styles.square, { backgroundColor: solid }]}>
      <Glyph size={sizes.icon} color={colors.onAccent} />
    </View>
  );
}

/** Marks a place that the user searched for or chose. */
export function PlacePin(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Icon icon={MapPin} color="onAccent" />
    </View>
  );
}

export function ClusterPin({ count }: { count: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.cluster]}>
      <Text variant="detailStrong" color="surface" maxFontSizeMultiplier={1} numberOfLines={1}>
        {count < 1000 ? count : `${Math.floor(count / 1000)}k`}
      </Text>
    </View>
  );
}

// A border replaces the shadow: Android clips a marker's bitmap to the view's bounds.
const useStyles = makeStyles(({ colors }) => ({
  bubble: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  square: { borderRadius: radius.control },
  cluster: { paddingHorizontal: space.xs, backgroundColor: colors.text },
}));
