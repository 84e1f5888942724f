// Renders the icons of the phone app and the browser app from `assets/mark.svg`.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

interface Icon {
  /** Relative to `apps/`. */
  file: string;
  sizePx: number;
  markScale: number;
  background: string;
}

const CANVAS_SIZE = 1024;
const APPS_DIRECTORY = path.join(import.meta.dirname, '../..');

const ICONS: Icon[] = [
  { file: 'phone/assets/icon.png', sizePx: 1024, markScale: 1.08, background: drawTile(0) },
  // Android masks an adaptive icon, and guarantees only a central circle of 66/108 of its width.
  { file: 'phone/assets/adaptive-icon.png', sizePx: 1024, markScale: 0.68, background: '' },
  { file: 'phone/assets/splash-icon.png', sizePx: 512, markScale: 1.08, background: drawTile(230) },
  {
    file: 'web/static/apple-touch-icon.png',
    sizePx: 180,
    markScale: 1.08,
    background: drawTile(0),
  },
  { file: 'web/static/favicon.png', sizePx: 64, markScale: 1.3, background: drawTile(230) },
];

function drawTile(cornerRadius: number): string {
  return `
    <linearGradient id="tile" x2="0" y2="1">
      <stop stop-color="#0F9066" /><stop offset="1" stop-color="#085F42" />
    </linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#tile)" />`;
}

function drawIcon(mark: string, { markScale, background }: Icon): string {
  const offset = (CANVAS_SIZE * (1 - markScale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
    ${background}
    <g transform="translate(${offset} ${offset}) scale(${markScale})">${mark}</g>
  </svg>`;
}

const mark = await readFile(path.join(APPS_DIRECTORY, 'phone/assets/mark.svg'), 'utf8');
for (const icon of ICONS) {
  await sharp(Buffer.from(drawIcon(mark, icon)))
    .resize(icon.sizePx)
    .png({ compressionLevel: 9 })
    .toFile(path.join(APPS_DIRECTORY, icon.file));
}
