import { setUpSyncScenario } from '../../support/setUpSyncScenario';

const scenario = setUpSyncScenario();

const ARROW = {
  type: 'arrow',
  color: 'red',
  points: [
    [0.25, 0.5],
    [0.75, 0.125],
  ],
  text: null,
};
const LONG_STROKE = { ...ARROW, type: 'pen', points: Array(500).fill([0.5, 0.5]) };

const createSyncedPhoto = async () => {
  const id = await scenario.device.captureEvidence(scenario.eventId, { photoCount: 1 });
  await scenario.device.syncOnce();
  return (await scenario.device.getEvidence(id)).photos[0];
};

describe('photo markup', () => {
  it("is saved with a draft that edits a record's photo", async () => {
    const { drafts } = scenario.device.workspace;
    const { id, evidenceId } = await createSyncedPhoto();
    await drafts.openDraft({ evidenceId });

    await drafts.updatePhoto(evidenceId, id, { markup: [ARROW] });
    await drafts.saveDraft(evidenceId);
    await scenario.device.syncOnce();

    expect(scenario.listServerRows('photo')).toMatchObject([{ markup: [ARROW], version: 2 }]);
  });

  it('is rounded and trimmed as the server stores it', async () => {
    const { id } = await createSyncedPhoto();
    const shape = { type: 'text', color: 'white', points: [[1 / 3, 1]], text: ' 4 mm\n' };

    await scenario.device.workspace.photos.updatePhotoMarkup(id, [shape]);
    await scenario.device.syncOnce();

    expect(scenario.listServerRows('photo')[0].markup).toEqual([
      { type: 'text', color: 'white', points: [[0.3333, 1]], text: '4 mm' },
    ]);
  });

  it.each([
    ['101 shapes', Array(101).fill(ARROW)],
    ['5,500 points', Array(11).fill(LONG_STROKE)],
    ['an arrow with one point', [{ ...ARROW, points: [[0, 0]] }]],
    ['a point outside the image', [{ ...ARROW, type: 'pen', points: [[0, 1.1]] }]],
    ['blank text', [{ ...ARROW, type: 'text', points: [[0, 0]], text: ' ' }]],
  ])('is refused with %s', async (_description, markup) => {
    const { id } = await createSyncedPhoto();

    await expect(
      scenario.device.workspace.photos.updatePhotoMarkup(id, markup),
    ).rejects.toMatchObject({ fields: { markup: 'invalid' } });
  });
});
