import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Hue } from '../theme/hues.ts';
import { useTheme } from '../theme/theme.ts';
import { radius, sizes, space } from '../theme/tokens.ts';
import { Icon } from './icon.tsx';

export interface MedalProps {
  icon: LucideIcon;
  hue: Hue;
  /** A medal that is not earned yet has no hue. */
  isEarned?: boolean;
}

/** Decorative: the adjacent text names the achievement. */
export function Medal({ icon, hue, isEarned = true }: MedalProps): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <View
      style={{
        width: sizes.row,
        height: sizes.row,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.full,
        borderWidth: space.xs,
        borderColor: isEarned ? hue[scheme].tint : colors.fill,
        backgroundColor: isEarned ? hue[scheme].solid : colors.surface,
      }}
    >
      <Icon icon={icon} size="large" color={isEarned ? 'onAccent' : 'muted'} />
    </View>
  );
}
