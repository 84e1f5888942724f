import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { findKeyboardFaults } from './keyboard.ts';
import { findHorizontalOverflow, findSplitWords } from './overflow.ts';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const PHONE_VIEWPORT = { width: 390, height: 844 };

/** The last variant is the default one, so a test continues in the state in which it started. */
const VARIANTS = [
  { suffix: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { suffix: '320', colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { suffix: '1280', colorScheme: 'light', viewport: { width: 1280, height: 844 } },
  { suffix: 'large-text', colorScheme: 'light', viewport: PHONE_VIEWPORT, fontScale: 2 },
  { suffix: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT },
];

/** Saves `screenshots/{name}-{variant}.png`, and checks accessibility, overflow and keyboard use. */
export async function captureScreen(page, name) {
  for (const { suffix, colorScheme, viewport, fontScale = 1 } of VARIANTS) {
    const fileName = `${name}-${suffix}.png`;
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.evaluate(setFontScale, fontScale);
    await waitForRendering(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });

    expect.soft(await page.evaluate(findHorizontalOverflow), `${fileName}: overflow`).toEqual([]);
    expect.soft(await page.evaluate(findSplitWords), `${fileName}: split words`).toEqual([]);
    if (viewport === PHONE_VIEWPORT) {
      expect.soft(await findSeriousViolations(page), `${fileName}: axe`).toEqual([]);
    }
  }
  expect.soft(await findKeyboardFaults(page), `${name}: keyboard`).toEqual([]);
}

export async function waitForRendering(page) {
  await page.evaluate(waitForStableLayout);
  await expect(page.locator('.maplibregl-canvas:not([aria-busy=false]):visible')).toHaveCount(0);
}

/** Runs in the page. The app scales its text with the root font size, as with a phone's setting. */
function setFontScale(fontScale) {
  document.documentElement.style.fontSize = `${fontScale * 100}%`;
}

/** Runs in the page. Lists and maps lay themselves out over several frames. */
async function waitForStableLayout() {
  const requiredStableFrameCount = 6;
  const maxFrameCount = 60;
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => {
    stableFrameCount = 0;
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frameIndex = 0; frameIndex < maxFrameCount; frameIndex += 1) {
    await new Promise(requestAnimationFrame);
    stableFrameCount += 1;
    if (stableFrameCount === requiredStableFrameCount) break;
  }
  observer.disconnect();
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
