import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme.ts';
import { radius, sizes } from '../theme/tokens.ts';
import { TONES, type Tone } from '../theme/tones.ts';

const TILE_SIZES = {
  small: { side: 40, iconSize: sizes.icon, borderRadius: radius.control },
  regular: { side: 48, iconSize: sizes.iconLarge, borderRadius: radius.control },
  large: { side: 64, iconSize: 32, borderRadius: radius.card },
};
export type TileSize = keyof typeof TILE_SIZES;

interface TileProps {
  icon: LucideIcon;
  size: TileSize;
  color: string;
  backgroundColor: string;
}

/** The shape behind `IconTile` and `ActivityIcon`. */
export function Tile({ icon: Glyph, size, color, backgroundColor }: TileProps): ReactElement {
  const { side, iconSize, borderRadius } = TILE_SIZES[size];
  return (
    <View
      aria-hidden
      style={{
        width: side,
        height: side,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius,
        backgroundColor,
      }}
    >
      <Glyph size={iconSize} color={color} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  size?: TileSize;
  tone?: Tone;
}

export function IconTile({ icon, size = 'small', tone = 'neutral' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { solid, tint } = TONES[tone];
  return <Tile icon={icon} size={size} color={colors[solid]} backgroundColor={colors[tint]} />;
}
