import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme.ts';
import { radius, sizes } from '../theme/tokens.ts';

/** Marks one end of a route on a map. */
export function RouteDot({ variant }: { variant: 'start' | 'end' }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, styles[variant]]} />;
}

const useStyles = makeStyles(({ colors }) => ({
  dot: {
    width: sizes.iconSmall,
    height: sizes.iconSmall,
    borderRadius: radius.full,
    borderWidth: 3,
  },
  start: { borderColor: colors.accent, backgroundColor: colors.surface },
  end: { borderColor: colors.surface, backgroundColor: colors.text },
}));
