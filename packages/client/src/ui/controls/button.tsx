import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../graphics/icon.tsx';
import { Row } from '../layout/stack.tsx';
import { Text } from '../text.tsx';
import { useEqualWidthStyle } from '../theme/font-scale.ts';
import { makeStyles, useTheme } from '../theme/theme.ts';
import { radius, sizes, space, type ColorName } from '../theme/tokens.ts';
import { Touchable } from './touchable.tsx';

const CONTENT_COLORS = {
  filled: 'onAccent',
  tinted: 'accent',
  neutral: 'text',
  plain: 'accent',
  danger: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  /** A fuller accessible name that starts with `label`, such as "Join Sunday long run". */
  accessibleName?: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  /** Shows a spinner at the same width, and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a `Row` equally with its siblings. */
  flex?: boolean;
}

export function Button({
  label,
  accessibleName = label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled,
  flex = false,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const equalWidthStyle = useEqualWidthStyle();
  const color = CONTENT_COLORS[variant];
  const isCompact = size === 'compact';

  return (
    <Touchable
      label={accessibleName}
      onPress={onPress}
      isBusy={isBusy}
      isDisabled={isDisabled}
      style={flex && equalWidthStyle}
    >
      <View style={[styles.shape, styles[size], styles[variant]]}>
        <Row gap={isCompact ? 'xs' : 'sm'} justify="center" style={isBusy && { opacity: 0 }}>
          {icon && <Icon icon={icon} color={color} size={isCompact ? 'small' : 'regular'} />}
          <Text variant={isCompact ? 'detailStrong' : 'bodyStrong'} color={color} align="center">
            {label}
          </Text>
        </Row>
        {isBusy && (
          <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  shape: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  regular: { minHeight: sizes.control },
  compact: { minHeight: sizes.compactControl, minWidth: sizes.largeControl },
  filled: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.accentTint },
  neutral: { backgroundColor: colors.fill },
  plain: { minWidth: 0, paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.dangerTint },
}));
