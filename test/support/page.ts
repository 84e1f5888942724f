export async function pressButton(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Presses a button of the dialog that asks `question`, and waits until the dialog has closed. */
export async function answerDialog(page, question, buttonName) {
  const dialog = page.getByRole('dialog', { name: question });
  await pressButton(dialog, buttonName);
  await dialog.waitFor({ state: 'hidden' });
}

/** Earlier screens of the stack stay in the document, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
