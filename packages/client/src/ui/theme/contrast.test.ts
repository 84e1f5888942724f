import { describe, expect, test } from 'vitest';
import { HUES } from './hues.ts';
import { palettes } from './tokens.ts';
import { TONES } from './tones.ts';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_BORDER_CONTRAST = 3;

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getLowestContrast(color: string, others: string[]) {
  return Math.min(...others.map((other) => getContrast(color, other)));
}

test('the contrast formula gives the reference ratio for grey on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each(['light', 'dark'] as const)('the %s scheme', (scheme) => {
  const colors = palettes[scheme];
  const surfaces = [colors.background, colors.surface];
  const toneTints = Object.values(TONES).map((tone) => colors[tone.tint]);

  test.each(['text', 'muted', 'accent', 'danger', 'warning'] as const)(
    '%s is readable on every surface and status tint',
    (name) => {
      expect(getLowestContrast(colors[name], [...surfaces, ...toneTints])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test('the label of a filled button is readable', () => {
    expect(getContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('a field border is visible on every surface', () => {
    expect(getLowestContrast(colors.fieldBorder, surfaces)).toBeGreaterThanOrEqual(
      MIN_BORDER_CONTRAST,
    );
  });

  describe.each(Object.entries(HUES))('the %s hue', (_name, hue) => {
    const { solid, tint } = hue[scheme];

    test('is readable on its tint and on every surface', () => {
      expect(getLowestContrast(solid, [tint, ...surfaces])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });

    test('keeps the label of a selected chip readable', () => {
      expect(getContrast(colors.onAccent, solid)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test('keeps the text of a tinted header readable', () => {
      expect(
        getLowestContrast(tint, [colors.text, colors.muted, colors.accent]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });
});
