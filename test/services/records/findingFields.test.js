import { setUpSyncScenario } from '../../support/setUpSyncScenario';

const scenario = setUpSyncScenario();

describe('editing a finding', () => {
  it.each([
    ['status', 'closed'],
    ['dueDate', '2026-02-30'],
  ])('refuses the %s %p', async (fieldName, value) => {
    await expect(
      scenario.device.captureEvidence(scenario.eventId, { [fieldName]: value }),
    ).rejects.toMatchObject({ fields: { [fieldName]: 'invalid' } });
  });

  it('names the new owner in the history', async () => {
    const id = await scenario.device.captureEvidence(scenario.eventId);
    await scenario.device.editEvidence(id, { ownerId: scenario.administrator.id });
    await scenario.device.syncOnce();

    const [entry] = (await scenario.device.getEvidence(id)).history;

    expect(entry.diff.ownerName).toEqual({ before: null, after: 'Morgan Hale' });
  });
});
