import { setUpSyncScenario } from '../../support/setUpSyncScenario';

const scenario = setUpSyncScenario();

const getFindings = (device = scenario.device) => device.workspace.findings;

const createFinding = (fields) =>
  scenario.createServerRow('evidence', { eventId: scenario.eventId, ...fields });

const createFollowUp = (previousEventId = scenario.eventId) =>
  scenario.createServerRow('event', { projectId: scenario.projectId, previousEventId });

const saveReinspection = async (record, event, fields, device = scenario.device) => {
  const { drafts } = device.workspace;
  const draft = await drafts.openDraft({ eventId: event.id, previousEvidenceId: record.id });
  return drafts.saveDraft(draft.id, fields);
};

const listTitles = ({ items }) => items.map((item) => item.title);

const getFindingStatus = async (record, device = scenario.device) =>
  (await device.getEvidence(record.id)).findingStatus;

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

describe('a re-inspected finding in its project', () => {
  const location = { lat: 51.4, lng: 0.5, accuracyM: 5, locationSource: 'gps' };
  let first;
  let followUp;

  const countHighFindings = async () =>
    (await scenario.device.workspace.projects.getProject(scenario.projectId)).highSeverityCount;

  const listPinIds = async (scope) =>
    (await scenario.device.workspace.evidence.listMapPins(scope)).pins.map((pin) => pin.id);

  beforeEach(async () => {
    first = createFinding({ ...location, severity: 'high' });
    followUp = createFollowUp();
    await scenario.device.syncOnce();
  });

  it.each([
    ['high', 1],
    ['low', 0],
  ])('with the latest severity %s counts as %i high', async (severity, expectedCount) => {
    await saveReinspection(first, followUp, { severity });
    await scenario.device.syncOnce();

    expect(await countHighFindings()).toBe(expectedCount);
  });

  it('counts with its earlier severity once the re-inspection is deleted', async () => {
    const id = await saveReinspection(first, followUp, { severity: 'low' });

    await scenario.device.workspace.evidence.deleteEvidence(id);

    expect(await countHighFindings()).toBe(1);
  });

  it('has one pin, that of its latest record', async () => {
    const id = await saveReinspection(first, followUp, location);

    expect(await listPinIds({ projectId: scenario.projectId })).toEqual([id]);
  });

  it('keeps its earlier pin if the re-inspection has no location', async () => {
    await saveReinspection(first, followUp);

    expect(await listPinIds({ projectId: scenario.projectId })).toEqual([first.id]);
  });

  it('keeps its pin on the map of the earlier event', async () => {
    await saveReinspection(first, followUp, location);

    expect(await listPinIds({ eventId: scenario.eventId })).toEqual([first.id]);
  });
});

describe('the checklist', () => {
  let crack;
  let followUp;

  beforeEach(async () => {
    crack = createFinding({ title: 'Crack', capturedAt: '2026-01-08T09:00:00Z' });
    createFinding({ title: 'Leak', capturedAt: '2026-01-08T10:00:00Z' });
    createFinding({ title: 'Repaired', status: 'fixed' });
    createFinding({ title: 'Mistake', deleted: true });
    createFinding({ title: 'Unrelated', eventId: createFollowUp(null).id });
    followUp = createFollowUp();
    await scenario.device.syncOnce();
  });

  it('lists the open findings of the earlier event in capture order', async () => {
    expect(listTitles(await getFindings().listChecklist(followUp.id))).toEqual(['Crack', 'Leak']);
  });

  it('lists a re-inspected finding last, even if it is still open', async () => {
    await saveReinspection(crack, followUp);

    expect(listTitles(await getFindings().listChecklist(followUp.id))).toEqual(['Leak', 'Crack']);
  });

  it('reports another page when only re-inspections exceed the limit', async () => {
    await saveReinspection(crack, followUp);

    expect(await getFindings().listChecklist(followUp.id, { limit: 1 })).toMatchObject({
      items: [{ title: 'Leak' }],
      hasMore: true,
    });
  });

  it('passes skipped and new findings on to the next follow-up', async () => {
    await saveReinspection(crack, followUp, { status: 'verified' });
    await scenario.device.captureEvidence(followUp.id, {
      title: 'Rust',
      capturedAt: '2026-02-01T09:00:00.000Z',
    });
    const nextFollowUp = createFollowUp(followUp.id);
    await scenario.device.syncOnce();

    expect(listTitles(await getFindings().listChecklist(nextFollowUp.id))).toEqual([
      'Leak',
      'Rust',
    ]);
  });
});

