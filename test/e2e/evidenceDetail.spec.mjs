import { buildUpdateMutation } from '../../dev/support/mutations.mjs';
import { expect, test } from './support/fixtures.mjs';
import { fillField, openEvent, openRecord, pressButton } from './support/steps.mjs';
import { createTestEvidence } from './support/testData.mjs';

async function editTitle(page, title) {
  await pressButton(page, 'Edit');
  await fillField(page, 'Title', title);
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

test('gives a viewer no way to change a record', async ({ organization, openSignedInDevice }) => {
  const record = await createTestEvidence(organization.administrator, organization.event);
  const viewer = await organization.addMember('Viewer');
  const page = await openSignedInDevice(viewer);

  await openEvent(page, organization);
  await openRecord(page, record.title);

  await expect(page.getByRole('heading', { name: record.title })).toBeVisible();
  await expect(page.getByRole('button', { name: /Edit|Delete|More actions/ })).toHaveCount(0);
  await expect(
    viewer.sendMutation(buildUpdateMutation('evidence', record, { title: 'No crack' })),
  ).rejects.toMatchObject({ status: 403 });
});

test('shows "Edited elsewhere" on the second of two devices and audits its edit', async ({
  organization,
  openSignedInDevice,
}) => {
  const agent = await organization.addMember('Field agent');
  const record = await createTestEvidence(agent, organization.event);
  const openOfflineDevice = async (client) => {
    const page = await openSignedInDevice(client);
    await openEvent(page, organization);
    await openRecord(page, record.title);
    await page.context().setOffline(true);
    return page;
  };
  const firstPage = await openOfflineDevice(organization.administrator);
  const secondPage = await openOfflineDevice(agent);
  await editTitle(firstPage, 'Crack at bay 4');
  await editTitle(secondPage, 'Crack at bay 5');

  await firstPage.context().setOffline(false);
  await expect(firstPage.getByText(/changed the title/)).toBeVisible();
  await secondPage.context().setOffline(false);

  await expect(secondPage.getByRole('status').getByText('Edited elsewhere')).toBeVisible();
  await expect(secondPage.getByRole('heading', { name: 'Crack at bay 4' })).toBeVisible();
  const { auditEntries } = await agent.pullAllRows();
  expect(auditEntries.filter(({ isConflict }) => isConflict)).toMatchObject([
    {
      userId: agent.user.id,
      diff: { title: { before: 'Crack at bay 4', after: 'Crack at bay 5' } },
    },
  ]);
});
