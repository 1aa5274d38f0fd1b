import { captureEmailedCode } from '../../dev/support/inbox.mjs';
import { expect, test } from './support/fixtures.mjs';
import { createTestUser } from './support/testData.mjs';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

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
  await administratorPage
    .getByRole('textbox', { name: 'Email addresses' })
    .fill(`Tom Reid <${email.toUpperCase()}>;`);
  await pressButton(administratorPage, 'Projects: Choose projects');
  await administratorPage.getByRole('checkbox', { name: 'Riverside Depot' }).click();
  await pressButton(administratorPage, 'Done');
  const code = await captureEmailedCode(process.env.E2E_INBOX_URL, email, () =>
    pressButton(administratorPage, 'Send 1 invite'),
  );
  await inviteePage.getByRole('tab', { name: 'Join with a code' }).click();
  await inviteePage.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await pressButton(inviteePage, 'Join organization');

  const project = inviteePage.getByText('Riverside Depot', { exact: true });
  await expect(project).toBeVisible();

  await pressButton(administratorPage, 'Tom Reid');
  await pressButton(administratorPage, 'Remove from organization');
  await expect(administratorPage.getByText(/^Last synced \d+ \w+ \d{4}/)).toBeVisible();
  await pressButton(administratorPage, /^Remove$/);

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
  await administratorPage.getByRole('textbox', { name: 'Version' }).fill('2.0');
  await administratorPage.getByRole('textbox', { name: 'Terms text' }).fill('Wear a harness.');
  await pressButton(administratorPage, 'Preview');
  await pressButton(administratorPage, 'Publish');
  await pressButton(administratorPage, 'Publish now');
  await expect(administratorPage.getByText('0 of 2 members accepted')).toBeVisible();
  await memberPage.reload();

  await expect(memberPage.getByText('Wear a harness.')).toBeVisible();
  await pressButton(memberPage, 'Decline');
  await pressButton(memberPage, 'Decline and sign out');
  await expect(memberPage.getByRole('heading', { name: 'Sign in', exact: true })).toBeVisible();
});
