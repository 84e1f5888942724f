import { expect, test } from '../support/browser.ts';
import { createPublishedEvent, joinInOrder } from '../support/events.ts';
import { openAppForNotifications } from '../support/notifications.ts';
import { getVisibleText } from '../support/page.ts';
import { createUsers } from '../support/users.ts';

/** The feed of a user who is first on the waitlist. */
async function openWaitlistedFeed(server, openApp) {
  const [host, attendee, user] = await createUsers(server, 3);
  const event = await createPublishedEvent(host, { capacity: 1 });
  await joinInOrder(event, [attendee, user]);
  const page = await openAppForNotifications(openApp, user);
  await getVisibleText(page, 'Waitlist #1').waitFor();
  return { page, event, freeSpot: () => attendee.api.leaveEvent({ params: { id: event.id } }) };
}

test('a notification pops up, and a tap opens its event', async ({ server, openApp }) => {
  const { page, event, freeSpot } = await openWaitlistedFeed(server, openApp);

  await freeSpot();
  await page.getByRole('link', { name: "You're in: Park run" }).click();

  await expect(page).toHaveURL(`/events/${event.id}`);
});

test("a promotion updates the event's card without a refresh", async ({ server, openApp }) => {
  const { page, freeSpot } = await openWaitlistedFeed(server, openApp);

  await freeSpot();

  await expect(getVisibleText(page, 'Waitlist #1')).toBeHidden();
});
