import type { ColorName } from './tokens.ts';

/** The foreground and background colours that signal each kind of status. */
export const TONES = {
  neutral: { solid: 'muted', tint: 'fill' },
  accent: { solid: 'accent', tint: 'accentTint' },
  warning: { solid: 'warning', tint: 'warningTint' },
  danger: { solid: 'danger', tint: 'dangerTint' },
} satisfies Record<string, { solid: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;
