import { contract } from '@turnout/domain/api/contract.ts';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, test } from '../support/browser.ts';
import { createOffer } from '../support/offers.ts';
import { goOffline } from '../support/offline.ts';
import { pressButton } from '../support/page.ts';
import { createUser } from '../support/users.ts';

/** Decodes the pixels on screen, as a camera would. */
async function scanQrCode(page, name) {
  const image = sharp(await page.getByRole('img', { name }).screenshot());
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

async function pressRedeem(page) {
  await page.getByRole('button', { name: 'Redeem Free coffee' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Redeem' }).click();
}

test('check 11: a second attempt to redeem shows "Already redeemed"', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const offer = await createOffer(server);
  const page = await openApp({ user, path: '/card' });
  const secondDevice = await openApp({ user, path: '/card' });
  await secondDevice.getByRole('button', { name: 'Redeem Free coffee' }).click();

  await pressRedeem(page);
  await expect(page.getByRole('dialog')).toContainText(offer.code);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  await secondDevice.getByRole('dialog').getByRole('button', { name: 'Redeem' }).click();

  await expect(secondDevice.getByRole('status')).toHaveText('Already redeemed');
  await expect(secondDevice.getByRole('button', { name: 'Show code' })).toBeVisible();
  await expect(page.getByText('Already redeemed')).toBeVisible();
});

test('staff scan the code and mark it as used', async ({ server, openApp }) => {
  await createOffer(server);
  const page = await openApp({ user: await createUser(server), path: '/card' });
  await pressRedeem(page);
  const url = await scanQrCode(page, 'QR code for Free coffee');

  const staffPage = await openApp({ path: url, javaScriptEnabled: false });
  await staffPage.getByRole('button', { name: 'Mark as used' }).click();

  await expect(staffPage.getByRole('heading', { name: 'Marked as used' })).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('Used on');
});

test('the code arrives after the response to Redeem is lost', async ({ server, openApp }) => {
  const offer = await createOffer(server);
  const page = await openApp({ user: await createUser(server), path: '/card' });
  await page.route('**/redemption', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await pressRedeem(page);

  await expect(page.getByText('You need a connection to redeem an offer')).toBeVisible();
  await page.getByRole('button', { name: 'Show code' }).click();
  await expect(page.getByRole('dialog')).toContainText(offer.code);
});

function waitForCardPrefetch(page) {
  const isQrLibrary = async (response) =>
    response.url().endsWith('.js') && (await response.text()).includes('quietZone');
  return Promise.all(
    [`**${contract.getMemberCard.path}`, `**${contract.listOffers.path}`, isQrLibrary].map(
      async (matcher) => (await page.waitForResponse(matcher)).finished(),
    ),
  );
}

test('the card opens offline for the first time', async ({ server, openApp }) => {
  const user = await createUser(server);
  await createOffer(server);
  let prefetch;
  const page = await openApp({
    user,
    path: '/profile',
    beforeLoad: (newPage) => {
      prefetch = waitForCardPrefetch(newPage);
    },
  });
  await prefetch;

  await goOffline(page);
  await page.getByRole('button', { name: 'Card and offers' }).click();

  await expect(page.getByRole('heading', { name: 'Free coffee' })).toBeVisible();
  const { url } = await user.api.getMemberCard();
  await expect.poll(() => scanQrCode(page, 'Your member QR code')).toBe(url);
});

test('replacing the QR code shows a new one', async ({ server, openApp }) => {
  const user = await createUser(server);
  const oldCard = await user.api.getMemberCard();
  const page = await openApp({ user, path: '/card' });

  await page.getByRole('button', { name: 'Card options' }).click();
  await page.getByRole('button', { name: 'Replace QR code' }).click();
  await pressButton(page, 'Replace');

  await expect(page.getByText('Your card has a new QR code')).toBeVisible();
  const { url } = await user.api.getMemberCard();
  expect(url).not.toBe(oldCard.url);
  await expect.poll(() => scanQrCode(page, 'Your member QR code')).toBe(url);
});
