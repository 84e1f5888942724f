import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { marked } from 'marked';
import { sendPage, type Page } from './layout.ts';

const PAGE_DIRECTORY = path.resolve(import.meta.dirname, '../../../pages');
const TITLE_LINE = /^\s*# +(.+)/;

/** Serves each `NAME.md` of the page directory at `/NAME`. The files are read once, at start. */
export async function registerMarkdownPages(app: FastifyInstance): Promise<void> {
  for (const fileName of await readdir(PAGE_DIRECTORY)) {
    const { name, ext } = path.parse(fileName);
    if (ext !== '.md') continue;
    const page = await readPage(path.join(PAGE_DIRECTORY, fileName));
    app.get(`/${name}`, { schema: { hide: true } }, (_request, reply) => sendPage(reply, page));
  }
}

async function readPage(filePath: string): Promise<Page> {
  const markdown = await readFile(filePath, 'utf8');
  const title = TITLE_LINE.exec(markdown)?.[1];
  if (!title) throw new Error(`${filePath} must start with a "# Title" line`);
  // Only the operator writes these files, so their markup is trusted.
  return { title, body: { markup: await marked.parse(markdown.replace(TITLE_LINE, '')) } };
}
