import { expect, test } from '../support/browser.ts';
import {
  createConnection,
  createHostedEvent,
  createNumberedNames,
  seedRegistrants,
  setCheckIn,
} from '../support/hosting.ts';
import { goOffline } from '../support/offline.ts';
import { pressButton } from '../support/page.ts';
import { captureScreen } from './capture.ts';

const NAMES = [
  'Alexandria Montgomery-Featherstonehaugh of Otley',
  'Ben',
  'Chloé Dubois',
  'Idris Bello',
];

test('the Host Dashboard, Attendance for 500, and inviting', async ({ server, openApp }) => {
  const { host, event } = await createHostedEvent(server, {
    title: 'The long Saturday morning social run all around both lakes, with coffee and buns',
    capacity: 500,
    userCount: 0,
    recurrence: { everyWeeks: 1, count: 3 },
  });
  const attendees = await seedRegistrants(server, event, [...NAMES, ...createNumberedNames(496)]);
  await seedRegistrants(server, event, createNumberedNames(37), 'waitlist');
  for (const attendee of attendees.slice(1, 3)) await setCheckIn(host, event, attendee);
  for (const name of NAMES) await createConnection(server, host, name);
  const page = await openApp({ user: host, path: '/hosting' });
  await expect(page.getByText('500/500')).toBeVisible();
  await captureScreen(page, 'host-dashboard');

  await page.getByRole('button', { name: 'Woodhouse Moor' }).first().click();
  await pressButton(page, 'Invite');
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await captureScreen(page, 'invite');

  await pressButton(page, 'Close');
  await captureScreen(page, 'event-detail-host-actions');
  await pressButton(page, 'Manage');
  await expect(page.getByRole('checkbox', { name: 'Ben' })).toBeChecked();
  await goOffline(page);
  await page.getByRole('checkbox', { name: 'Idris' }).click();
  await expect(page.getByText('Waiting to send', { exact: true })).toBeVisible();
  await captureScreen(page, 'attendance');
});
