import type { ColorScheme } from './tokens.ts';

export interface HueColors {
  /** For text and icons on `tint` or a surface, and as a fill behind `onAccent`. */
  solid: string;
  tint: string;
}

export type Hue = Record<ColorScheme, HueColors>;

export const HUES = {
  orange: {
    light: { solid: '#B03E0A', tint: '#FFE9DC' },
    dark: { solid: '#FFA273', tint: '#3B2317' },
  },
  amber: {
    light: { solid: '#855600', tint: '#FDF0CE' },
    dark: { solid: '#F0C05A', tint: '#352A10' },
  },
  olive: {
    light: { solid: '#5A6800', tint: '#EFF4CC' },
    dark: { solid: '#C9DB5E', tint: '#2A2F11' },
  },
  green: {
    light: { solid: '#22702A', tint: '#E0F4DD' },
    dark: { solid: '#83D985', tint: '#1A331C' },
  },
  teal: {
    light: { solid: '#066C68', tint: '#D9F3F0' },
    dark: { solid: '#5CD6CC', tint: '#113331' },
  },
  cyan: {
    light: { solid: '#076A87', tint: '#DBF2F9' },
    dark: { solid: '#66CFEE', tint: '#12313B' },
  },
  blue: {
    light: { solid: '#1B5CBF', tint: '#E1ECFE' },
    dark: { solid: '#8DB9FF', tint: '#182A45' },
  },
  indigo: {
    light: { solid: '#4A49C2', tint: '#E8E8FD' },
    dark: { solid: '#AEB0FF', tint: '#252749' },
  },
  violet: {
    light: { solid: '#7439BD', tint: '#F0E6FD' },
    dark: { solid: '#CBA6FB', tint: '#302345' },
  },
  magenta: {
    light: { solid: '#9C2B96', tint: '#FAE5F8' },
    dark: { solid: '#EE9EE8', tint: '#3A2039' },
  },
  rose: {
    light: { solid: '#B3245C', tint: '#FDE5EE' },
    dark: { solid: '#FF9BBF', tint: '#3F1E2B' },
  },
  red: {
    light: { solid: '#B52A2A', tint: '#FDE6E4' },
    dark: { solid: '#FF9C94', tint: '#401F1E' },
  },
  brown: {
    light: { solid: '#7A5230', tint: '#F3EADF' },
    dark: { solid: '#DDB58E', tint: '#33281E' },
  },
  slate: {
    light: { solid: '#4A5B6B', tint: '#E6ECF1' },
    dark: { solid: '#ACBDCC', tint: '#232D35' },
  },
} satisfies Record<string, Hue>;
