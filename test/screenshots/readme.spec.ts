import path from 'node:path';
import sharp from 'sharp';
import { loadSampleData } from '../../dev/sample-data/load.ts';
import { expect, test } from '../support/browser.ts';
import { createOffer } from '../support/offers.ts';
import { waitForRendering } from './capture.ts';

const OUTPUT_PATH = path.resolve(import.meta.dirname, '../../docs/overview.png');
const GAP_PX = 24;

test("the README's picture, from the sample data", async ({ server, openApp }) => {
  const { maya } = await loadSampleData({ serverUrl: server.url, mailbox: server.mailbox });
  await createOffer(server);
  const [event] = (await maya.api.listMyEvents({ query: { list: 'going' } })).items;
  const { items: threads } = await maya.api.listThreads();
  const [thread] = threads.toSorted((first, second) => second.lastSeq - first.lastSeq);
  const activity = (await maya.api.listActivities()).items.find(({ manual }) => !manual);
  const screens = [
    { path: '/', colorScheme: 'light', lastText: /spots left/ },
    { path: `/events/${event.id}`, colorScheme: 'light', lastText: /GeoNames/ },
    { path: `/chats/${thread.id}`, colorScheme: 'dark', lastText: 'Today' },
    { path: `/activities/${activity.id}`, colorScheme: 'light', lastText: /GeoNames/ },
    { path: '/card', colorScheme: 'dark', lastText: 'Redeem' },
  ];

  const pages = [];
  for (const { lastText, ...screen } of screens) {
    const page = await openApp({ user: maya, ...screen });
    await expect(page.getByText(lastText).filter({ visible: true }).first()).toBeVisible();
    await waitForRendering(page);
    pages.push(page);
  }
  await expect(pages.at(-1).getByRole('img', { name: 'Your member QR code' })).toBeVisible();
  const images = await Promise.all(pages.map((page) => page.screenshot()));

  const join = { across: images.length, shim: GAP_PX, background: 'transparent' };
  const transparentImages = await Promise.all(
    images.map((image) => sharp(image).ensureAlpha().toBuffer()),
  );
  await sharp(transparentImages, { join }).png({ palette: true }).toFile(OUTPUT_PATH);
});
