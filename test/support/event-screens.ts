import { answerDialog, pressButton } from './page.ts';
import { choosePlace } from './places.ts';

/** Fills the only two fields of the Event Editor that have no default. */
export async function fillRequiredEventFields(page, title) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await choosePlace(page, 'Place', 'Roundhay Park');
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
