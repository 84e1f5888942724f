import type { Activity } from '@turnout/domain/interests/activity.ts';
import type { ReactElement } from 'react';
import { useActivityStyle } from '../theme/activity-style.ts';
import { useTheme } from '../theme/theme.ts';
import { Tile, type TileSize } from './icon-tile.tsx';

interface ActivityIconProps {
  activity: Activity;
  size?: TileSize;
  /** Fills the tile with the hue, for use on a tinted background. */
  isSolid?: boolean;
}

export function ActivityIcon({
  activity,
  size = 'regular',
  isSolid = false,
}: ActivityIconProps): ReactElement {
  const { colors } = useTheme();
  const { icon, solid, tint } = useActivityStyle(activity);
  return (
    <Tile
      icon={icon}
      size={size}
      color={isSolid ? colors.onAccent : solid}
      backgroundColor={isSolid ? solid : tint}
    />
  );
}
