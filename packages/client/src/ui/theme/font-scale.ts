import { createContext, use } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { useTheme } from './theme.ts';
import { typography, type TextVariant } from './tokens.ts';

const LARGE_TEXT_MIN_SCALE = 1.5;

/** The largest scale of text in a bar that never scrolls away, or in a badge. */
export const PINNED_TEXT_MAX_SCALE = 1.4;

/** Limits every `Text` inside it. Unlimited bars would leave no room for the content between them. */
export const MaxFontScaleContext = createContext(Infinity);

/** Returns the factor by which body text is scaled at this point in the tree. */
export function useFontScale(): number {
  return Math.min(useTheme().fontScale, use(MaxFontScaleContext));
}

/** Whether text is so large that what is normally side by side must be stacked. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_MIN_SCALE;
}

/**
 * Returns the style of an item that shares a `Row` equally with its siblings. With large text it is
 * at least as wide as its content, so a `Row` with `wrap` breaks between items and not inside words.
 */
export function useEqualWidthStyle(): ViewStyle {
  return useIsLargeText() ? { flexGrow: 1, flexShrink: 1 } : { flex: 1 };
}

/** Returns the style that applies `fontScale` in a browser. A phone scales text itself. */
export function getScaledFont(
  variant: TextVariant,
  fontScale: number,
): { fontSize: number; lineHeight: number } {
  const { fontSize, lineHeight } = typography[variant];
  const factor = Platform.OS === 'web' ? fontScale : 1;
  return { fontSize: fontSize * factor, lineHeight: lineHeight * factor };
}
