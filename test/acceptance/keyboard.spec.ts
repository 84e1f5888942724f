import { expect, test } from '../support/browser.ts';
import { createPublishedEvent, joinInOrder } from '../support/events.ts';
import { createUser } from '../support/users.ts';

test('Enter and Space operate each kind of control', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server) });
  await page.getByRole('tab', { name: 'Profile' }).press('Enter');
  await page.getByRole('button', { name: 'Edit profile' }).press('Space');

  async function expectToggling(control) {
    const wasChecked = await control.isChecked();
    await control.press('Space');
    await expect(control).toBeChecked({ checked: !wasChecked });
    await control.press('Enter');
    await expect(control).toBeChecked({ checked: wasChecked });
  }

  await expectToggling(page.getByRole('checkbox', { name: 'Tennis' }));
  await page.getByRole('button', { name: 'Back' }).press('Enter');
  await page.getByRole('button', { name: 'Settings' }).press('Enter');
  await expectToggling(page.getByRole('switch', { name: 'E-mail me' }));

  await page.getByRole('radio', { name: 'Imperial' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  await page.getByRole('radio', { name: 'Metric' }).press('Enter');
  await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('a sheet or a dialog holds the focus, and Escape returns it', async ({ server, openApp }) => {
  const [host, user] = await Promise.all([createUser(server), createUser(server)]);
  await joinInOrder(await createPublishedEvent(host), [user]);
  const page = await openApp({ user });

  async function expectFocusToReturn(opener) {
    await opener.press('Enter');
    await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();
    await page.keyboard.press('Shift+Tab');
    await expect(page.getByRole('dialog').locator(':focus:not([aria-hidden])')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(opener).toBeFocused();
  }

  await expectFocusToReturn(page.getByRole('button', { name: 'Activity:' }));
  await expectFocusToReturn(page.getByRole('button', { name: 'Leave' }));
  await page.goto('/events/new');
  await expectFocusToReturn(page.getByRole('button', { name: 'Choose a place' }));
});
