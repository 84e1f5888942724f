import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createPublishedEvent } from '../../support/events.ts';
import { connectivity } from '../native/network.ts';
import { evictCachedPhoto, photoPicker } from '../native/photos.ts';
import { launchApp, launchSignedIn, pressButton } from '../support/app.tsx';
import { createUser, reserveArea } from '../support/server.ts';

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

test('a photo that is sent in a chat opens at full size', async () => {
  const host = await createUser();
  const event = await createPublishedEvent(host, await reserveArea());
  await launchSignedIn(host, `/chats/${event.threadId}`);

  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await screen.findByLabelText('Chosen photo');
  await pressButton('Send');
  await pressButton('Your photo');

  expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
  await waitFor(async () => {
    const { items } = await host.api.listMessages({ params: { id: event.threadId } });
    expect(items).toMatchObject([{ photoUrl: expect.any(String) }]);
  });
});

test('Back in a chat asks before it discards an unsent photo', async () => {
  const host = await createUser();
  const event = await createPublishedEvent(host, await reserveArea());
  await launchSignedIn(host, `/chats/${event.threadId}`);
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await screen.findByLabelText('Chosen photo');

  await pressButton('Back');
  await pressButton('Keep it');

  expect(await screen.findByLabelText('Chosen photo')).toBeOnTheScreen();
});
