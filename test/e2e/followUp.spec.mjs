import { expect, test } from './support/fixtures.mjs';
import { openEvent, pressButton } from './support/steps.mjs';
import { createTestEvidence, createTestJpeg } from './support/testData.mjs';

test('syncs a follow-up and a re-inspection captured offline', async ({
  organization,
  openSignedInDevice,
}) => {
  const { administrator, event } = organization;
  const fields = { title: 'Blocked gully', severity: 'high', dueDate: '2026-01-20' };
  const first = await createTestEvidence(administrator, event, fields);
  await administrator.addPhoto(first, await createTestJpeg());
  await createTestEvidence(administrator, event, { title: 'Loose handrail' });
  await createTestEvidence(administrator, event, { title: 'General view', status: 'noAction' });
  const page = await openSignedInDevice(administrator);
  await openEvent(page, organization);
  await expect(page.getByRole('button', { name: 'Blocked gully' }).locator('img')).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(page, 'More actions');
  await page.getByRole('button', { name: '2 findings are still open' }).click();
  await pressButton(page, 'Start follow-up');
  await pressButton(page, 'Re-inspect Blocked gully');
  await expect(page.getByRole('switch', { name: 'Earlier photo' })).toBeChecked();
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Done');
  await page.getByRole('radio', { name: 'Verified' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('progressbar', { name: '1 of 2 re-inspected' })).toBeVisible();

  await page.context().setOffline(false);

  await expect
    .poll(() => administrator.pullAllRows())
    .toMatchObject({
      events: [{ id: event.id }, { previousEventId: event.id }],
      evidence: [
        { id: first.id, status: 'open', version: 1 },
        { title: 'Loose handrail' },
        { title: 'General view' },
        { ...fields, status: 'verified', previousEvidenceId: first.id, findingId: first.id },
      ],
      photos: [{ evidenceId: first.id }, { uploadedAt: expect.any(String) }],
    });
});
