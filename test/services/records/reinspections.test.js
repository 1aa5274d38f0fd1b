import { listTitles, setUpFindingsScenario } from '../../support/setUpFindingsScenario';

const scenario = setUpFindingsScenario();
const { createFinding, createFollowUp, getFindings, getFindingStatus, saveReinspection } = scenario;

describe('a re-inspection', () => {
  const inheritedFields = {
    title: 'Blocked gully',
    category: 'Drainage',
    severity: 'high',
    dueDate: '2026-02-01',
  };
  let first;
  let followUp;

  beforeEach(async () => {
    createFinding({ status: 'noAction' });
    first = createFinding({
      ...inheritedFields,
      ownerId: scenario.agent.id,
      description: 'Silted',
    });
    followUp = createFollowUp();
    scenario.updateServerRow('event', scenario.eventId, { status: 'closed' });
    await scenario.device.syncOnce();
  });

  it('carries over the title, category, severity, owner and due date', async () => {
    const id = await saveReinspection(first, followUp);

    expect(await scenario.device.getEvidence(id)).toMatchObject({
      ...inheritedFields,
      ownerName: 'Dana Reyes',
      description: '',
    });
  });

  it('is shown and found under the original number', async () => {
    await saveReinspection(first, followUp);
    await scenario.device.syncOnce();

    const { items } = await scenario.device.workspace.evidence.listEvidence(followUp.id, {
      searchText: '2',
    });

    expect(items).toMatchObject([{ recordNumber: 3, findingNumber: 2 }]);
  });

  it('sets the status of the finding and leaves the closed record unchanged', async () => {
    await saveReinspection(first, followUp, { status: 'verified' });
    await scenario.device.syncOnce();

    expect(await scenario.device.getEvidence(first.id)).toMatchObject({
      status: 'open',
      version: 1,
      findingStatus: 'verified',
    });
  });

  it('is the latest record even if the device clock is behind', async () => {
    await saveReinspection(first, followUp, {
      status: 'fixed',
      capturedAt: '1999-01-01T00:00:00.000Z',
    });

    expect(await getFindingStatus(first)).toBe('fixed');
  });

  it('reopens the finding when it is deleted', async () => {
    const id = await saveReinspection(first, followUp, { status: 'fixed' });

    await scenario.device.workspace.evidence.deleteEvidence(id);

    expect(listTitles(await getFindings().listOpenFindings(scenario.projectId))).toEqual([
      'Blocked gully',
    ]);
  });

  it('resumes its unfinished draft', async () => {
    const { drafts } = scenario.device.workspace;
    const options = { eventId: followUp.id, previousEvidenceId: first.id };
    const draft = await drafts.openDraft(options);
    await drafts.updateDraft(draft.id, { status: 'fixed' });

    expect(await drafts.openDraft(options)).toMatchObject({
      id: draft.id,
      fields: { status: 'fixed' },
    });
  });

  describe('made offline on two devices', () => {
    let otherDevice;

    beforeEach(async () => {
      otherDevice = await scenario.openDevice(scenario.administrator);
      await saveReinspection(first, followUp, {
        status: 'verified',
        capturedAt: '2026-03-02T12:00:00.000Z',
      });
      await saveReinspection(
        first,
        followUp,
        { status: 'open', capturedAt: '2026-03-02T09:00:00.000Z' },
        otherDevice,
      );
      await scenario.device.syncOnce();
      await otherDevice.syncOnce();
      await scenario.device.syncOnce();
    });

    it('takes the status of the later capture, although it was received first', async () => {
      expect(await getFindingStatus(first)).toBe('verified');
      expect(await getFindingStatus(first, otherDevice)).toBe('verified');
    });

    it('counts once on the checklist', async () => {
      expect(await getFindings().getFollowUpSummary(followUp)).toMatchObject({
        remainingCount: 0,
        reinspectedCount: 1,
      });
      expect((await getFindings().listChecklist(followUp.id)).items).toMatchObject([
        { status: 'verified' },
      ]);
    });
  });
});
