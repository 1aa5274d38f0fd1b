import { listTitles, setUpFindingsScenario } from '../../support/setUpFindingsScenario';

const scenario = setUpFindingsScenario();
const { createFinding, createFollowUp, getFindings, saveReinspection } = scenario;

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
