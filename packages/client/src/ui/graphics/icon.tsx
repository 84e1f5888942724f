import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme.ts';
import { sizes, type ColorName } from '../theme/tokens.ts';

const ICON_SIZES = { small: sizes.iconSmall, regular: sizes.icon, large: sizes.iconLarge };

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
}

/** Decorative: the adjacent text or the enclosing control's label carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 'regular',
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={ICON_SIZES[size]} color={colors[color]} />
    </View>
  );
});
