import { captureEmailedCode } from '../../../dev/support/inbox.mjs';
import { createTestEmail } from './testData.mjs';

/** On a fresh install, creates the account of Ana Souza, accepts the terms and creates her organization. */
export async function signUp(page) {
  const email = createTestEmail();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  const code = await captureEmailedCode(process.env.E2E_INBOX_URL, email, () =>
    page.getByRole('button', { name: 'Email me a sign-in link' }).click(),
  );
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ana Souza');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Organization name' }).fill('Harbour Inspections');
  await page.getByRole('button', { name: 'Create organization' }).click();
}
