import { listTitles, setUpFindingsScenario } from '../../support/setUpFindingsScenario';

const scenario = setUpFindingsScenario();
const { createFinding, createFollowUp, getFindings, saveReinspection } = scenario;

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
