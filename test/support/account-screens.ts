import { choosePlace } from './places.ts';
import { readSecrets } from './sign-in.ts';

/** Submits `email` on the sign-in screen, and returns the secrets that arrive in the mailbox. */
export async function submitEmail(page, server, email) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByRole('heading', { name: 'Check your e-mail' }).waitFor();
  return readSecrets(server, email);
}

export async function submitEmailAndCode(page, server, email) {
  const { code } = await submitEmail(page, server, email);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
}

/** Answers the onboarding steps as an intermediate runner in Leeds, up to the location question. */
export async function fillOnboarding(page) {
  const continueButton = page.getByRole('button', { name: 'Continue' });
  await page.getByRole('textbox', { name: 'Name' }).fill('Asha Rao');
  await choosePlace(page, 'Home area', 'Leeds');
  await continueButton.click();
  await page.getByRole('checkbox', { name: 'Run' }).click();
  await page.getByRole('radio', { name: 'Intermediate' }).click();
  await continueButton.click();
  await page.getByRole('checkbox', { name: 'Meet new people' }).click();
  await continueButton.click();
}
