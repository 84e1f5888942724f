import { choosePlace } from './places.ts';

/** Fills the only two fields of the Event Editor that have no default. */
export async function fillRequiredEventFields(page, title) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await choosePlace(page, 'Place', 'Roundhay Park');
}

export async function pressButton(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Presses a button of the dialog that asks `question`, and waits until the dialog has closed. */
export async function answerDialog(page, question, buttonName) {
  const dialog = page.getByRole('dialog', { name: question });
  await pressButton(dialog, buttonName);
  await dialog.waitFor({ state: 'hidden' });
}

export async function chooseEventOption(page, name) {
  await pressButton(page, 'Event options');
  await answerDialog(page, 'Event options', name);
}

/** Opens the Feed's Create menu and chooses `name`. */
export async function chooseCreateOption(page, name) {
  await pressButton(page, 'Create');
  await answerDialog(page, 'Create', name);
}

/** Earlier screens of the stack stay in the document, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
