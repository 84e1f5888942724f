import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { marked } from 'marked';
import type { Settings } from '../../core/settings.ts';
import { sendPage, type Page } from './layout.ts';

const BUNDLED_PAGE_DIRECTORY = path.resolve(import.meta.dirname, '../../../pages');
const TITLE_LINE = /^\s*# +(.+)/;

/** Serves each `NAME.md` at `/NAME`. The files are read once, at start. */
export async function registerMarkdownPages(
  app: FastifyInstance,
  settings: Settings,
): Promise<void> {
  const bundledFiles = await listPageFiles(BUNDLED_PAGE_DIRECTORY);
  const operatorFiles = settings.pageDirectory ? await listPageFiles(settings.pageDirectory) : {};
  for (const [name, filePath] of Object.entries({ ...bundledFiles, ...operatorFiles })) {
    const page = await readPage(filePath, settings);
    app.get(`/${name}`, { schema: { hide: true } }, (_request, reply) => sendPage(reply, page));
  }
}

/** Returns the path of each Markdown file by its page name. */
async function listPageFiles(directory: string): Promise<Record<string, string>> {
  const pathsByName: Record<string, string> = {};
  for (const fileName of await readdir(directory)) {
    const { name, ext } = path.parse(fileName.toLowerCase());
    if (ext === '.md') pathsByName[name] = path.join(directory, fileName);
  }
  return pathsByName;
}

async function readPage(filePath: string, { operatorEmail }: Settings): Promise<Page> {
  const template = await readFile(filePath, 'utf8');
  const markdown = template.replaceAll('{{operatorEmail}}', () => operatorEmail);
  const title = TITLE_LINE.exec(markdown)?.[1];
  if (!title) throw new Error(`${filePath} must start with a "# Title" line`);
  // Only the operator writes these files, so their markup is trusted.
  return { title, body: { markup: await marked.parse(markdown.replace(TITLE_LINE, '')) } };
}
