import { setUpFindingsScenario } from '../../support/setUpFindingsScenario';

const scenario = setUpFindingsScenario();
const { createFollowUp, getFindings, getFindingStatus, saveReinspection } = scenario;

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

  it('is in error with parent_missing', async () => {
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
    const firstStatusBeforeSync = await getFindingStatus({ id: firstId });
    await scenario.device.syncOnce();

    expect(firstStatusBeforeSync).toBe('open');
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
