import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import {
  DENIED_PERMISSION,
  GRANTED_PERMISSION,
  UNDETERMINED_PERMISSION,
} from '../../support/fakeCaptureAdapters';
import { pressButton, enterText } from '../../support/controls';
import { setUpCaptureScenario } from '../../support/setUpCaptureScenario';

const FIX = { lat: 51.38742, lng: 0.54318, accuracyM: 4 };
const MOCKED_FIX = { lat: 48.85837, lng: 2.29448, accuracyM: 1, isLocationMocked: true };
const NO_LOCATION = { lat: null, lng: null, accuracyM: null, locationSource: 'none' };

const scenario = setUpCaptureScenario();

const denyLocation = () =>
  scenario.adapters.location.getPermission.mockResolvedValue(DENIED_PERMISSION);

afterEach(() => jest.useRealTimers());

describe('a new record', () => {
  it('asks for the permission at first use', async () => {
    const { location } = scenario.adapters;
    location.getPermission.mockResolvedValue(UNDETERMINED_PERMISSION);
    scenario.renderEditor();

    await scenario.emitFix(FIX);

    expect(location.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is saved with the most accurate fix', async () => {
    scenario.renderEditor();
    await scenario.emitFix(FIX);
    await scenario.emitFix({ lat: 51.4, lng: 0.6, accuracyM: 30 });
    await enterText('Title', 'Blocked gully');

    expect(await scenario.saveRecord()).toMatchObject({ ...FIX, locationSource: 'gps' });
  });

  it('warns of a mocked fix', async () => {
    scenario.renderEditor();

    await scenario.emitFix(MOCKED_FIX);

    expect(screen.getByText(/^Simulated location/)).toBeVisible();
  });

  it('is saved with the flag of a mocked fix', async () => {
    scenario.renderEditor();
    await scenario.emitFix(MOCKED_FIX);
    await enterText('Title', 'Blocked gully');

    expect(await scenario.saveRecord()).toMatchObject(MOCKED_FIX);
  });

  it('prefers a real fix to a more accurate mocked one', async () => {
    scenario.renderEditor();
    await scenario.emitFix(MOCKED_FIX);
    await scenario.emitFix(FIX);
    await enterText('Title', 'Blocked gully');

    expect(await scenario.saveRecord()).toMatchObject({ ...FIX, isLocationMocked: false });
  });

  it('flags a photo that is taken with a mocked fix', async () => {
    scenario.renderEditor();
    await pressButton('Add photo');
    await scenario.emitFix(MOCKED_FIX, { watchCount: 2 });
    await pressButton('Take photo');
    await pressButton(/^Done/);

    expect((await scenario.saveRecord()).photos).toMatchObject([MOCKED_FIX]);
  });

  it('moves to a first photo that is taken after the search', async () => {
    const { id: draftId } = await scenario.device.workspace.drafts.openDraft({
      eventId: scenario.eventId,
      fields: { capturedAt: new Date(Date.now() - 60_000).toISOString() },
    });
    const photoFix = { lat: 51.388, lng: 0.544, accuracyM: 8 };
    scenario.renderEditor({ draftId });
    await scenario.emitFix(FIX);
    await pressButton('Add photo');
    await scenario.emitFix(photoFix, { watchCount: 2 });

    await pressButton('Take photo');
    await pressButton('Done');

    await screen.findByText('51.38800, 0.54400 · ±8 m');
    expect(await scenario.saveRecord()).toMatchObject(photoFix);
  });

  it('warns of a fix worse than 50 m', async () => {
    scenario.renderEditor();

    await scenario.emitFix({ ...FIX, accuracyM: 65 });

    expect(screen.getByText(/Approximate location/)).toBeVisible();
  });

  it('is saved without a location while the provider is silent', async () => {
    scenario.renderEditor();
    await enterText('Title', 'Blocked gully');
    await screen.findByText('Finding your location…');

    expect(await scenario.saveRecord()).toMatchObject(NO_LOCATION);
  });

  it('gives up after 10 seconds', async () => {
    jest.useFakeTimers();
    scenario.renderEditor();
    await screen.findByText('Finding your location…');

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText('No location')).toBeVisible();
  });

  it('is saved with a pin that was dropped by hand', async () => {
    denyLocation();
    scenario.renderEditor();
    await enterText('Title', 'Blocked gully');

    await pressButton('Drop a pin');
    const params = { pickedCoordinate: { lat: 10, lng: 20 } };
    await act(async () =>
      scenario.navigation.dispatch(StackActions.popTo('EvidenceEditor', params, { merge: true })),
    );

    expect(await scenario.saveRecord()).toMatchObject({
      lat: 10,
      lng: 20,
      accuracyM: null,
      locationSource: 'manual',
    });
  });

  it('offers no pin while offline', async () => {
    denyLocation();

    scenario.renderEditor({}, { isOnline: false });

    expect(await screen.findByText('You can drop a pin once you are online.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Drop a pin' })).toBeNull();
  });

  it('is located once the permission is granted in the system settings', async () => {
    denyLocation();
    scenario.renderEditor();
    await pressButton('Open settings');
    scenario.adapters.location.getPermission.mockResolvedValue(GRANTED_PERMISSION);

    await scenario.returnToForeground();
    await scenario.emitFix(FIX);

    expect(scenario.adapters.systemSettings.openSettings).toHaveBeenCalledTimes(1);
    expect(screen.getByText('51.38742, 0.54318 · ±4 m')).toBeVisible();
  });
});

describe('earlier work', () => {
  it('keeps its location when a record is edited elsewhere on the site', async () => {
    const location = { ...FIX, locationSource: 'gps' };
    const evidenceId = await scenario.device.captureEvidence(scenario.eventId, location);
    scenario.renderEditor({ evidenceId });
    await enterText('Title', 'Blocked gully');

    await scenario.emitFix({ lat: 1, lng: 1, accuracyM: 1 }, { watchCount: 0 });

    expect(await scenario.saveRecord()).toMatchObject({ title: 'Blocked gully', ...location });
  });

  it('is not given the current location when a draft is resumed', async () => {
    const { drafts } = scenario.device.workspace;
    const { id: draftId } = await drafts.openDraft({ eventId: scenario.eventId });
    await drafts.updateDraft(draftId, { title: 'Blocked gully' });

    scenario.renderEditor({ draftId });

    expect(await screen.findByRole('button', { name: 'Find my location' })).toBeVisible();
    expect(scenario.adapters.location.countWatches()).toBe(0);
  });
});
