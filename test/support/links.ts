import { submitEmailAndCode } from './account-screens.ts';
import { pressButton } from './page.ts';

/** Pass it to `openApp` for a page on which a test copies text. */
export const WITH_CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

/** Presses a button that copies, and returns the clipboard's text. */
export async function copyText(page, buttonName) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByText('Copied').first().waitFor();
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Takes a newcomer from the app's sign-in for a link to having joined. */
export async function joinAsNewcomer(page, server, { email, name }) {
  await submitEmailAndCode(page, server, email);
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Join');
}
