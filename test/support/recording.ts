import { expect } from '@playwright/test';
import { addOffset } from '@turnout/domain/geo/offset.ts';
import { TRAILHEAD } from './activities.ts';
import { pressButton } from './page.ts';

const STEP_M = 250;
const STEP_DURATION_MS = 180_000;
/** Each point is 250 m from the one before it. */
const WALK_OFFSETS = [
  [0, 0],
  [0, 250],
  [200, 400],
  [450, 400],
  [600, 200],
];

function toGeolocation([eastM, northM]) {
  const { lat, lon } = addOffset(TRAILHEAD, { eastM, northM });
  return { latitude: lat, longitude: lon, accuracy: 5 };
}

/** Opens Track with the location permission, and a clock that moves only through `advanceTime`. */
export function openTrack(openApp, user) {
  return openApp({
    user,
    path: '/track',
    permissions: ['geolocation'],
    geolocation: toGeolocation(WALK_OFFSETS[0]),
    beforeLoad: (page) => page.clock.setFixedTime(Date.now()),
  });
}

export async function advanceTime(page, durationMs) {
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + durationMs);
}

export function getFigure(page, name) {
  return page.getByRole('group', { name });
}

export async function startWalk(page) {
  // Chromium stamps a position with the real time, which must stay behind the page's clock.
  await advanceTime(page, STEP_DURATION_MS);
  await page.getByRole('radio', { name: 'Walk' }).click();
  await pressButton(page, 'Start');
  await expect(page.getByText('GPS good')).toBeVisible();
}

/** Walks for 3 minutes to point 1, 2, 3 or 4, and waits for the distance to show. */
export async function walkToPoint(page, pointIndex) {
  await advanceTime(page, STEP_DURATION_MS);
  await page.context().setGeolocation(toGeolocation(WALK_OFFSETS[pointIndex]));
  await expect(
    getFigure(page, `Distance: ${((pointIndex * STEP_M) / 1000).toFixed(2)} km`),
  ).toBeVisible();
}

/** Records 1.00 km in 12:00 on a page from `openTrack`, and ends on the Summary. */
export async function recordWalk(page) {
  await startWalk(page);
  for (const pointIndex of [1, 2, 3, 4]) await walkToPoint(page, pointIndex);
  await pressButton(page, 'Stop');
  await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
}
