// Writes a `.br` and a `.gz` copy beside each compressible file, which the server sends as they are.
import { globSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// Quality 11 is much slower and saves only 2%.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

async function compressFile(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI_OPTIONS));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

await Promise.all(globSync('dist/**/*.{css,html,js,mjs}').map(compressFile));
