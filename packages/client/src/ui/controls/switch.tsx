import type { ReactElement } from 'react';
import { Switch as NativeSwitch, Platform, View } from 'react-native';
import { makeStyles, useTheme } from '../theme/theme.ts';
import { palettes, radius, sizes } from '../theme/tokens.ts';
import { Touchable } from './touchable.tsx';

const THUMB_INSET = 2;

export interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The switch of react-native-web is 20 points high, and has no visible focus ring. */
export const Switch = Platform.OS === 'web' ? BrowserSwitch : SystemSwitch;

function SystemSwitch({ label, value, onChange }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      // The native switch ignores `aria-label`.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      thumbColor={palettes.light.surface}
      trackColor={{ false: colors.fieldBorder, true: colors.accent }}
      ios_backgroundColor={colors.fieldBorder}
      style={{ alignSelf: 'center' }}
    />
  );
}

function BrowserSwitch({ label, value, onChange }: SwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="switch" label={label} aria-checked={value} onPress={() => onChange(!value)}>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: sizes.control,
    padding: THUMB_INSET,
    borderRadius: radius.full,
    backgroundColor: colors.fieldBorder,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    borderRadius: radius.full,
    backgroundColor: palettes.light.surface,
  },
}));
