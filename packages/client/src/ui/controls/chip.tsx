import type { Activity } from '@turnout/domain/interests/activity.ts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../graphics/icon.tsx';
import { Row } from '../layout/stack.tsx';
import { Text } from '../text.tsx';
import { ACTIVITY_STYLES } from '../theme/activity-style.ts';
import { makeStyles, useTheme } from '../theme/theme.ts';
import { radius, sizes, space } from '../theme/tokens.ts';
import { Touchable } from './touchable.tsx';

interface ChipProps {
  label: string;
  accessibleName?: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  /** Gives the chip this activity's icon and hue. */
  activity?: Activity;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  accessibleName = label,
  onPress,
  isSelected = false,
  role = 'button',
  activity,
  trailingIcon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const activityStyle = activity && ACTIVITY_STYLES[activity];
  const solid = activityStyle?.hue[scheme].solid ?? colors.accent;
  const contentColor = isSelected ? 'onAccent' : 'text';

  return (
    <Touchable
      role={role}
      label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row
        gap="xs"
        justify="center"
        style={[styles.chip, isSelected && { backgroundColor: solid, borderColor: solid }]}
      >
        {activityStyle && (
          <View aria-hidden>
            <activityStyle.icon
              size={sizes.iconSmall}
              color={isSelected ? colors.onAccent : solid}
            />
          </View>
        )}
        <Text variant="detailStrong" color={contentColor} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size="small" color={contentColor} />}
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    maxWidth: '100%',
    padding: space.xs,
    marginHorizontal: -space.xs,
    borderRadius: radius.full,
    // A scrolling row would clip a ring outside the target.
    outlineOffset: -sizes.focusRing,
  },
  chip: {
    minHeight: sizes.compactControl,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
