import { addYears } from 'date-fns/addYears';
import { BROKEN_ROUTE, openBrokenScreen } from '../support/broken-screen.ts';
import { expect, test } from '../support/browser.ts';
import { createPublishedEvent } from '../support/events.ts';
import { getVisibleText, pressButton } from '../support/page.ts';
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

test('Retry all sends every refused change', async ({ server, openApp }) => {
  const [host, user] = [await createUser(server), await createUser(server)];
  const events = [await createPublishedEvent(host), await createPublishedEvent(host)];
  const page = await openApp({ user });
  const refusal = { code: 'rate-limited', message: 'Too many requests' };
  await page.route('**/api/events/**', (route) =>
    route.request().method() === 'GET'
      ? route.fallback()
      : route.fulfill({ status: 429, json: refusal }),
  );
  for (const { id } of events) {
    await page.goto(`${server.url}/events/${id}`);
    await pressButton(page, 'Join Park run');
    await page.getByText(refusal.message).first().waitFor();
  }
  await page.unroute('**/api/events/**');
  await page.goto(`${server.url}/unsent`);

  await pressButton(page, 'Retry all');

  await expect(getVisibleText(page, 'Nothing is waiting to send')).toBeVisible();
  for (const params of events) {
    expect(await user.api.getRegistration({ params })).toMatchObject({ status: 'going' });
  }
});
