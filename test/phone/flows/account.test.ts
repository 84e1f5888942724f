import { expect, jest, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { createEmailAddress } from '../../support/sign-in.ts';
import { deviceLocation } from '../native/location.ts';
import { keychain } from '../native/secure-store.ts';
import {
  choosePlace,
  fillField,
  launchApp,
  launchSignedIn,
  pressButton,
  restartApp,
} from '../support/app.tsx';
import { createAccount, createUserNearEvent } from '../support/server.ts';
import { signInByCode } from '../support/sign-in.ts';

/** Answers each step before the location question, with a home in Leeds. */
async function fillOnboarding() {
  await fillField('Name', 'Asha Rao');
  await choosePlace('Home area', 'Leeds');
  await pressButton('Continue');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Run' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Intermediate' }));
  await pressButton('Continue');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Meet new people' }));
  await pressButton('Continue');
}

test('signing in by code with a new address leads to onboarding', async () => {
  await launchApp();
  await signInByCode(createEmailAddress());
  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

test('the session survives a restart', async () => {
  const { user } = await createUserNearEvent();
  await launchApp();
  await signInByCode(user.email);
  await screen.findByText('Park run');

  await restartApp();

  expect(await screen.findByText('Park run')).toBeOnTheScreen();
});

test('an unreadable keychain offers a retry instead of signing out', async () => {
  const { user } = await createUserNearEvent();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  keychain.lockState = 'before-first-unlock';
  await launchSignedIn(user);
  await screen.findByRole('button', { name: 'Try again' });

  keychain.lockState = 'unlocked';
  await pressButton('Try again');

  expect(await screen.findByText('Park run')).toBeOnTheScreen();
});

test("allowing location in onboarding centres the feed on the phone's position", async () => {
  const { area } = await createUserNearEvent();
  Object.assign(deviceLocation, { promptAnswer: 'approximate', position: area });
  await launchSignedIn(await createAccount());
  await fillOnboarding();
  expect(deviceLocation.promptCount).toBe(0);

  await pressButton('Use my location');

  expect(await screen.findByText('Park run')).toBeOnTheScreen();
});

test('refusing location in onboarding centres the feed on the home area', async () => {
  deviceLocation.promptAnswer = 'denied';
  await launchSignedIn(await createAccount());
  await fillOnboarding();

  await pressButton('Use my location');

  expect(await screen.findByRole('heading', { name: 'Near Leeds' })).toBeOnTheScreen();
  expect(deviceLocation.promptCount).toBe(1);
});
