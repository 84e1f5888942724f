import { use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { getScaledFont, MaxFontScaleContext } from './theme/font-scale.ts';
import { useTheme } from './theme/theme.ts';
import { typography, type ColorName, type TextVariant } from './theme/tokens.ts';

/** As in the systems' own text styles, type that is already large grows less than body text. */
const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  metric: 1.25,
  title: 1.4,
  heading: 1.75,
};

interface TextProps extends Omit<NativeTextProps, 'allowFontScaling'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** The limit at the default text size. It grows with the text, so that about as much shows. */
  numberOfLines?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  numberOfLines,
  maxFontSizeMultiplier = MAX_SCALE_BY_VARIANT[variant],
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const maxScale = Math.min(maxFontSizeMultiplier ?? Infinity, use(MaxFontScaleContext));
  const scale = Math.min(fontScale, maxScale);
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={Number.isFinite(maxScale) ? maxScale : undefined}
      numberOfLines={numberOfLines && Math.round(numberOfLines * Math.max(scale, 1))}
      style={[
        typography[variant],
        scale !== 1 && getScaledFont(variant, scale),
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
