import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { connectivity } from '../native/network.ts';
import { evictCachedPhoto, photoPicker } from '../native/photos.ts';
import { launchApp, launchSignedIn, pressButton } from '../support/app.tsx';
import { createUser } from '../support/server.ts';

test('a photo taken offline is sent after a restart that emptied the cache', async () => {
  const user = await createUser();
  await launchSignedIn(user, '/profile/edit');
  await pressButton('Add a photo');
  connectivity.isConnected = false;
  await pressButton('Take a photo');
  await screen.findByText('Waiting to send');
  await screen.unmount();
  evictCachedPhoto();

  connectivity.isConnected = true;
  await launchApp('/profile/edit');

  await waitFor(async () => expect((await user.api.getMe()).photoUrl).not.toBeNull());
  expect(photoPicker.conversions).toMatchObject([
    { format: 'jpeg', maxWidth: 2048, maxHeight: 2048 },
  ]);
});

test('a refused camera permission is explained', async () => {
  photoPicker.isCameraAllowed = false;
  await launchSignedIn(await createUser(), '/profile/edit');

  await pressButton('Add a photo');
  await pressButton('Take a photo');

  expect(await screen.findByText(/Allow Turnout to use the camera/)).toBeOnTheScreen();
});
