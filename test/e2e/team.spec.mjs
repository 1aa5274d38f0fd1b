import { captureEmailedCode } from '../../dev/support/inbox.mjs';
import { expect, test } from './support/fixtures.mjs';
import { fillField, pressButton } from './support/steps.mjs';
import { createTestUser } from './support/testData.mjs';

async function openAdministration(page, rowName) {
  await page.getByRole('tab', { name: 'Menu' }).click();
  await pressButton(page, rowName);
}

test('an invitee joins with the emailed code, and loses the project as soon as they are removed', async ({
  organization,
  openSignedInDevice,
}) => {
  const invitee = await createTestUser('Tom Reid');
  const { email } = invitee.user;
  const administratorPage = await openSignedInDevice(organization.administrator);
  const inviteePage = await openSignedInDevice(invitee);

  await openAdministration(administratorPage, 'Members & permissions');
  await pressButton(administratorPage, 'Invite people');
  await fillField(administratorPage, 'Email addresses', `Tom Reid <${email.toUpperCase()}>;`);
  await pressButton(administratorPage, 'Projects: Choose projects');
  await administratorPage.getByRole('checkbox', { name: 'Riverside Depot' }).click();
  await pressButton(administratorPage, 'Done');
  const code = await captureEmailedCode(process.env.E2E_INBOX_URL, email, () =>
    pressButton(administratorPage, 'Send 1 invite'),
  );
  await inviteePage.getByRole('tab', { name: 'Join with a code' }).click();
  await fillField(inviteePage, 'Invite code', code);
  await pressButton(inviteePage, 'Join organization');

  const project = inviteePage.getByText('Riverside Depot', { exact: true });
  await expect(project).toBeVisible();

  await pressButton(administratorPage, /Tom Reid/);
  await pressButton(administratorPage, 'Remove from organization');
  await expect(administratorPage.getByText(/^Last synced \d+ \w+ \d{4}/)).toBeVisible();
  await pressButton(administratorPage, 'Remove');

  await expect(inviteePage.getByRole('heading', { name: 'Set up your team' })).toBeVisible();
  await expect(project).toBeHidden();
});

test('terms published from the phone gate the next launch of a member', async ({
  organization,
  openSignedInDevice,
}) => {
  const memberPage = await openSignedInDevice(await organization.addMember('Field agent'));
  await expect(memberPage.getByRole('heading', { name: 'Projects' })).toBeVisible();
  const administratorPage = await openSignedInDevice(organization.administrator);

  await openAdministration(administratorPage, 'Manage terms');
  await pressButton(administratorPage, 'Write a new version');
  await fillField(administratorPage, 'Version', '2.0');
  await fillField(administratorPage, 'Terms text', 'Wear a harness.');
  await pressButton(administratorPage, 'Preview');
  await pressButton(administratorPage, 'Publish');
  await pressButton(administratorPage, 'Publish now');
  await expect(administratorPage.getByText('0 of 2 members accepted')).toBeVisible();
  await memberPage.reload();

  await expect(memberPage.getByText('Wear a harness.')).toBeVisible();
});
