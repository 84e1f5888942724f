import { expect, test } from '../support/browser.ts';
import {
  chooseCreateOption,
  chooseEventOption,
  fillRequiredEventFields,
} from '../support/event-screens.ts';
import { createDraftEvent, createPublishedEvent, joinInOrder } from '../support/events.ts';
import { goOffline } from '../support/offline.ts';
import { answerDialog, getVisibleText, pressButton } from '../support/page.ts';
import { createUser, createUsers } from '../support/users.ts';

const PAST_DATE = '2020-05-02';
const FUTURE_DATE = '2099-05-02';
const THREE_WEEKS = { recurrence: { everyWeeks: 1, count: 3 } };

async function listMyEvents(user, list) {
  return (await user.api.listMyEvents({ query: { list } })).items;
}

test('check 2: a published event appears on the Feed and map for a second user within range', async ({
  server,
  openApp,
}) => {
  const [host, neighbour] = await createUsers(server, 2);
  const hostPage = await openApp({ user: host });

  await chooseCreateOption(hostPage, 'Host an event');
  await fillRequiredEventFields(hostPage, 'Lakeside 5K');
  await hostPage.getByRole('textbox', { name: 'Capacity' }).fill('2');
  await pressButton(hostPage, 'Publish');
  await expect(getVisibleText(hostPage, '0 of 2 going')).toBeVisible();

  const page = await openApp({ user: neighbour });
  await expect(page.getByRole('button', { name: 'Join Lakeside 5K' })).toBeVisible();
  await expect(getVisibleText(page, '2 spots left')).toBeVisible();

  await page.getByRole('tab', { name: 'Explore' }).click();
  await page.getByRole('button', { name: /^Lakeside 5K/ }).click();
  await expect(page.getByRole('heading', { name: 'Lakeside 5K' })).toBeVisible();
});

test('check 4: an end time before the start time blocks publishing with an error', async ({
  server,
  openApp,
}) => {
  const host = await createUser(server);
  const page = await openApp({ user: host, path: '/events/new' });

  await fillRequiredEventFields(page, 'Lakeside 5K');
  await page.getByLabel('Start time').fill('10:00');
  await page.getByLabel('End time').fill('09:00');
  await pressButton(page, 'Publish');

  await expect(page.getByRole('alert')).toHaveText('End time must be after the start time');
  await expect(page.getByRole('alert')).toBeInViewport();
  expect(await listMyEvents(host, 'upcoming')).toEqual([]);
});

test('a series saved as a draft is published later from My events', async ({ server, openApp }) => {
  const host = await createUser(server);
  const page = await openApp({ user: host, path: '/my-events' });

  await pressButton(page, 'Host an event');
  await fillRequiredEventFields(page, 'Lakeside 5K');
  await page.getByRole('radio', { name: 'Every 2 weeks' }).click();
  await page.getByRole('textbox', { name: 'Number of dates' }).fill('3');
  await pressButton(page, 'Save draft');
  await expect(getVisibleText(page, /^This is a draft/)).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Drafts' }).click();
  await page.getByRole('button', { name: 'Lakeside 5K' }).click();
  await pressButton(page, 'Publish');

  await expect(getVisibleText(page, '0 of 20 going')).toBeVisible();
  expect(await listMyEvents(host, 'upcoming')).toHaveLength(3);
});

test('after a refused Publish, correcting the form publishes the same draft', async ({
  server,
  openApp,
}) => {
  const host = await createUser(server);
  const page = await openApp({ user: host, path: '/events/new' });

  await fillRequiredEventFields(page, 'Lakeside 5K');
  await page.getByLabel('Start date').fill(PAST_DATE);
  await pressButton(page, 'Publish');
  await expect(page.getByRole('alert')).toHaveText('Start time must be in the future');
  await page.getByLabel('Start date').fill(FUTURE_DATE);
  await pressButton(page, 'Publish');

  await expect(getVisibleText(page, 'Saturday 2 May 2099')).toBeVisible();
  expect(await listMyEvents(host, 'upcoming')).toMatchObject([{ title: 'Lakeside 5K' }]);
  expect(await listMyEvents(host, 'drafts')).toEqual([]);
});

test('an edit keeps what another device changed while the form was open', async ({
  server,
  openApp,
}) => {
  const host = await createUser(server);
  const { id } = await createPublishedEvent(host);
  const page = await openApp({ user: host, path: `/events/${id}` });

  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Title' }).fill('Hill repeats');
  await host.api.updateEvent({ params: { id }, body: { capacity: 33 } });
  await pressButton(page, 'Save changes');

  await expect(page.getByRole('heading', { name: 'Hill repeats' })).toBeVisible();
  await expect(getVisibleText(page, '0 of 33 going')).toBeVisible();
});

