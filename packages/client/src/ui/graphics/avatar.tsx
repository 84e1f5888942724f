import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../layout/stack.tsx';
import { Text } from '../text.tsx';
import { HUES, type Hue } from '../theme/hues.ts';
import { useTheme } from '../theme/theme.ts';
import { radius } from '../theme/tokens.ts';
import { getInitials } from './initials.ts';

const AVATAR_SIZES = {
  small: { diameter: 28, textVariant: 'captionStrong' },
  regular: { diameter: 40, textVariant: 'detailStrong' },
  medium: { diameter: 48, textVariant: 'cardTitle' },
  large: { diameter: 80, textVariant: 'title' },
} as const;

export interface AvatarProps {
  name: string;
  /** An image that fills its parent. It covers the initials once it has loaded. */
  image?: ReactNode;
  size?: keyof typeof AVATAR_SIZES;
}

/** Decorative: show the name beside it, or in the enclosing control's label. */
export function Avatar({ name, image, size = 'regular' }: AvatarProps): ReactElement {
  const { scheme } = useTheme();
  const { solid, tint } = getHueForName(name)[scheme];
  const { diameter, textVariant } = AVATAR_SIZES[size];
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: diameter,
        height: diameter,
        overflow: 'hidden',
        borderRadius: radius.full,
        backgroundColor: tint,
      }}
    >
      <Text variant={textVariant} maxFontSizeMultiplier={1} style={{ color: solid }}>
        {getInitials(name)}
      </Text>
      {image ? <View style={StyleSheet.absoluteFill}>{image}</View> : null}
    </Stack>
  );
}

function getHueForName(name: string): Hue {
  const hues = Object.values(HUES);
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return hues[checksum % hues.length] ?? HUES.slate;
}
