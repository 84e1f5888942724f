import { submitEmail } from '../support/account-screens.ts';
import { expect, test } from '../support/browser.ts';
import { choosePlace } from '../support/places.ts';
import { createFakeSmsSender, toWrongCode } from '../support/sign-in.ts';
import { createAccount, createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

test.use({ serverOptions: { sms: createFakeSmsSender() } });

test('sign-in', async ({ server, openApp }) => {
  const page = await openApp();
  await expect(page.getByRole('button', { name: 'Use phone number' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByRole('button', { name: 'Use a password' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Enter your password')).toBeVisible();
  await captureScreen(page, 'sign-in-password');

  await page.getByRole('button', { name: 'Use a code' }).click();
  const email = 'alexandria.featherstonehaugh@roundhay-runners.example.com';
  const { code } = await submitEmail(page, server, email);
  await page.getByRole('textbox', { name: 'Code' }).fill(toWrongCode(code));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code');

  await page.goto('/sign-in/expired-token');
  await page.getByRole('button', { name: 'Sign in on this device' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-link-expired');
});

test('onboarding', async ({ server, openApp }) => {
  const page = await openApp({ user: await createAccount(server) });
  const continueButton = page.getByRole('button', { name: 'Continue' });
  await page.getByRole('textbox', { name: 'Name' }).fill('Asha Rao');
  await continueButton.click();
  await expect(page.getByText('Choose your home area')).toBeVisible();
  await captureScreen(page, 'onboarding-identity');

  await choosePlace(page, 'Home area', 'Leeds');
  await continueButton.click();
  await page.getByRole('checkbox', { name: 'Run' }).click();
  await page.getByRole('radio', { name: 'Intermediate' }).click();
  await page.getByRole('checkbox', { name: 'Yoga' }).click();
  await captureScreen(page, 'onboarding-interests');

  await continueButton.click();
  await page.getByRole('checkbox', { name: 'Meet new people' }).click();
  await page.getByRole('button', { name: 'Add your own' }).click();
  await page.getByRole('textbox', { name: 'Your goal' }).fill('Run the Leeds half marathon');
  await page.getByRole('button', { name: 'Add goal' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'onboarding-goals');

  await continueButton.click();
  await expect(page.getByRole('button', { name: 'Use my location' })).toBeVisible();
  await captureScreen(page, 'onboarding-location');
});

test('profile and settings', async ({ server, openApp }) => {
  const user = await createUser(server, {
    displayName: 'Alexandria Oluwaseun Featherstonehaugh-Nakamura',
    homeLabel: 'Chapel Allerton, Leeds, United Kingdom',
    goals: ['Meet new people', 'Finish the Yorkshire Three Peaks in under twelve hours'],
    interests: [
      { activity: 'run', skill: 'intermediate' },
      { activity: 'pickleball', skill: 'beginner' },
    ],
  });
  const page = await openApp({ user, path: '/profile' });
  await expect(page.getByRole('heading', { name: user.displayName })).toBeVisible();
  await captureScreen(page, 'profile');

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await captureScreen(page, 'edit-profile');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: 'Set a password' }).click();
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
  await captureScreen(page, 'password');
});

test('privacy policy', async ({ openApp }) => {
  const page = await openApp();
  const pageOpened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Privacy policy' }).click();
  const policyPage = await pageOpened;
  await expect(policyPage.getByRole('heading', { name: 'Privacy policy' })).toBeVisible();
  await captureScreen(policyPage, 'privacy-policy');
});