describe("a project's open findings", () => {
  const today = '2026-03-02';

  beforeEach(async () => {
    createFinding({ title: 'Undated' });
    createFinding({ title: 'Due today', dueDate: today });
    createFinding({ title: 'Overdue', dueDate: '2026-03-01' });
    createFinding({ title: 'Fixed late', dueDate: '2026-01-01', status: 'fixed' });
    await scenario.device.syncOnce();
  });

  it('are overdue from the day after their due date', async () => {
    expect(await getFindings().countOpenFindings(scenario.projectId, today)).toEqual({
      openCount: 3,
      overdueCount: 1,
    });
  });

  it('are listed by due date, undated ones last', async () => {
    expect(listTitles(await getFindings().listOpenFindings(scenario.projectId))).toEqual([
      'Overdue',
      'Due today',
      'Undated',
    ]);
  });

  it('leave the device with the project', async () => {
    scenario.updateServerRow('project', scenario.projectId, { memberIds: [] });
    await scenario.device.syncOnce();

    expect(await getFindings().countOpenFindings(scenario.projectId, today)).toEqual({
      openCount: 0,
      overdueCount: 0,
    });
  });
});

describe('a re-inspection of a refused record', () => {
  let firstId;
  let secondId;
  let followUp;

  const listServerLinks = () =>
    scenario.listServerRows('evidence').map(({ id, findingId }) => ({ id, findingId }));

  beforeEach(async () => {
    followUp = createFollowUp();
    await scenario.device.syncOnce();
    firstId = await scenario.device.captureEvidence(scenario.eventId, { photoCount: 1 });
    secondId = await saveReinspection({ id: firstId }, followUp, { status: 'fixed' });
    scenario.updateServerRow('event', scenario.eventId, { status: 'closed' });
    await scenario.device.syncOnce();
  });

  it('waits on the device', async () => {
    expect(await scenario.device.getEvidence(secondId)).toMatchObject({
      syncState: 'error',
      errorCode: 'parent_missing',
    });
  });

  it('is sent once that record is accepted', async () => {
    await scenario.device.workspace.unsent.moveEvidence(firstId, followUp.id);
    await scenario.device.syncOnce();

    expect(listServerLinks()).toEqual([
      { id: firstId, findingId: firstId },
      { id: secondId, findingId: firstId },
    ]);
  });

  it('becomes a finding of its own when that record is discarded', async () => {
    await scenario.device.workspace.unsent.discardItem(firstId);
    await scenario.device.syncOnce();

    expect(listServerLinks()).toEqual([{ id: secondId, findingId: secondId }]);
  });

  it('becomes a finding of its own when it moves to another project', async () => {
    const project = scenario.createServerRow('project', { memberIds: [scenario.agent.id] });
    const event = scenario.createServerRow('event', { projectId: project.id });
    await scenario.device.syncOnce();

    await scenario.device.workspace.unsent.moveEvidence(secondId, event.id);

    expect(await getFindingStatus({ id: firstId })).toBe('open');
    await scenario.device.syncOnce();
    expect(listServerLinks()).toEqual([{ id: secondId, findingId: secondId }]);
  });

  it("offers that record's photos for the next re-inspection, having none itself", async () => {
    expect(await getFindings().listLatestPhotos(secondId)).toMatchObject([{ evidenceId: firstId }]);
  });
});

describe('work that is all created offline', () => {
  let device;
  let event;
  let followUpId;

  beforeEach(async () => {
    device = await scenario.openDevice(scenario.administrator);
    const createEvent = (fields) =>
      device.workspace.events.createEvent(scenario.projectId, {
        title: 'Visit',
        startDate: '2026-03-02',
        ...fields,
      });
    event = { id: await createEvent() };
    followUpId = await createEvent({ previousEventId: event.id });
  });

  it('is sent in an order that keeps the links', async () => {
    const firstId = await device.captureEvidence(event.id);
    await device.editEvidence(firstId, { dueDate: '2026-04-01' });
    await saveReinspection({ id: firstId }, { id: followUpId }, {}, device);

    await device.syncOnce();

    expect(scenario.listServerRows('evidence')).toMatchObject([
      { id: firstId, dueDate: '2026-04-01' },
      { eventId: followUpId, findingId: firstId },
    ]);
  });

  it('sends a follow-up whose earlier event was discarded', async () => {
    await device.workspace.unsent.discardItem(event.id);
    await device.syncOnce();

    expect(scenario.listServerRows('event').at(-1)).toMatchObject({
      id: followUpId,
      previousEventId: null,
    });
  });
});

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
