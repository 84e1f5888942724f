import { addYears } from 'date-fns/addYears';
import { BROKEN_ROUTE, openBrokenScreen } from '../support/broken-screen.ts';
import { expect, test } from '../support/browser.ts';
import { getVisibleText, pressButton } from '../support/event-screens.ts';
import { createPublishedEvent } from '../support/events.ts';
import { createUser } from '../support/users.ts';

test('a screen that throws can be left', async ({ server, openApp }) => {
  const page = await openBrokenScreen(openApp, await createUser(server));
  await expect(page.getByText("This screen couldn't be shown")).toBeVisible();

  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Create', exact: true })).toBeVisible();
});

test('Try again replaces the response that made a screen throw', async ({ server, openApp }) => {
  const page = await openBrokenScreen(openApp, await createUser(server));
  await expect(page.getByText("This screen couldn't be shown")).toBeVisible();
  await page.unroute(BROKEN_ROUTE);

  await pressButton(page, 'Try again');

  await expect(page.getByRole('heading', { name: 'Blocked people' })).toBeVisible();
});

test('an event can be joined on a device whose clock is a year fast', async ({
  server,
  openApp,
}) => {
  const event = await createPublishedEvent(await createUser(server));
  const page = await openApp({
    user: await createUser(server),
    path: `/events/${event.id}`,
    beforeLoad: (newPage) => newPage.clock.setSystemTime(addYears(new Date(), 1)),
  });

  await pressButton(page, 'Join Park run');

  await expect(getVisibleText(page, "You're going")).toBeVisible();
});
