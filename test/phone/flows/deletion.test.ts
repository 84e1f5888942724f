import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { parseSecrets } from '../../support/sign-in.ts';
import { fillField, launchSignedIn, openLink, pressButton } from '../support/app.tsx';
import { createUser, getMail } from '../support/server.ts';

test('deleting the account with a fresh code returns to sign-in', async () => {
  const user = await createUser();
  await launchSignedIn(user);
  await screen.findByRole('heading', { name: 'Near Leeds' });
  await openLink('/settings/delete-account');
  await pressButton('Send me a code');
  await screen.findByLabelText('Code');
  const [mail] = await getMail(user.email);
  await fillField('Code', parseSecrets(mail.text).code);

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByRole('heading', { name: 'Welcome to Turnout' })).toBeOnTheScreen();
  await expect(user.api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
});
