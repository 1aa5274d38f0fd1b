import { expect, test } from './support/fixtures.mjs';
import { pressButton, signUp } from './support/steps.mjs';

test('a new user signs in, accepts the terms and administers an empty organization', async ({
  openDevice,
}) => {
  const page = await openDevice();

  await signUp(page);

  await expect(page.getByText('No projects yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Menu' }).click();
  await expect(page.getByText('Administrator', { exact: true })).toBeVisible();
});

test('a new terms version gates the next launch, and declining signs out', async ({
  organization,
  openSignedInDevice,
}) => {
  const { administrator } = organization;
  await administrator.sendRequest('POST', '/terms', { version: 'v1', body: 'Wear a helmet.' });
  await administrator.acceptCurrentTerms();
  const page = await openSignedInDevice(administrator);
  await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();

  await administrator.sendRequest('POST', '/terms', { version: 'v2', body: 'Wear a harness.' });
  await page.reload();

  await expect(page.getByText('Version v2')).toBeVisible();
  await expect(page.getByText('Wear a harness.')).toBeVisible();
  await pressButton(page, 'Decline');
  await pressButton(page, 'Decline and sign out');
  await expect(page.getByRole('heading', { name: 'Sign in', exact: true })).toBeVisible();
});
