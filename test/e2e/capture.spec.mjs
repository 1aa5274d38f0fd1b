import { expect, test } from './support/fixtures.mjs';
import { fillField, openEvent, openRecord, pressButton, takeTwoPhotos } from './support/steps.mjs';

const DESCRIPTION = 'um crack runs the the full height of bay';

const pullRecord = async (client) => (await client.pullAllRows()).evidence[0];

const ENTRY_METHODS = {
  typed: (page, text) => fillField(page, 'Description', text),
  dictated: async (page, text) => {
    await pressButton(page, 'Dictate');
    await expect(page.getByText('Listening…')).toBeVisible();
    await page.evaluate((transcript) => window.pinproof.speech.emitResult(transcript), text);
    await pressButton(page, 'Stop dictating');
  },
};

for (const [methodName, enterDescription] of Object.entries(ENTRY_METHODS)) {
  test(`syncs two photos and a ${methodName} description captured offline`, async ({
    organization,
    openSignedInDevice,
  }) => {
    const agent = await organization.addMember('Field agent');
    const page = await openSignedInDevice(agent);
    await openEvent(page, organization);
    await page.context().setOffline(true);

    await pressButton(page, 'Add evidence');
    await takeTwoPhotos(page);
    await enterDescription(page, 'Crack in bay 3');
    await pressButton(page, 'Save');
    await openRecord(page, 'Crack in bay 3');

    await expect(page.getByText('Waiting to send').filter({ visible: true })).toBeVisible();
    await expect(page.getByText('51.38742, 0.54318', { exact: true })).toBeVisible();

    await page.context().setOffline(false);

    await expect(page.getByText('2 photos unchanged since capture')).toBeVisible();
    await expect(page.getByText('Synced', { exact: true }).filter({ visible: true })).toBeVisible();
    expect(await agent.pullAllRows()).toMatchObject({
      evidence: [{ description: 'Crack in bay 3', lat: 51.38742, locationSource: 'gps' }],
      photos: [
        { uploadedAt: expect.any(String), lat: 51.38742 },
        { uploadedAt: expect.any(String), lat: 51.38742 },
      ],
    });
  });
}

test('leaves a record off the map when location is denied', async ({
  organization,
  openSignedInDevice,
}) => {
  const agent = await organization.addMember('Field agent');
  const page = await openSignedInDevice(agent, { permissions: ['camera'] });
  await openEvent(page, organization);

  await pressButton(page, 'Add evidence');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await fillField(page, 'Title', 'Blocked gully');
  await pressButton(page, 'Save');
  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(page.getByText('1 record without a location')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Blocked gully' })).toHaveCount(0);
  await expect.poll(() => pullRecord(agent)).toMatchObject({ locationSource: 'none', lat: null });
});

test('keeps the description when a suggestion is discarded', async ({
  organization,
  openSignedInDevice,
}) => {
  const agent = await organization.addMember('Field agent');
  const page = await openSignedInDevice(agent);
  await openEvent(page, organization);
  await pressButton(page, 'Add evidence');
  await fillField(page, 'Description', DESCRIPTION);

  await pressButton(page, 'Improve with AI');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Save');

  await expect
    .poll(() => pullRecord(agent))
    .toMatchObject({ description: DESCRIPTION, aiImproved: false });
});

test('says that a suggestion needs a connection', async ({ organization, openSignedInDevice }) => {
  const page = await openSignedInDevice(await organization.addMember('Field agent'));
  await openEvent(page, organization);
  await page.context().setOffline(true);
  await pressButton(page, 'Add evidence');
  await fillField(page, 'Description', DESCRIPTION);

  await pressButton(page, 'Improve with AI');

  await expect(page.getByText('Needs a connection', { exact: true })).toBeVisible();
});

test('saves a record with a photo in four taps from the projects list', async ({
  organization,
  openSignedInDevice,
}) => {
  const agent = await organization.addMember('Field agent');
  const page = await openSignedInDevice(agent);

  await page.getByRole('button', { name: /photo.*Retaining wall survey/ }).click();
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await expect
    .poll(() => agent.pullAllRows())
    .toMatchObject({
      evidence: [{ title: expect.stringMatching(/^Evidence at \d\d:\d\d$/) }],
      photos: [{ uploadedAt: expect.any(String) }],
    });
});
