import { Appearance, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { palettes, type Colors, type ColorScheme } from './tokens.ts';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
};

// One subscription for the whole app: `useColorScheme` would add one for each `Text`, and in a
// browser would read the media query on every render.
const useAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useAppearance.setState({ colorScheme }));

/** Returns the theme for the system's colour scheme. */
export function useTheme(): Theme {
  return useAppearance().colorScheme === 'dark' ? THEMES.dark : THEMES.light;
}

/** Returns a hook for themed styles. `createStyles` runs once for each colour scheme. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = { light: createStyles(THEMES.light), dark: createStyles(THEMES.dark) };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
