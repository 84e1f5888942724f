/** Sets the place field named `fieldLabel` to the first search result named `placeName`. */
export async function choosePlace(page, fieldLabel, placeName) {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  const dialog = page.getByRole('dialog', { name: fieldLabel });
  await dialog.getByRole('searchbox', { name: 'Search places' }).fill(placeName);
  await dialog.getByRole('button', { name: placeName }).first().click();
  await dialog.waitFor({ state: 'hidden' });
}

/** Makes the page behave as a browser without WebGL, in which no map can load. */
export function disableWebGl(page) {
  return page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
}
