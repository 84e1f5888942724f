import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { runExpo } from '../support/expo-cli.ts';

const EXPORT_TIMEOUT_MS = 600_000;
const PRODUCT_SOURCE = /^\/(apps\/phone|packages\/(client|domain))\//;
const BROWSER_PACKAGE = /node_modules\/(react-dom|react-native-web|maplibre-gl|idb-keyval)\//;

let outputDirectory;

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'turnout-export-'));
  await runExpo([
    'export',
    '--no-bytecode',
    '--no-minify',
    // Each further worker would load and warm up Babel again.
    '--max-workers=1',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

function readOutput(file) {
  return readFile(path.join(outputDirectory, file), 'utf8');
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let code;
  let sources;

  beforeAll(async () => {
    const { bundle } = JSON.parse(await readOutput('metadata.json')).fileMetadata[platform];
    code = await readOutput(bundle);
    const { sections } = JSON.parse(await readOutput(`${bundle}.map`));
    sources = sections.flatMap(({ map }) => map.sources);
  });

  test('holds the phone entry and the app', () => {
    expect(sources).toContain('/apps/phone/src/main.tsx');
    expect(sources).toContain('/packages/client/src/app.tsx');
  });

  test('holds no stand-in, test, server or browser module', () => {
    const ownSources = sources.filter(
      (file) => file.startsWith('/') && !file.includes('/node_modules/'),
    );
    expect(
      ownSources.filter((file) => !PRODUCT_SOURCE.test(file) || file.includes('.test.')),
    ).toEqual([]);
  });

  test('holds no browser library', () => {
    expect(sources.filter((file) => BROWSER_PACKAGE.test(file))).toEqual([]);
  });

  test('holds no time zone library, which Hermes cannot run', () => {
    expect(sources.filter((file) => file.includes('/@date-fns/tz/'))).toEqual([]);
  });

  test('has the server URL setting compiled in', () => {
    expect(code.includes('https://api.turnout.example')).toBe(true);
  });
});
