export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

export const fillField = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

/** Navigates from the projects list to the event of a test organization. */
export async function openEvent(page, { project, event }) {
  await page.getByRole('button', { name: new RegExp(`^${project.name}`) }).click();
  await page.getByRole('button', { name: event.title }).click();
}

/** Opens the saved record, and not the card of a draft with the same title. */
export const openRecord = (page, title) =>
  page.getByRole('button', { name: title }).filter({ hasNotText: 'Resume' }).click();