test('a capacity below the sign-ups is refused beside its field', async ({ server, openApp }) => {
  const [host, ...attendees] = await createUsers(server, 3);
  const event = await createPublishedEvent(host);
  await joinInOrder(event, attendees);
  const page = await openApp({ user: host, path: `/events/${event.id}/edit` });

  await page.getByRole('textbox', { name: 'Capacity' }).fill('1');
  await pressButton(page, 'Save changes');

  await expect(page.getByRole('alert')).toHaveText('Capacity below current sign-ups');
  await expect(page.getByRole('textbox', { name: 'Capacity' })).toBeFocused();
});

test("a time zone that is not the reader's is named", async ({ server, openApp }) => {
  const host = await createUser(server);
  const { id } = await createPublishedEvent(host, {
    startAt: `${FUTURE_DATE}T09:00`,
    endAt: `${FUTURE_DATE}T10:00`,
  });
  const page = await openApp({ user: host, path: `/events/${id}/edit` });

  await pressButton(page, 'Change time zone');
  await page.getByRole('searchbox', { name: 'Search time zones' }).fill('new york');
  await page.getByRole('button', { name: 'New York time' }).click();
  await pressButton(page, 'Save changes');

  await expect(getVisibleText(page, '9:00 – 10:00 (New York time)')).toBeVisible();
});

test('editing this and later dates leaves the earlier ones unchanged', async ({
  server,
  openApp,
}) => {
  const host = await createUser(server);
  await createPublishedEvent(host, THREE_WEEKS);
  const [, secondDate] = await listMyEvents(host, 'upcoming');
  const page = await openApp({ user: host, path: `/events/${secondDate.id}/edit` });

  await page.getByRole('textbox', { name: 'Title' }).fill('Hill repeats');
  await pressButton(page, 'Save this and later');

  await expect(page.getByRole('heading', { name: 'Hill repeats' })).toBeVisible();
  const titles = (await listMyEvents(host, 'upcoming')).map((date) => date.title);
  expect(titles).toEqual(['Park run', 'Hill repeats', 'Hill repeats']);
});

test('cancelling this and later dates leaves the earlier ones published', async ({
  server,
  openApp,
}) => {
  const host = await createUser(server);
  const { id } = await createPublishedEvent(host, THREE_WEEKS);
  const page = await openApp({ user: host, path: `/events/${id}` });

  await page
    .getByRole('button', { name: /:\d\d.* 10 spots left$/ })
    .first()
    .click();
  await chooseEventOption(page, 'Cancel this and later dates');
  await answerDialog(page, 'Cancel this and later dates?', 'Cancel this and later dates');

  await expect(page.getByRole('alert')).toHaveText('This event was cancelled');
  const statuses = (await listMyEvents(host, 'upcoming')).map((date) => date.status);
  expect(statuses).toEqual(['published', 'cancelled', 'cancelled']);
});

test('a deleted draft leaves My events', async ({ server, openApp }) => {
  const host = await createUser(server);
  await createDraftEvent(host);
  const page = await openApp({ user: host, path: '/my-events' });

  await page.getByRole('radio', { name: 'Drafts' }).click();
  await page.getByRole('button', { name: 'Park run' }).click();
  await chooseEventOption(page, 'Delete draft');
  await answerDialog(page, 'Delete this draft?', 'Delete');

  await expect(getVisibleText(page, 'You have no drafts')).toBeVisible();
});

test('an event published offline waits to send, and is published on reconnect', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await createUser(server), path: '/events/new' });
  await fillRequiredEventFields(page, 'Lakeside 5K');

  await goOffline(page);
  await pressButton(page, 'Publish');
  await expect(getVisibleText(page, /^Saved on this device/)).toBeVisible();
  await page.context().setOffline(false);

  await expect(getVisibleText(page, '0 of 20 going')).toBeVisible();
});

test('an offline edit that is refused later reopens in the editor with its input', async ({
  server,
  openApp,
}) => {
  const [host, ...attendees] = await createUsers(server, 3);
  const event = await createPublishedEvent(host);
  await joinInOrder(event, attendees);
  const page = await openApp({ user: host, path: `/events/${event.id}/edit` });
  await page.getByRole('textbox', { name: 'Title' }).fill('Hill repeats');
  await page.getByRole('textbox', { name: 'Capacity' }).fill('1');

  await goOffline(page);
  await pressButton(page, 'Save changes');
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Capacity below current sign-ups')).toBeVisible();
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Capacity' }).fill('2');
  await pressButton(page, 'Save changes');

  await expect(page.getByRole('heading', { name: 'Hill repeats' })).toBeVisible();
  await expect(getVisibleText(page, '2 of 2 going')).toBeVisible();
});
