import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FastifyReply } from 'fastify';
import { html, type Html } from './html.ts';

const stylesheet = await readFile(path.join(import.meta.dirname, 'page.css'), 'utf8');
const styleElement: Html = { markup: `<style>${stylesheet}</style>` };

export interface Page {
  /** Both the document's title and its heading. */
  title: string;
  /** Draws the heading as a coloured verdict. */
  tone?: 'success' | 'danger';
  /** Further elements of `<head>`. */
  head?: Html;
  /** Drawn above the heading. */
  cover?: Html;
  body: Html;
}

/** Sends `page` in the shared layout, whose font and icons are files of the browser build. */
export function sendPage(
  reply: FastifyReply,
  { title, tone, head, cover, body }: Page,
): FastifyReply {
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Turnout</title>
        <link rel="icon" href="/favicon.png" type="image/png" />
        <link rel="stylesheet" href="/fonts/figtree.css" />
        ${head ?? ''} ${styleElement}
      </head>
      <body>
        <header><a href="/">Turnout</a></header>
        <main>
          ${cover ?? ''}
          <h1 class="${tone ?? ''}">${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(document.markup);
}
