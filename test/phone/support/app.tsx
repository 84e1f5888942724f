import { jest } from '@jest/globals';
import { act, render, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { tokenStorage } from '../../../apps/phone/src/adapters/token-storage.ts';
// Loaded up front, so that transforming it does not count towards a test's timeout.
import '../../../packages/client/src/navigation/deferred-chunk.ts';
import { emitUrl, setInitialUrl } from '../native/linking.ts';

/** Runs the real entry point, and returns the root component that it registers. */
function loadEntry() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../apps/phone/src/main.tsx');
  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  return getComponent();
}

const Root = loadEntry();

function toLink(path) {
  return `turnout:/${path}`;
}

/** Starts the app from its icon, or from a link to `path`, such as `/events/new`. */
export async function launchApp(path) {
  setInitialUrl(path ? toLink(path) : null);
  await render(<Root />);
}

/** Starts the app again with only what it has stored on the device. */
export async function restartApp() {
  await screen.unmount();
  await launchApp();
}

/** Starts the app with `user`, from `createUser` or `createAccount`, already signed in. */
export async function launchSignedIn(user, path) {
  await tokenStorage.writeToken(user.token);
  await launchApp(path);
}

/** Opens a link to `path` in the running app. */
export function openLink(path) {
  return act(() => emitUrl(toLink(path)));
}

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** React Navigation gives a tab the button role on iOS, and adds its position to its name. */
export async function openTab(name) {
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  const pattern = new RegExp(`^${name}(,|$)`);
  // A full press starts Android's ripple, whose native command the Jest preset lacks.
  await fireEvent.press(await screen.findByRole(role, { name: pattern }));
}

/** Sets the place field named `fieldLabel` to the first search result named `placeName`. */
export async function choosePlace(fieldLabel, placeName) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await fillField('Search places', placeName);
  const [firstResult] = await screen.findAllByRole('button', { name: new RegExp(`^${placeName}`) });
  await userEvent.press(firstResult);
}
