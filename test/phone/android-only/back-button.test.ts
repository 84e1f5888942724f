import { describe, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { fillField, launchSignedIn, openLink } from '../support/app.tsx';
import { createUser } from '../support/server.ts';

function pressHardwareBack() {
  return act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe("Android's Back button", () => {
  test("closes Explore's search results", async () => {
    await launchSignedIn(await createUser(), '/explore');
    await fillField('Search places', 'Leeds');

    await pressHardwareBack();

    expect(screen.getByLabelText('Search places')).toHaveDisplayValue('');
  });

  test('acts on the top screen, not on a step of the screen below it', async () => {
    await launchSignedIn(await createUser(), '/explore');
    await fillField('Search places', 'Leeds');
    await openLink('/settings');
    await screen.findByRole('heading', { name: 'Settings' });

    await pressHardwareBack();

    expect(await screen.findByLabelText('Search places')).toHaveDisplayValue('Leeds');
  });
});
