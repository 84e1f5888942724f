import { createUnsubscribeUrl } from '@turnout/server/features/notifications/unsubscribe.ts';
import { test } from '../support/browser.ts';
import { createEventChat } from '../support/chat.ts';
import { openAppForNotifications } from '../support/notifications.ts';
import { captureScreen } from './capture.ts';

const LONG_TITLE = 'Sunday long run along the canal to Kirkstall Abbey and back, with coffee after';

test('notifications', async ({ server, openApp }) => {
  const { ada } = await createEventChat(server, { title: LONG_TITLE });
  const page = await openAppForNotifications(openApp, ada);
  await server.advanceClock({ hours: 46, minutes: 30 });
  await page.getByRole('link', { name: 'Coming up' }).hover();
  await captureScreen(page, 'notification-popup');

  await page.goto(await createUnsubscribeUrl(server.services, ada.id));
  await captureScreen(page, 'unsubscribe');
  await page.getByRole('button', { name: 'Stop these e-mails' }).click();
  await page.getByRole('link', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'E-mail me', checked: false }).waitFor();
  await captureScreen(page, 'notification-settings');
});
