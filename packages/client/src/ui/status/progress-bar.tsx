import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme.ts';
import { radius, space } from '../theme/tokens.ts';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  // Phones accept only integers for `aria-valuenow`.
  const percent = max > 0 ? Math.round(Math.min(value / max, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.fill },
  bar: { height: space.sm, borderRadius: radius.full, backgroundColor: colors.accent },
}));
