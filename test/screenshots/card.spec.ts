import { test } from '../support/browser.ts';
import { createOffer, redeemOffer } from '../support/offers.ts';
import { createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

test('the card and its offers', async ({ server, openApp }) => {
  const user = await createUser(server, { displayName: 'Maya Okafor' });
  const { url } = await redeemOffer(user, await createOffer(server, { code: 'COFFEE27' }));
  await createOffer(server, {
    partnerName: 'The West Yorkshire Running and Outdoor Equipment Co-operative',
    title: '15% off full-price road and trail shoes, with a free gait analysis on weekdays',
    terms: 'In store only. One pair for each member.\nNot valid with any other offer.',
    validTo: new Date('2099-12-31T23:59:59.999Z'),
  });
  const page = await openApp({ user, path: '/card' });
  await page.getByRole('img', { name: 'Your member QR code' }).waitFor();
  await captureScreen(page, 'card');

  await page.getByRole('button', { name: 'Redeem 15%' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'card-offers');

  await page.getByRole('button', { name: 'Show code' }).click();
  await captureScreen(page, 'card-code');

  await page.goto(url);
  await captureScreen(page, 'staff-valid');

  await page.request.post(url);
  await page.reload();
  await captureScreen(page, 'staff-used');
});

test('the card with a long name and no offers', async ({ server, openApp }) => {
  const displayName = 'Maximiliana Featherstonehaugh-Wolfeschlegelstein';
  const page = await openApp({ user: await createUser(server, { displayName }), path: '/card' });
  await page.getByRole('img', { name: 'Your member QR code' }).waitFor();
  await captureScreen(page, 'card-empty');
});
