import { randomUUID } from 'node:crypto';
import { createUnsubscribeUrl } from '@turnout/server/features/notifications/unsubscribe.ts';
import { test } from '../support/browser.ts';
import { createPublishedEvent } from '../support/events.ts';
import { createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

test('the Markdown pages', async ({ openApp }) => {
  for (const name of ['terms', 'safety', 'contact']) {
    await captureScreen(await openApp({ path: `/${name}` }), `page-${name}`);
  }
});

test('an invite link, and a link to nothing', async ({ server, openApp }) => {
  const host = await createUser(server, { displayName: 'Maya Okafor' });
  const event = await createPublishedEvent(host, { visibility: 'invite' });
  const { token } = await host.api.createInviteLink({ params: event });
  const page = await openApp({ path: `/share/invite/${token}` });
  await captureScreen(page, 'link-invite-page');

  await page.goto(`/share/event/${randomUUID()}`);
  await captureScreen(page, 'link-unavailable-page');
});

test("a member's card as staff see it, and an unknown card", async ({ server, openApp }) => {
  const user = await createUser(server);
  const { url } = await user.api.getMemberCard();
  const page = await openApp({ path: url });
  await captureScreen(page, 'staff-member');

  await page.goto(`/cards/${randomUUID()}`);
  await captureScreen(page, 'staff-unknown');
});

test('the outcomes of an unsubscribe link', async ({ server, openApp }) => {
  const user = await createUser(server);
  const url = await createUnsubscribeUrl(server.services, user.id);
  const page = await openApp({ path: url });
  await page.getByRole('button', { name: 'Stop these e-mails' }).click();
  await page.getByRole('link', { name: 'Settings' }).waitFor();
  await captureScreen(page, 'unsubscribed');

  await page.goto(url.slice(0, -4));
  await captureScreen(page, 'unsubscribe-invalid');
});
