import { captureEmailedCode } from '../../../dev/support/inbox.mjs';
import { createTestEmail } from './testData.mjs';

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

/** Takes two photos from the evidence editor, and returns to it. */
export async function takeTwoPhotos(page) {
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Done');
}

/** On a fresh install, creates Ana Souza's account, accepts the terms and creates an organization. */
export async function signUp(page) {
  const email = createTestEmail();
  await fillField(page, 'Email', email);
  const code = await captureEmailedCode(process.env.E2E_INBOX_URL, email, () =>
    pressButton(page, 'Email me a sign-in link'),
  );
  await fillField(page, 'Code', code);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Accept');
  await fillField(page, 'Your name', 'Ana Souza');
  await pressButton(page, 'Continue');
  await fillField(page, 'Organization name', 'Harbour Inspections');
  await pressButton(page, 'Create organization');
}
