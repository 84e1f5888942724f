import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../graphics/icon.tsx';
import { CountBadge } from '../status/count-badge.tsx';
import { makeStyles } from '../theme/theme.ts';
import { floatingShadow, radius, sizes, type ColorName } from '../theme/tokens.ts';
import { Touchable } from './touchable.tsx';

const ICON_COLORS = {
  plain: 'text',
  muted: 'muted',
  filled: 'onAccent',
  tinted: 'accent',
  danger: 'danger',
  floating: 'text',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `floating` is for a button above a map or a photo. */
  variant?: keyof typeof ICON_COLORS;
  /** `large` is the 72-point control for use while moving. */
  size?: 'regular' | 'large';
  /** Shown as a badge and appended to the accessible name. */
  unreadCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'regular',
  unreadCount = 0,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.circle, styles[size], styles[variant]]}
    >
      <Icon icon={icon} color={ICON_COLORS[variant]} size={variant === 'plain' ? 'large' : size} />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  circle: { alignItems: 'center', borderRadius: radius.full },
  regular: { width: sizes.touchTarget, height: sizes.touchTarget },
  large: { width: sizes.largeControl, height: sizes.largeControl },
  plain: {},
  muted: {},
  filled: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.dangerTint },
  floating: { backgroundColor: colors.surface, boxShadow: floatingShadow },
  badge: { position: 'absolute', top: 0, right: 0 },
}));
