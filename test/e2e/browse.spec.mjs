import { buildUpdateMutation } from '../../dev/support/mutations.mjs';
import { expect, test } from './support/fixtures.mjs';
import { openEvent } from './support/steps.mjs';
import { createTestEvidence } from './support/testData.mjs';

const createLocatedEvidence = ({ administrator, event }, data) =>
  createTestEvidence(administrator, event, { locationSource: 'gps', accuracyM: 4, ...data });

test('a field agent cannot add evidence to a closed event', async ({
  organization,
  openSignedInDevice,
}) => {
  const { administrator, event } = organization;
  await administrator.sendMutation(buildUpdateMutation('event', event, { status: 'closed' }));
  const page = await openSignedInDevice(await organization.addMember('Field agent'));

  await openEvent(page, organization);

  await expect(page.getByRole('button', { name: 'Add evidence' })).toBeDisabled();
  await expect(page.getByText('This event is closed.')).toBeVisible();
});

test('a map pin shows a preview card that opens its record', async ({
  organization,
  openSignedInDevice,
}) => {
  await createLocatedEvidence(organization, { title: 'Vertical crack', lat: 51.387, lng: 0.543 });
  await createLocatedEvidence(organization, {
    title: 'Drain cover displaced',
    description: 'The cover has moved off its frame.',
    lat: 51.388,
    lng: 0.545,
  });
  const page = await openSignedInDevice(organization.administrator);

  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('button', { name: 'Pin: Drain cover displaced' }).click();
  await page.getByRole('button', { name: /Drain cover displaced Open/ }).click();

  await expect(page.getByRole('heading', { name: '2. Drain cover displaced' })).toBeVisible();
  await expect(page.getByText('The cover has moved off its frame.')).toBeVisible();
});
