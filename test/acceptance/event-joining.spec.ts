import { expect, test } from '../support/browser.ts';
import { createPublishedEvent, joinInOrder } from '../support/events.ts';
import { goOffline } from '../support/offline.ts';
import { answerDialog, getVisibleText, pressButton } from '../support/page.ts';
import { createUsers } from '../support/users.ts';

async function openEventOffline(openApp, user, event) {
  const page = await openApp({ user, path: `/events/${event.id}` });
  await page.getByRole('heading', { name: event.title }).waitFor();
  await goOffline(page);
  return page;
}

test('check 3: a third user is waitlisted, then promoted and notified when an attendee leaves', async ({
  server,
  openApp,
}) => {
  const [host, firstUser, secondUser, thirdUser] = await createUsers(server, 4);
  const event = await createPublishedEvent(host, { capacity: 2 });
  await joinInOrder(event, [firstUser, secondUser]);

  const page = await openApp({ user: thirdUser });
  await pressButton(page, 'Join waitlist Park run');
  await expect(getVisibleText(page, 'Waitlist #1')).toBeVisible();

  const attendeePage = await openApp({ user: firstUser, path: `/events/${event.id}` });
  await pressButton(attendeePage, 'Leave Park run');
  await answerDialog(attendeePage, 'Leave this event?', 'Leave');
  await expect(attendeePage.getByRole('button', { name: 'Join waitlist' })).toBeVisible();

  await page.getByRole('button', { name: 'Notifications' }).click();
  await page.getByRole('button', { name: "You're in: Park run" }).click();
  await expect(getVisibleText(page, "You're going")).toBeVisible();
});

test('a user who joins is listed among the attendees', async ({ server, openApp }) => {
  const [host, user] = await createUsers(server, 2);
  const event = await createPublishedEvent(host);
  const page = await openApp({ user, path: `/events/${event.id}` });

  await pressButton(page, 'Join Park run');
  await page.getByRole('button', { name: '1 of 10 going' }).click();

  await expect(getVisibleText(page, user.displayName)).toBeVisible();
});

test('an offline Join reads "Waiting to send" until the server accepts it', async ({
  server,
  openApp,
}) => {
  const [host, user] = await createUsers(server, 2);
  const page = await openEventOffline(openApp, user, await createPublishedEvent(host));

  await pressButton(page, 'Join Park run');
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  await expect(getVisibleText(page, "You're going")).toBeHidden();
  await page.context().setOffline(false);

  await expect(getVisibleText(page, "You're going")).toBeVisible();
});

test('a refused Join stays visible until it is discarded', async ({ server, openApp }) => {
  const [host, user] = await createUsers(server, 2);
  const event = await createPublishedEvent(host);
  const page = await openEventOffline(openApp, user, event);

  await pressButton(page, 'Join Park run');
  await server.advanceClock({ days: 3 });
  await page.context().setOffline(false);
  const refusal = page.getByRole('alert').filter({ hasText: 'This event has ended' });
  await expect(refusal).toBeVisible();
  await pressButton(page, 'Discard');

  await expect(refusal).toBeHidden();
});

test('Leave and then Join while offline keeps the spot', async ({ server, openApp }) => {
  const [host, attendee, waitingUser] = await createUsers(server, 3);
  const event = await createPublishedEvent(host, { capacity: 1 });
  await joinInOrder(event, [attendee, waitingUser]);
  const page = await openEventOffline(openApp, attendee, event);

  await pressButton(page, 'Leave Park run');
  await answerDialog(page, 'Leave this event?', 'Leave');
  await pressButton(page, 'Join Park run');
  await page.getByRole('button', { name: 'Leave Park run' }).waitFor();
  await page.context().setOffline(false);

  await expect(getVisibleText(page, "You're going")).toBeVisible();
});

test('a refused Join refreshes the card, which then offers no Join', async ({
  server,
  openApp,
}) => {
  const [host, user] = await createUsers(server, 2);
  const { id } = await createPublishedEvent(host);
  const page = await openApp({ user });
  const joinButton = page.getByRole('button', { name: 'Join Park run' });
  await joinButton.waitFor();
  await host.api.cancelEvent({ params: { id }, body: {} });

  await joinButton.click();

  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await expect(joinButton).toBeHidden();
});
