import { screen } from '@testing-library/react-native';
import { parseSecrets } from '../../support/sign-in.ts';
import { fillField, pressButton } from './app.tsx';
import { getMail } from './server.ts';

export async function signInByCode(email) {
  await fillField('E-mail', email);
  await pressButton('Send me a code');
  await screen.findByLabelText('Code');
  const [mail] = await getMail(email);
  await fillField('Code', parseSecrets(mail.text).code);
}
