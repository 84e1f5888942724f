import {
  Appearance,
  Dimensions,
  Platform,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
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
const useAppearance = create(() => ({
  ...getSystemTheme(),
  fontScale: Dimensions.get('window').fontScale,
}));
Appearance.addChangeListener(() => useAppearance.setState(getSystemTheme()));
if (Platform.OS !== 'web') {
  Dimensions.addEventListener('change', () => setFontScale(Dimensions.get('window').fontScale));
}

function getSystemTheme(): Theme {
  return Appearance.getColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

/** react-native-web always reports a `fontScale` of 1, so the browser's entry point supplies it. */
export function setFontScale(fontScale: number): void {
  useAppearance.setState({ fontScale });
}

/** Returns the theme for the system's colour scheme, and the system's text size as a factor. */
export function useTheme(): Theme & { fontScale: number } {
  return useAppearance();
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
