import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { launchSignedIn, pressButton } from '../support/app.tsx';
import { createUser } from '../support/server.ts';

test('the card opens from Profile and draws its QR code', async () => {
  await launchSignedIn(await createUser(), '/profile');

  await pressButton('Card and offers');

  expect(await screen.findByRole('img', { name: 'Your member QR code' })).toBeOnTheScreen();
});
