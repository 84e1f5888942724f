import type { TextStyle } from 'react-native';
import { fontFamilies } from './font-families.ts';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export type Space = keyof typeof space;

export const radius = { small: 6, control: 12, card: 16, sheet: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  compactControl: 36,
  largeControl: 72,
  header: 56,
  row: 56,
  textArea: 120,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  focusRing: 2,
  chart: 168,
  mapPreview: 168,
  mapRoute: 256,
  pass: 384,
  dialogWidth: 440,
  /** The width of the centred column. A window wider than this counts as wide. */
  columnWidth: 640,
} as const;

export const opacity = { pressed: 0.64, disabled: 0.45 } as const;

export const typography = {
  metric: {
    fontFamily: fontFamilies.bold,
    fontSize: 48,
    lineHeight: 52,
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  cardTitle: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 24 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

const lightColors = {
  background: '#F5F7F6',
  surface: '#FFFFFF',
  /** A neutral fill that is visible on both `background` and `surface`. */
  fill: '#E9EEEB',
  border: '#DCE3DF',
  fieldBorder: '#7C8983',
  text: '#14201B',
  muted: '#55635D',
  accent: '#0A7350',
  onAccent: '#FFFFFF',
  accentTint: '#E1F3EB',
  danger: '#B42318',
  dangerTint: '#FCE9E7',
  warning: '#8A5200',
  warningTint: '#FCF0D9',
  scrim: '#0E141273',
};
export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#0E1412',
  surface: '#18211D',
  fill: '#242F2A',
  border: '#2B3732',
  fieldBorder: '#6C7B74',
  text: '#ECF2EF',
  muted: '#9FAEA7',
  accent: '#4CD3A0',
  onAccent: '#06231A',
  accentTint: '#17362A',
  danger: '#FF9087',
  dangerTint: '#3D1F1C',
  warning: '#F2B955',
  warningTint: '#382B12',
  scrim: '#000000A6',
};

export const palettes = { light: lightColors, dark: darkColors };
export type ColorScheme = keyof typeof palettes;

/** A `boxShadow` value, for elements that float above the content only. */
export const floatingShadow = '0 4px 16px rgba(6, 20, 14, 0.18)';
