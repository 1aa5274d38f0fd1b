import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { Path } from 'react-native-svg';

import { getErrorText } from '../../../utils/errorText';
import { pressButton, enterText } from '../../support/controls';
import { setUpCaptureScenario } from '../../support/setUpCaptureScenario';

const POINTS = [
  [0.2, 0.2],
  [0.6, 0.6],
];
const ARROW = { type: 'arrow', color: 'red', points: POINTS, text: null };
const ELLIPSE = { ...ARROW, type: 'ellipse', color: 'blue' };

const scenario = setUpCaptureScenario();
let evidenceId;

const listPhotos = async () => (await scenario.device.getEvidence(evidenceId)).photos;
const renderDetail = () => scenario.renderScreen('EvidenceDetail', { evidenceId });

const storeMarkup = async (markup) => {
  const [{ id }] = await listPhotos();
  await scenario.device.workspace.photos.updatePhotoMarkup(id, markup);
  return id;
};

const pressControl = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};

/** A screen reader's double tap, which taps the middle of the photo. */
const tapPhoto = async () => {
  const canvas = await screen.findByLabelText(/^Photo with/);
  await act(async () => fireEvent(canvas, 'accessibilityAction'));
};

const openEditor = async () => {
  renderDetail();
  await pressButton('Mark up');
};

const saveMarkup = async () => {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByRole('radio', { name: 'Arrow' })).toBeNull());
};

beforeEach(async () => {
  evidenceId = await scenario.device.captureEvidence(scenario.eventId, { photoCount: 2 });
  await scenario.device.syncOnce();
});

describe('the markup editor', () => {
  it('saves a shape with the chosen tool and colour', async () => {
    await openEditor();
    await pressControl('radio', 'Circle');
    await pressControl('radio', 'Yellow');
    await tapPhoto();

    await saveMarkup();

    expect(await listPhotos()).toMatchObject([
      { markup: [{ type: 'ellipse', color: 'yellow' }] },
      { markup: [] },
    ]);
  });

  it('marks up the photo that the detail screen shows', async () => {
    renderDetail();
    await screen.findByRole('button', { name: 'Mark up' });
    const pager = screen.UNSAFE_getByType(FlatList);
    await act(async () => pager.props.onScroll({ nativeEvent: { contentOffset: { x: 750 } } }));
    await pressButton('Mark up');
    await tapPhoto();

    await saveMarkup();

    expect(await listPhotos()).toMatchObject([{ markup: [] }, { markup: [{ type: 'arrow' }] }]);
  });

  it('saves typed text without surplus spaces', async () => {
    await openEditor();
    await pressControl('radio', 'Text');
    await tapPhoto();
    await enterText('Text on the photo', ' 4 mm   crack ');
    await pressButton('Done');

    await saveMarkup();

    expect((await listPhotos())[0].markup).toMatchObject([{ type: 'text', text: '4 mm crack' }]);
  });

  it('asks before discarding a change', async () => {
    await openEditor();
    await tapPhoto();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Photo with 1 mark')).toBeVisible();
  });

  it('keeps the shapes when the device cannot store them', async () => {
    await openEditor();
    await tapPhoto();
    scenario.adapters.sqlite.setDiskFull(true);

    await pressButton('Save');

    expect(await screen.findByText(/couldn’t store your marks/)).toBeVisible();
    expect(screen.getByLabelText('Photo with 1 mark')).toBeVisible();
    expect(scenario.takeReportedErrors()).toHaveLength(1);
  });

  it('does not report a storage failure when the draft no longer exists', async () => {
    const { drafts } = scenario.device.workspace;
    const { photos } = await drafts.openDraft({ evidenceId });
    scenario.renderScreen('Markup', { draftId: evidenceId, photoId: photos[0].id });
    await tapPhoto();
    await drafts.discardDraft(evidenceId);

    await pressButton('Save');

    expect(await screen.findByText(getErrorText('not_found'))).toBeVisible();
  });

  it('stores markup from the evidence editor in its draft', async () => {
    scenario.renderEditor({ evidenceId });
    await pressButton('Photo 1 of 2');
    await pressButton('Mark up');
    await tapPhoto();

    await saveMarkup();

    const [draft] = await scenario.listDrafts();
    expect(draft.photos[0].markup).toMatchObject([{ type: 'arrow' }]);
    expect((await listPhotos())[0].markup).toEqual([]);
  });
});

describe('the detail screen', () => {
  it('shows the original after one tap', async () => {
    await storeMarkup([ARROW]);
    renderDetail();
    await waitFor(() => expect(screen.UNSAFE_queryAllByType(Path)).toHaveLength(2));

    await pressControl('switch', 'Original');

    expect(screen.UNSAFE_queryAllByType(Path)).toHaveLength(0);
  });
});

describe('markup that conflicts with another device’s', () => {
  beforeEach(async () => {
    scenario.updateServerRow('photo', await storeMarkup([ARROW]), { markup: [ELLIPSE] });
    await scenario.device.syncOnce();
  });

  it('flags the record', async () => {
    expect(await scenario.listRecords()).toMatchObject([{ hasConflict: true }]);
  });

  it('is sent again on request', async () => {
    renderDetail();

    await pressButton('Use my version');
    await waitFor(() => expect(screen.queryByText('Edited elsewhere')).toBeNull());
    await scenario.device.syncOnce();

    expect(scenario.listServerRows('photo').flatMap(({ markup }) => markup)).toEqual([ARROW]);
  });

  it('is dropped on request', async () => {
    renderDetail();

    await pressButton('Keep current');

    await waitFor(() => expect(screen.queryByText('Edited elsewhere')).toBeNull());
    expect((await listPhotos())[0].markup).toEqual([ELLIPSE]);
  });
});
