import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

function listTitles(markup) {
  return Array.from(markup.matchAll(/<h1.*?>(.*)<\/h1>/g), ([, title]) => title);
}

test.each([
  ['/terms', 'Terms of use'],
  ['/privacy', 'Privacy policy'],
  ['/safety', 'Safety'],
  ['/contact', 'Contact'],
])('%s is an HTML page with no script', async (path, title) => {
  const response = await fetch(server.url + path);
  const markup = await response.text();

  expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
  expect(listTitles(markup)).toEqual([title]);
  expect(markup).not.toContain('<script');
});

test("the contact page links to the operator's address", async () => {
  const markup = await (await fetch(`${server.url}/contact`)).text();

  expect(markup).toContain('href="mailto:operator@turnout.example"');
});

test('a file in PAGE_DIR, as a Windows editor saves it, replaces the bundled page', async () => {
  const pageDirectory = await mkdtemp(join(tmpdir(), 'turnout-pages-'));
  onTestFinished(() => rm(pageDirectory, { recursive: true }));
  await writeFile(join(pageDirectory, 'Terms.md'), '\uFEFF# Club rules\r\n\r\nBe kind.\r\n');
  const customServer = await startTestServer({ extraEnvironment: { PAGE_DIR: pageDirectory } });
  onTestFinished(customServer.close);

  const markup = await (await fetch(`${customServer.url}/terms`)).text();

  expect(listTitles(markup)).toEqual(['Club rules']);
});
