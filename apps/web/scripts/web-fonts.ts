import { hash } from 'node:crypto';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fontFamilies } from '@turnout/client/ui/theme/font-families.ts';

const STYLESHEET_URL = new URL(import.meta.resolve('@fontsource-variable/figtree/index.css'));
const LATIN_FONT_FILE = './files/figtree-latin-wght-normal.woff2';
/** The server's own pages link to this path. */
const PAGE_STYLESHEET_PATH = '/fonts/figtree.css';
const WEIGHTS_BY_FAMILY = {
  [fontFamilies.regular]: 400,
  [fontFamilies.semibold]: 600,
  [fontFamilies.bold]: 700,
};

/**
 * Copies the variable font into `outputDirectory`, and returns the `<head>` elements that load it.
 * Styles name one family for each weight, as phones need, so each is declared over the same files.
 */
export function writeWebFonts(outputDirectory: string): string {
  /** Returns the copy's URL path. The hash in its name lets browsers cache it permanently. */
  function copyFont(relativeUrl: string): string {
    const source = new URL(relativeUrl, STYLESHEET_URL);
    const urlPath = `/fonts/figtree-${hash('md5', readFileSync(source))}.woff2`;
    cpSync(source, path.join(outputDirectory, urlPath));
    return urlPath;
  }

  const template = readFileSync(STYLESHEET_URL, 'utf8').replaceAll(/(?<=url\()[^)]+/g, copyFont);
  writeFileSync(path.join(outputDirectory, PAGE_STYLESHEET_PATH), template);
  const fontFaces = Object.entries(WEIGHTS_BY_FAMILY).map(([family, weight]) =>
    template
      .replaceAll(/font-family: .+;/g, `font-family: '${family}';`)
      .replaceAll(/font-weight: .+;/g, `font-weight: ${weight};`),
  );
  return `<link rel="preload" href="${copyFont(LATIN_FONT_FILE)}" as="font" crossorigin />
<style>${fontFaces.join('\n')}</style>`;
}
